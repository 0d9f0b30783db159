// Writes assets/licences.json, the notices that the Licences screen shows for the app's npm dependencies.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Their dependencies are build tools or Node adapters, which the phone bundles do not contain. */
const LEAF_PACKAGES = new Set([
  'react-native',
  'react-native-worklets',
  'react-native-reanimated',
  '@react-native-vector-icons/common',
  '@dr.pogodin/react-native-fs',
  'react-native-view-shot',
  'axios',
  'js-yaml',
]);

interface Manifest {
  license?: string;
  homepage?: string;
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  licence: string;
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const nestedDirectory = path.join(parentDirectory, 'node_modules', name);
  return existsSync(nestedDirectory)
    ? nestedDirectory
    : path.join(PROJECT_DIRECTORY, 'node_modules', name);
}

/** Joins the lines of each paragraph, so that the text wraps at the width of the screen. */
function readLicenceText(directory: string): string | undefined {
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e(\.\w+)?$/i.test(name),
  );
  return (
    fileName &&
    readFileSync(path.join(directory, fileName), 'utf8')
      .trim()
      .split(/\r?\n\s*\n/)
      .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
      .join('\n\n')
  );
}

function collectNotices(
  parentDirectory: string,
  notices: Map<string, Notice>,
): void {
  for (const name of Object.keys(
    readManifest(parentDirectory).dependencies ?? {},
  )) {
    if (notices.has(name) || name.startsWith('@types/')) {
      continue;
    }
    const directory = findPackageDirectory(name, parentDirectory);
    const { license = '', homepage = '' } = readManifest(directory);
    notices.set(name, {
      name,
      licence: license,
      text: readLicenceText(directory) ?? homepage,
    });
    if (!LEAF_PACKAGES.has(name)) {
      collectNotices(directory, notices);
    }
  }
}

const notices = new Map<string, Notice>();
collectNotices(PROJECT_DIRECTORY, notices);
const sortedNotices = [...notices.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'assets/licences.json'),
  `${JSON.stringify(sortedNotices, null, 2)}\n`,
);
