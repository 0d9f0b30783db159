import { existsSync } from 'node:fs';
import { basename, dirname, extname, relative } from 'node:path';
import {
  ANDROID_DIRECTORY,
  CPP_DIRECTORY,
  findCaptures,
  listFiles,
  listViolations,
  readText,
} from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;
const JNI_DIRECTORY = `${ANDROID_DIRECTORY}/jni`;
const TRANSLATION_DIRECTORIES = ['values-b+zh+Hans', 'values-b+zh+Hant'];

/** react-native-share's manifest refers to it. */
const LIBRARY_OVERRIDES = ['xml/share_download_paths'];

/** Returns names such as `string/app_name`. */
function listDefinedResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${basename(path, extname(path))}`];
  }
  return Array.from(
    readText(path).matchAll(/<(bool|color|dimen|string|style) name="(\w+)"/g),
    ([, valueType, name]) => `${valueType}/${name}`,
  );
}

function checkResources(): string[] {
  const defined = new Set(
    listFiles([RESOURCE_DIRECTORY]).flatMap(listDefinedResources),
  );
  const referenced = new Set([
    ...LIBRARY_OVERRIDES,
    ...listFiles([ANDROID_DIRECTORY], '.xml').flatMap(path =>
      // AppCompat's own resources start with `abc_`.
      findCaptures(readText(path), /@(\w+\/(?!abc_)\w+)/g),
    ),
    ...listFiles([ANDROID_DIRECTORY], '.kt')
      .flatMap(path => findCaptures(readText(path), /\bR\.(\w+\.\w+)/g))
      .map(name => name.replace('.', '/')),
  ]);
  return [
    ...[...referenced]
      .filter(name => !defined.has(name))
      .map(name => `Resource ${name} is referenced but not defined`),
    ...[...defined]
      .filter(name => !referenced.has(name))
      .map(name => `Resource ${name} is never referenced`),
  ];
}

function checkTranslations(): string[] {
  const listStrings = (directory: string) =>
    listDefinedResources(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`);
  return TRANSLATION_DIRECTORIES.flatMap(directory =>
    listStrings('values')
      .filter(name => !listStrings(directory).includes(name))
      .map(name => `${directory} lacks ${name}`),
  );
}

function checkManifest(): string[] {
  const manifest = readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
  const missingClasses = findCaptures(manifest, /android:name="\.([\w.]+)"/g)
    .map(name => name.replaceAll('.', '/'))
    .filter(
      path => !existsSync(`${ANDROID_DIRECTORY}/java/app/tuiqiao/${path}.kt`),
    );
  const missingAttributes = [
    'android:process=":keyboard"',
    'android:permission="android.permission.BIND_INPUT_METHOD"',
    'android:name="android.view.InputMethod"',
  ].filter(attribute => !manifest.includes(attribute));
  return [
    ...missingClasses.map(path => `The manifest names a missing ${path}.kt`),
    ...missingAttributes.map(attribute => `The manifest lacks ${attribute}`),
  ];
}

function checkBuildScripts(): string[] {
  const gradle = readText('android/app/build.gradle');
  const cmake = readText(`${JNI_DIRECTORY}/CMakeLists.txt`);
  return [
    ...listFiles([CPP_DIRECTORY], '.cpp')
      .filter(path => !cmake.includes(` ${relative(JNI_DIRECTORY, path)}`))
      .map(path => `CMakeLists.txt lacks ${path}`),
    ...listViolations([
      [
        gradle.includes('"*.lexicon"') &&
          gradle.includes('noCompress.add("lexicon")'),
        'build.gradle must package dict/*.lexicon uncompressed',
      ],
      [
        gradle.includes('"index.keyboard.js"') &&
          gradle.includes('"metro.keyboard.config.js"'),
        'build.gradle must bundle index.keyboard.js with metro.keyboard.config.js',
      ],
    ]),
  ];
}

export function checkAndroidProject(): string[] {
  return [
    ...checkManifest(),
    ...checkResources(),
    ...checkTranslations(),
    ...checkBuildScripts(),
  ];
}
