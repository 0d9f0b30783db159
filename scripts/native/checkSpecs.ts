import { execFileSync, spawnSync } from 'node:child_process';
import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_DIRECTORY,
  CPP_DIRECTORY,
  findCaptures,
  IOS_DIRECTORIES,
  listFiles,
  readText,
  runInTemporaryDirectory,
} from './projectFiles';
import {
  listJavaAbstractMethods,
  listKotlinOverrides,
  listObjectiveCMethods,
} from './specSignatures';

const REACT_COMMON_DIRECTORY = 'node_modules/react-native/ReactCommon';
const REACT_HEADER_DIRECTORIES = [
  '.',
  'callinvoker',
  'jsi',
  'react/nativemodule/core',
];

function runCodegen(platform: string, outputDirectory: string): void {
  const schemaPath = `${outputDirectory}.json`;
  execFileSync(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    `--platform=${platform}`,
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
}

function listMissingMethods(
  specName: string,
  expected: string[],
  actual: string[],
): string[] {
  return expected
    .filter(signature => !actual.includes(signature))
    .map(signature => `${specName}: ${signature} is not implemented`);
}

function checkKotlinModules(generatedDirectory: string): string[] {
  const sources = listFiles([ANDROID_DIRECTORY], '.kt').map(readText);
  return listFiles([generatedDirectory], 'Spec.java').flatMap(path => {
    const specName = basename(path, '.java');
    const source = sources.find(text => text.includes(`: ${specName}(`));
    const isRegistered = sources.some(text =>
      text.includes(`modules[${specName}.NAME]`),
    );
    return [
      ...(isRegistered ? [] : [`Android ${specName}: no package registers it`]),
      ...listMissingMethods(
        `Android ${specName}`,
        listJavaAbstractMethods(readText(path)),
        listKotlinOverrides(source ?? ''),
      ),
    ];
  });
}

function checkObjectiveCModules(generatedDirectory: string): string[] {
  const { name, jsSrcsDir } = codegenConfig;
  const header = readText(`${generatedDirectory}/${name}/${name}.h`);
  const sources = listFiles(IOS_DIRECTORIES, '.mm').map(readText);
  return Array.from(
    header.matchAll(/@protocol (\w+)Spec <(.*?)@end/gs),
  ).flatMap(([, specName, declarations]) => {
    // React Native finds the class by the name that JavaScript asks for.
    const [moduleName] = findCaptures(
      readText(`${jsSrcsDir}/${specName}.ts`),
      /getEnforcing<Spec>\('(\w+)'\)/g,
    );
    const source = sources.find(
      text =>
        text.includes(`@implementation ${moduleName}`) &&
        text.includes(`::${specName}SpecJSI>`),
    );
    return listMissingMethods(
      `iOS ${moduleName}`,
      listObjectiveCMethods(declarations),
      listObjectiveCMethods(source ?? ''),
    );
  });
}

/** The generated base class asserts each method's presence and parameter count. */
function compileCppModules(generatedDirectory: string): string[] {
  const { status, stderr, error } = spawnSync(
    'c++',
    [
      '-std=c++20',
      '-fsyntax-only',
      '-Wall',
      '-Werror',
      `-isystem${generatedDirectory}`,
      '-isystemscripts/native/include',
      ...REACT_HEADER_DIRECTORIES.map(
        directory => `-isystem${REACT_COMMON_DIRECTORY}/${directory}`,
      ),
      ...listFiles([CPP_DIRECTORY], '.cpp'),
    ],
    { encoding: 'utf8' },
  );
  return status === 0 ? [] : [`c++: ${error?.message ?? stderr}`];
}

/** Runs codegen and compares what it declares with both platforms' implementations. */
export function checkSpecs(): string[] {
  return runInTemporaryDirectory(directory => {
    runCodegen('ios', `${directory}/ios`);
    runCodegen('android', `${directory}/android`);
    return [
      ...checkObjectiveCModules(`${directory}/ios`),
      ...checkKotlinModules(`${directory}/android`),
      ...compileCppModules(`${directory}/ios`),
    ];
  });
}
