import notices from '../../assets/licences.json';
import manifest from '../../package.json';

test('every runtime dependency has a licence notice', () => {
  const noticeNames = new Set(notices.map(({ name }) => name));

  expect(
    Object.keys(manifest.dependencies).filter(name => !noticeNames.has(name)),
  ).toEqual([]);
});
