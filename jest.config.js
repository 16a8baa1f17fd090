const esModulePackages = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {'\\.css$': '<rootDir>/test/emptyModule.js'},
  transformIgnorePatterns: [`node_modules/(?!${esModulePackages.join('|')})`],
  // The first render in a file also compiles the React Native modules that it loads lazily.
  testTimeout: 30_000,
};
