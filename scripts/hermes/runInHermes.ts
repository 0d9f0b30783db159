import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { listBundledFiles, readBundledFile } from '../support/bundledFiles';

const PLATFORM_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const HERMES_PATH = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  PLATFORM_DIRECTORIES[process.platform],
  'hermes',
);

const MAX_OUTPUT_BYTES = 64 * 2 ** 20;

const compiledSources = new Map<string, string>();

/** Bundles the entry and lowers it with the phone's Babel preset, since this VM has no classes. */
function compileEntry(entryPath: string): string {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import { startBenchmark } from './startBenchmark';
        import { runBenchmark } from ${JSON.stringify(entryPath)};
        startBenchmark(runBenchmark);`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    mainFields: ['react-native', 'module', 'main'],
    conditions: ['react-native'],
    // Turns class fields into plain assignments, as the phone's Babel preset does.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    target: 'es2020',
  });
  const result = transformSync(outputFiles[0].text, {
    filename: 'benchmark.js',
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        require.resolve('@react-native/babel-preset'),
        {
          dev: false,
          enableBabelRuntime: false,
          unstable_transformProfile: 'default',
        },
      ],
    ],
  });
  return result?.code ?? '';
}

/**
 * Runs the `runBenchmark(input, { mappedFiles })` that `entryPath` exports in the Hermes VM, and returns its result.
 * The VM cannot read files, so `dict/` and `files` (by absolute path) are appended to the bytecode.
 */
export function runInHermes<Result>(
  entryPath: string,
  input: unknown,
  files: Record<string, Uint8Array> = {},
): Result {
  const allFiles = [
    ...listBundledFiles().map(
      name => [name, new Uint8Array(readBundledFile(name))] as const,
    ),
    ...Object.entries(files),
  ];
  const parameters = {
    input,
    fileSizes: allFiles.map(([name, bytes]) => [name, bytes.length]),
  };
  const source = compiledSources.get(entryPath) ?? compileEntry(entryPath);
  compiledSources.set(entryPath, source);

  const directory = mkdtempSync(join(tmpdir(), 'tuiqiao-hermes-'));
  try {
    const sourcePath = join(directory, 'benchmark.js');
    const bytecodePath = join(directory, 'benchmark.hbc');
    writeFileSync(
      sourcePath,
      `var BENCHMARK_PARAMETERS = ${JSON.stringify(JSON.stringify(parameters))};\n${source}`,
    );
    execFileSync(HERMES_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      sourcePath,
    ]);
    allFiles.forEach(([, bytes]) => appendFileSync(bytecodePath, bytes));
    const output = execFileSync(HERMES_PATH, ['-Xes6-promise', bytecodePath], {
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return JSON.parse(output);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
