import { readFileSync } from 'node:fs';
import { dictionaries, software } from '../../assets/licences.json';
import { dependencies } from '../../package.json';

// `npm run build:licences` regenerates the notices.

test('every runtime dependency has a licence notice', () => {
  expect(software.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('every source in dict/README.md has a licence notice', () => {
  const readme = readFileSync(require.resolve('../../dict/README.md'), 'utf8');
  const sourceNames = [...readme.matchAll(/^\| \[(.+?)\]/gm)].map(
    ([, name]) => name,
  );

  expect(dictionaries.map(({ name }) => name)).toEqual(sourceNames);
});
