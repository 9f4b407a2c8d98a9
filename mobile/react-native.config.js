const { existsSync } = require('node:fs');

// Firebase fails the native build without its configuration file, so it is linked only with one.
const firebase = {
  platforms: {
    ...(!existsSync(`${__dirname}/android/app/google-services.json`) && { android: null }),
    ...(!existsSync(`${__dirname}/ios/GoogleService-Info.plist`) && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // iOS scans with vision-camera itself, and this pod breaks Apple Silicon simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
