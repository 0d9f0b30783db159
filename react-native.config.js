module.exports = {
  dependencies: {
    // Android uses src/native/common/keychain.android.ts, and needs no biometric permission.
    'react-native-keychain': { platforms: { android: null } },
  },
};
