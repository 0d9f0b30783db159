import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker, PickedFile } from '../../services/DocumentPicker';
import { createId } from '../../storage/createId';
import { fileSystem } from './fileSystem';

/** The user's file name stays out of paths: Android's file module parses them as URIs. */
const COPY_FILE_NAME = 'picked';

async function resolveOnCancel<Result>(
  operation: Promise<Result>,
  cancelResult: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return cancelResult;
    }
    throw error;
  }
}

async function pickLocalCopy(path: string): Promise<PickedFile> {
  // Providers type `.dict.yaml`, ZIP and JSON files inconsistently, so a filter would hide valid ones.
  const [{ uri, name }] = await pick({ type: [types.allFiles] });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`pickFile: copying the file failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
  await fileSystem.movePath(copyPath, path);
  // The library makes one directory for each copy.
  await fileSystem.removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return { name: name ?? COPY_FILE_NAME, path };
}

async function saveCopy(path: string, fileName: string, directory: string) {
  // iOS names the saved file after its source.
  const namedPath = `${directory}/${fileName}`;
  await fileSystem.createDirectory(directory);
  try {
    await copyFile(path, namedPath);
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${namedPath}`)],
      fileName,
      copy: true,
    });
    if (error) {
      throw new Error(`exportFile: saving ${fileName} failed: ${error}`);
    }
    return true;
  } finally {
    await fileSystem.removePath(directory);
  }
}

export function createDocumentPicker(
  temporaryDirectory: string,
): DocumentPicker {
  const createTemporaryPath = () => `${temporaryDirectory}/${createId()}`;
  return {
    pickFile: () => resolveOnCancel(pickLocalCopy(createTemporaryPath()), null),
    exportFile: (path, fileName) =>
      resolveOnCancel(saveCopy(path, fileName, createTemporaryPath()), false),
  };
}
