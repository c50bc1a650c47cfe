// Metro in a workspace: hoisted packages, shared sources and the model assets.
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [
    path.resolve(__dirname, '../../node_modules'),
    path.resolve(__dirname, '../shared'),
  ],
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'tflite'] },
});
