const {existsSync} = require('node:fs');
const path = require('node:path');

const hasFirebaseConfig = existsSync(path.join(__dirname, 'ios', 'GoogleService-Info.plist'));

module.exports = {
  // Crashlytics adds an Xcode build phase that fails without Firebase's configuration file.
  dependencies: hasFirebaseConfig
    ? {}
    : {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}},
};
