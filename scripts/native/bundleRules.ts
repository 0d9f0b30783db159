import { existsSync, readdirSync } from 'node:fs';
import { findCaptures, readText } from './projectFiles';

const DEVELOPMENT_PATH_PATTERN = /^(dev|e2e|scripts|test)\//;
const COMPANION_PATH_PATTERN =
  /^src\/(backup|importer|native\/app|navigation|screens|store)\//;
const COMPANION_PACKAGE_PATTERN =
  /^(@gorhom\/|@hookform\/|@react-navigation\/|@reduxjs\/|@shopify\/|(joi|js-yaml|react-hook-form|react-native-svg-charts|react-redux)$)/;

/** The Java packages of the keyboard's Android libraries. Ionicons has a font and no code there. */
const JAVA_PACKAGES_BY_LIBRARY: Record<string, string | undefined> = {
  '@op-engineering/op-sqlite': 'com.op.sqlite.',
  '@react-native-camera-roll/camera-roll':
    'com.reactnativecommunity.cameraroll.',
  'react-native-background-timer': 'com.ocetnik.timer.',
  'react-native-mmkv': 'com.margelo.nitro.mmkv.',
  'react-native-nitro-modules': 'com.margelo.nitro.NitroModules',
  'react-native-svg': 'com.horcrux.svg.',
  'react-native-view-shot': 'fr.greweb.reactnativeviewshot.',
};

function listPackageNames(sourcePaths: string[]): string[] {
  const names = sourcePaths.flatMap(path =>
    findCaptures(path, /.*node_modules\/((?:@[^/]+\/)?[^/]+)\//g),
  );
  return [...new Set(names)];
}

function isNativeLibrary(packageName: string): boolean {
  const directory = `node_modules/${packageName}`;
  return (
    packageName !== 'react-native' &&
    existsSync(directory) &&
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

function isLinkedInKeyboard(packageName: string, platform: string): boolean {
  if (platform === 'ios') {
    // Only the keyboard's target lists pods by path.
    return readText('ios/Podfile').includes(`/node_modules/${packageName}'`);
  }
  const javaPackage = JAVA_PACKAGES_BY_LIBRARY[packageName];
  const hostSource = readText(
    'android/app/src/main/java/app/tuiqiao/keyboard/KeyboardReactHost.kt',
  );
  return (
    packageName === '@react-native-vector-icons/ionicons' ||
    (javaPackage !== undefined && hostSource.includes(`import ${javaPackage}`))
  );
}

/** `sourcePaths` are relative to the repository's root. */
export function listDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(path => DEVELOPMENT_PATH_PATTERN.test(path));
}

/** The companion app's files and libraries, and any native library that the keyboard does not link. */
export function listCompanionSources(
  sourcePaths: string[],
  platform: string,
): string[] {
  return [
    ...sourcePaths.filter(path => COMPANION_PATH_PATTERN.test(path)),
    ...listPackageNames(sourcePaths).filter(
      name =>
        COMPANION_PACKAGE_PATTERN.test(name) ||
        (isNativeLibrary(name) && !isLinkedInKeyboard(name, platform)),
    ),
  ];
}
