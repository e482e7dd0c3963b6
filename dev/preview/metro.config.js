const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this project root; watching it enables Fast Refresh.
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/];

module.exports = config;
