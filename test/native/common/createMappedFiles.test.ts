import { createMappedFiles } from '../../../src/native/common/createMappedFiles';

function createFixture() {
  const mapFileRange = jest.fn();
  const mappedFiles = createMappedFiles(
    {
      locateBundledFile: () => ({ path: '/base.apk', offset: 52, length: 8 }),
      locateFile: () => null,
    },
    { mapFileRange },
  );
  return { mappedFiles, mapFileRange };
}

test('a bundled file is mapped as its range of the package', () => {
  const { mappedFiles, mapFileRange } = createFixture();

  mappedFiles.mapBundledFile('pinyin.lexicon');

  expect(mapFileRange).toHaveBeenCalledWith('/base.apk', 52, 8);
});

test('the error for a missing file names it', () => {
  expect(() => createFixture().mappedFiles.mapFile('/a.lexicon')).toThrow(
    'file /a.lexicon does not exist',
  );
});
