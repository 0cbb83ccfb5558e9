module.exports = {
  dependencies: {
    // iOS decodes with AVFoundation, so it does not link ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
