const {devDependencies} = require('./package.json');

const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [REACT_NATIVE_PRESET, 'nativewind/babel'],
  env: {
    production: {
      // Without the runtime's version, Babel copies its newer helpers into every module.
      presets: [[REACT_NATIVE_PRESET, {enableBabelRuntime: devDependencies['@babel/runtime']}]],
    },
  },
};
