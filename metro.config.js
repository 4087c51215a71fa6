const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const escapedRoot = __dirname.replace(/\W/g, '\\$&');

// An import from these directories fails the production bundle. That includes JSON, which a source map does not list.
config.resolver.blockList = [
    config.resolver.blockList,
    new RegExp(`^${escapedRoot}[/\\\\](dev|test|server)[/\\\\]`),
].flat();

module.exports = config;
