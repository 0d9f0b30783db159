import { appendFile, read, stat } from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../../src/native/app/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  appendFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
}));

const CONTENT = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);

beforeEach(() => {
  jest.resetAllMocks();
  (stat as jest.Mock).mockResolvedValue({ size: CONTENT.length });
  jest
    .mocked(read)
    .mockImplementation(async (_path, length = 0, offset = 0) =>
      Buffer.from(CONTENT.subarray(offset, offset + length)).toString('base64'),
    );
});

test('every byte value is written as standard base64', async () => {
  await fileSystem.appendBytes('/a', CONTENT);

  expect(appendFile).toHaveBeenCalledWith(
    '/a',
    Buffer.from(CONTENT).toString('base64'),
    'base64',
  );
});

test('every byte value is read back', async () => {
  expect(await fileSystem.readBytes('/a', 0, 30_000)).toEqual(CONTENT);
});

test('reading at the end of the file gives no bytes and no native read', async () => {
  expect(await fileSystem.readBytes('/a', 20_000, 10)).toHaveLength(0);
  expect(read).not.toHaveBeenCalled();
});
