const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Metro would treat each new screenshot as a changed asset and refresh the preview.
config.resolver.blockList.push(/\/screenshots\/.*\.png$/, /\/test-results\//, /\/server\/\.venv\//);

module.exports = config;
