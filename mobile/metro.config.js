const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

// The React Native CLI requires its defaults, and the Expo modules require Expo's.
module.exports = mergeConfig(getDefaultConfig(__dirname), getExpoConfig(__dirname));
