const { name, slug, scheme, version, userInterfaceStyle } = require('../app.config');

// dev/ is its own Expo project root, because `expo start` takes no entry file. A development build of the root
// project loads this entry as well.
module.exports = {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/icon.png' },
};
