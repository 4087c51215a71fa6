import Constants from 'expo-constants';

import { AppError } from '../../utils/errors';

/** Returns the server address that the app was built with. Only a development build accepts plain HTTP. */
export function getApiUrl() {
    const apiUrl = Constants.expoConfig.extra?.apiUrl;
    const urlPattern = __DEV__ ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
    if (!urlPattern.test(apiUrl)) {
        throw new AppError('invalid_api_url', `KATOVOLT_API_URL must match ${urlPattern}; received ${apiUrl}`);
    }
    return apiUrl;
}

export function getAppVersion() {
    return Constants.expoConfig.version;
}
