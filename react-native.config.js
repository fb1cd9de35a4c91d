module.exports = {
  dependencies: {
    // iOS scans with VisionCamera's own object output. This package's pod pins
    // GoogleMLKit 9, which conflicts with the 8 of face and text recognition.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
