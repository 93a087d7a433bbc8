const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro reads no file outside the project directory and `watchFolders`.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
