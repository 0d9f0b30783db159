import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import type { ConfigT } from 'metro-config';

/** The phone's Metro configuration plus a `web` platform. The only mapping is `react-native` to `react-native-web`. */
export function createPreviewConfig(
  projectRoot: string,
  port: number,
): ConfigT {
  return mergeConfig(getDefaultConfig(projectRoot), {
    watchFolders: [projectRoot],
    server: { port },
    reporter: { update() {} },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: [/\/e2e\/(results|screenshots)\//],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
  });
}
