const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

function matchDirectory(name) {
  const escapedPath = path.join(__dirname, name, path.sep).replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: ['server', '.cache'].map(matchDirectory)},
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
