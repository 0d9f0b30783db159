import { createMMKV } from 'react-native-mmkv';
import { createKeyValueDriver } from '../../../src/native/common/createKeyValueDriver';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const OPTIONS = { directory: '/group', id: 'settings', isReadOnly: true };
const FILE_RANGE = { path: '/group/settings', offset: 0, length: 4096 };

beforeEach(() => jest.mocked(createMMKV).mockReset());

test('a read-only open fails until the app has created the file', () => {
  const locateFile = jest.fn().mockReturnValueOnce(null);
  const driver = createKeyValueDriver({
    locateFile: locateFile.mockReturnValue(FILE_RANGE),
  });

  expect(() => driver.openKeyValueFile(OPTIONS)).toThrow('/group/settings');
  driver.openKeyValueFile(OPTIONS);

  expect(jest.mocked(createMMKV).mock.calls).toEqual([
    [{ id: 'settings', path: '/group', mode: 'multi-process', readOnly: true }],
  ]);
});

test('200 opens of one file create one instance', () => {
  const driver = createKeyValueDriver({ locateFile: () => FILE_RANGE });

  for (let openCount = 0; openCount < 200; openCount++) {
    driver.openKeyValueFile(OPTIONS);
  }

  expect(createMMKV).toHaveBeenCalledTimes(1);
});
