const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

function matchDirectory(name) {
  const escapedPath = path.join(__dirname, name, path.sep).replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

/**
 * Metro takes one of RTK Query's imports of Redux Toolkit for a `require`, and would bundle the
 * CommonJS build beside the ES module.
 */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === '@reduxjs/toolkit';
  return context.resolveRequest({...context, isESMImport}, moduleName, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: ['server', '.cache'].map(matchDirectory), resolveRequest},
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
