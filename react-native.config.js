module.exports = {
  dependencies: {
    // Its ML Kit dependency does not build for the iOS 26 simulator; iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // Its android/ directory holds a sample app, not a module.
    '@react-native-community/push-notification-ios': { platforms: { android: null } },
  },
};
