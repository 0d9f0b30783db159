import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { relative } from 'node:path';
import { listCompanionSources, listDevelopmentSources } from './bundleRules';
import { readText, runInTemporaryDirectory } from './projectFiles';

const KEYBOARD_ENTRY = 'index.keyboard.js';
const MAX_KEYBOARD_BYTECODE_BYTES = 2_200_000;

const HERMES_COMPILER_PATH =
  process.platform === 'darwin'
    ? 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc'
    : 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

interface Bundle {
  bytecodeSize: number;
  sourcePaths: string[];
}

/** Uses the options of the Xcode and Gradle release builds. */
function buildBundle(entry: string, platform: string): Bundle {
  return runInTemporaryDirectory(directory => {
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'bundle',
      `--entry-file=${entry}`,
      `--config=${entry === KEYBOARD_ENTRY ? 'metro.keyboard.config.js' : 'metro.config.js'}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${directory}/bundle.js`,
      `--sourcemap-output=${directory}/bundle.map`,
      `--assets-dest=${directory}`,
    ]);
    execFileSync(HERMES_COMPILER_PATH, [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${directory}/bundle.hbc`,
      `${directory}/bundle.js`,
    ]);
    const sourceMap: { sources: string[] } = JSON.parse(
      readText(`${directory}/bundle.map`),
    );
    return {
      bytecodeSize: statSync(`${directory}/bundle.hbc`).size,
      sourcePaths: sourceMap.sources.map(path => relative('.', path)),
    };
  });
}

function checkBundle(entry: string, platform: string): string[] {
  const { bytecodeSize, sourcePaths } = buildBundle(entry, platform);
  const label = `${entry} (${platform})`;
  console.log(`${label}: ${bytecodeSize.toLocaleString('en')} bytes`);

  const isKeyboard = entry === KEYBOARD_ENTRY;
  const problems = [
    ...listDevelopmentSources(sourcePaths),
    ...(isKeyboard ? listCompanionSources(sourcePaths, platform) : []),
  ].map(source => `${label} must not hold ${source}`);
  if (isKeyboard && bytecodeSize > MAX_KEYBOARD_BYTECODE_BYTES) {
    problems.push(`${label} exceeds ${MAX_KEYBOARD_BYTECODE_BYTES} bytes`);
  }
  return problems;
}

export function checkBundles(): string[] {
  return [KEYBOARD_ENTRY, 'index.js'].flatMap(entry =>
    ['ios', 'android'].flatMap(platform => checkBundle(entry, platform)),
  );
}
