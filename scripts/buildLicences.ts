// Writes assets/licences.json, the notices that the Licences screen shows for the dictionary sources
// in dict/README.md and for the app's npm dependencies.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MARKDOWN_LINK = /\[(.+?)\]\((.+?)\)/g;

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
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicenceText(directory: string): string | undefined {
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e(\.\w+)?$/i.test(name),
  );
  return fileName && readParagraphs(path.join(directory, fileName));
}

function listLinks(markdown: string) {
  return [...markdown.matchAll(MARKDOWN_LINK)].map(([, label, target]) => ({
    label,
    target,
  }));
}

/** Reads the rows of the Sources table: linked name, version, authors and linked licence files. */
function readDictionaryNotices() {
  const directory = path.join(PROJECT_DIRECTORY, 'dict');
  return readFileSync(path.join(directory, 'README.md'), 'utf8')
    .split('\n')
    .filter(line => line.startsWith('| ['))
    .map(line => {
      const [, source, version, authors, licences] = line
        .split('|')
        .map(cell => cell.trim());
      const [{ label: name, target: address }] = listLinks(source);
      const licenceLinks = listLinks(licences);
      const paragraphs = [
        [
          source.replace(MARKDOWN_LINK, '$1'),
          version.replaceAll('`', ''),
          authors,
          address,
        ].join('\n'),
        ...licenceLinks.map(({ target }) =>
          readParagraphs(path.join(directory, target)),
        ),
      ];
      return {
        name,
        authors,
        licence: licenceLinks[0].label,
        text: paragraphs.join('\n\n'),
      };
    });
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
const software = [...notices.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'assets/licences.json'),
  `${JSON.stringify({ dictionaries: readDictionaryNotices(), software }, null, 2)}\n`,
);
