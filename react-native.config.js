module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation, so it needs none of this package's ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
