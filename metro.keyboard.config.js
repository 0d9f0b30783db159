const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('./metro.config');

module.exports = mergeConfig(appConfig, {
  resolver: {
    // MMKV's runtime loads this optional dependency whenever it resolves, and the keyboard does not link it.
    blockList: [
      appConfig.resolver.blockList,
      /node_modules[/\\]react-native-worklets[/\\]/,
    ].flat(),
  },
});
