/** Fails a release build whose server address is missing or not HTTPS. Expo sets `NODE_ENV` from the build type. */
module.exports = function withHttpsApiUrl(config) {
    const { apiUrl } = config.extra;
    if (process.env.NODE_ENV === 'production' && !/^https:\/\/\S+$/.test(apiUrl)) {
        throw new Error(`KATOVOLT_API_URL must be an https:// address in a release build; received ${apiUrl}`);
    }
    return config;
};
