import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { createDocumentPicker } from '../../../src/native/app/createDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: {},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const picker = createDocumentPicker('/tmp');

function choose(copy: object) {
  (pick as jest.Mock).mockResolvedValue([{ uri: 'a', name: '五笔 #1.zip' }]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([copy]);
}

beforeEach(() => jest.resetAllMocks());

test('a picked file keeps its name and moves to the temporary directory', async () => {
  choose({ status: 'success', localUri: 'file:///My%20Caches/1/picked' });

  const file = await picker.pickFile('scheme');

  expect(file).toEqual({
    name: '五笔 #1.zip',
    path: expect.stringMatching(/^\/tmp\/[\w-]+$/),
  });
  expect(moveFile).toHaveBeenCalledWith('/My Caches/1/picked', file?.path);
  expect(unlink).toHaveBeenCalledWith('/My Caches/1');
});

test('a failed copy rejects with its cause', async () => {
  choose({ status: 'error', copyError: 'No space left' });

  await expect(picker.pickFile('scheme')).rejects.toThrow('No space left');
});

test('cancelling the picker gives null', async () => {
  jest.mocked(pick).mockRejectedValue(CANCELLATION);

  await expect(picker.pickFile('backup')).resolves.toBeNull();
});

test('cancelling an export gives false and removes the named copy', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

  await expect(picker.exportFile('/a', 'backup.json')).resolves.toBe(false);
  expect(unlink).toHaveBeenCalledTimes(1);
});
