const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'react-native-camera-kit',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/device/native imports native libraries. Call useDevice() instead.',
};
const webLibraries = {
  group: ['react-dom', 'react-dom/*', 'react-native-web'],
  message: 'Only dev/ imports the web renderer.',
};
const alert = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Instead of Alert, use a confirmation sheet or a toast.',
};
const modal = {
  name: 'react-native',
  importNames: ['Modal'],
  message: 'Instead of Modal, use Overlay: nested Modals can freeze iOS.',
};
// ESLint applies only the last entry of a module.
const alertAndModal = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message: `${alert.message} ${modal.message}`,
};

const typeEscapes = [
  {
    selector: 'TSAsExpression > TSAsExpression > TSUnknownKeyword',
    message: 'Narrow the type instead of casting through unknown.',
  },
];
const hermesGaps = [
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {property: 'toSorted'},
].map(restriction => ({...restriction, message: 'Hermes does not implement it.'}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/server', '/vendor', 'src/services/generatedApi.ts'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'eslint-comments/no-use': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'no-void': 'off',
    'no-warning-comments': 'error',
    // Insets, measured sizes and animated values cannot be class names.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-syntax': ['error', ...typeEscapes],
        'no-undef': 'off',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        'import/no-default-export': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              {target: './src', from: ['./dev', './e2e', './server', './test']},
              {
                target: ['./src/!(device)/**', './src/*.*', './src/device/*.*'],
                from: './src/device/native',
                message: 'Only index.js imports the native Device.',
              },
              {
                target: './src/components',
                from: ['./src/features', './src/navigation', './src/screens', './src/services'],
                message: 'The design system has no API or navigation imports.',
              },
            ],
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['document', 'localStorage', 'navigator', 'window'].map(name => ({
            name,
            message: 'A phone has no DOM.',
          })),
          {name: 'TextDecoder', message: 'Hermes does not implement it.'},
        ],
        'no-restricted-imports': [
          'error',
          {paths: [alertAndModal], patterns: [nativeLibraries, webLibraries]},
        ],
        'no-restricted-properties': ['error', ...hermesGaps],
        'no-restricted-syntax': [
          'error',
          ...typeEscapes,
          {
            selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
            message: 'The app has no web branch. Put the difference behind Device.',
          },
        ],
      },
    },
    {
      files: ['src/device/native/**'],
      rules: {'no-restricted-imports': ['error', {paths: [modal], patterns: [webLibraries]}]},
    },
    {
      files: ['src/components/Overlay.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: [alert], patterns: [nativeLibraries, webLibraries]},
        ],
      },
    },
    {
      files: [...testFiles, 'test/**'],
      env: {jest: true},
      rules: {'jest/no-disabled-tests': 'error', 'jest/no-focused-tests': 'error'},
    },
    {
      files: ['e2e/**'],
      rules: {
        // Playwright reads a fixture's dependencies from its destructured first parameter.
        'no-empty-pattern': 'off',
        'no-restricted-properties': [
          'error',
          {property: 'waitForTimeout', message: 'Wait for a condition instead.'},
          {object: 'test', property: 'skip'},
        ],
      },
    },
  ],
};
