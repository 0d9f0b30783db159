import { createImportServices } from '../../scripts/importForReplay';
import { ImportController } from '../../src/importer/ImportController';
import type { Scheduler } from '../../src/services/Scheduler';
import { createImportFixture } from '../support/createImportFixture';
import {
  SHARED_DICTIONARY_FILES,
  createZip,
  writeCodeRows,
} from '../support/rimeArchives';

// Some tests run hundreds of imports.
jest.setTimeout(60_000);

const SHARED_ZIP = createZip(SHARED_DICTIONARY_FILES);
const LONG_TEXT = writeCodeRows(5000, 3).join('\n');

/** Time passes whenever it is read, so that the importer pauses often and at the same points in every run. */
function createTickingScheduler({ startTimer }: Scheduler): Scheduler {
  let time = 0;
  return { getTime: () => (time += 5), startTimer };
}

async function createFixture(
  fileName: string,
  content: string | Uint8Array | null,
) {
  const phone = await createImportFixture();
  const documentPicker = {
    pickFile: async () =>
      content === null ? null : phone.pickFile(fileName, content),
    exportFile: async () => false,
  };
  const controller = new ImportController(
    {
      ...phone.services,
      scheduler: createTickingScheduler(createImportServices(phone).scheduler),
      documentPicker,
    },
    () => {},
  );
  const onState = (
    listener: (state: ReturnType<typeof controller.state.getState>) => void,
  ) => controller.state.subscribe(() => listener(controller.state.getState()));
  return {
    ...phone,
    controller,
    onState,
    getStatus: () => controller.state.getState().status,
  };
}

test('closing the picker returns to idle', async () => {
  const { controller, getStatus } = await createFixture('words.txt', null);

  await controller.startImport();

  expect(getStatus()).toEqual({ kind: 'idle' });
});

test('progress rises in many steps and never falls', async () => {
  const { controller, onState, getStatus } = await createFixture(
    'words.txt',
    LONG_TEXT,
  );
  const percents: number[] = [];
  onState(({ percent }) => percents.push(percent));

  await controller.startImport();

  expect(getStatus().kind).toBe('imported');
  expect(percents).toEqual([...percents].sort((left, right) => left - right));
  expect(new Set(percents).size).toBeGreaterThan(5);
});

test.each([1, 50, 90])(
  'cancelling at %i percent leaves no scheme, file or connection',
  async cancelPercent => {
    const phone = await createFixture('words.txt', LONG_TEXT);
    const connectionCount =
      phone.device.app.databaseDriver.getConnectionCount();
    phone.onState(({ percent, status }) => {
      if (percent >= cancelPercent && status.kind === 'running') {
        phone.controller.cancelImport();
      }
    });

    await phone.controller.startImport();

    expect(phone.getStatus()).toEqual({ kind: 'idle' });
    expect(phone.listImportedSchemes()).toEqual([]);
    expect(phone.listImportFiles()).toEqual([]);
    expect(phone.device.app.databaseDriver.getConnectionCount()).toBe(
      connectionCount,
    );
  },
);

test('imports the schemas that the user chooses', async () => {
  const { controller, onState, listImportedSchemes } = await createFixture(
    'demo.zip',
    SHARED_ZIP,
  );
  onState(
    ({ status }) =>
      status.kind === 'choosing' && controller.chooseSchemas(['short']),
  );

  await controller.startImport();

  expect(listImportedSchemes().map(({ name }) => name)).toEqual(['青竹双拼']);
});

test('cancelling the choice removes the extracted files', async () => {
  const { controller, onState, getStatus, listImportFiles } =
    await createFixture('demo.zip', SHARED_ZIP);
  onState(
    ({ status }) => status.kind === 'choosing' && controller.cancelImport(),
  );

  await controller.startImport();

  expect(getStatus()).toEqual({ kind: 'idle' });
  expect(listImportFiles()).toEqual([]);
});

test('a duplicate name gets (2), then (3)', async () => {
  const { controller, listImportedSchemes } = await createFixture(
    '我的词库.txt',
    'nh\t你好',
  );

  for (let count = 0; count < 3; count++) {
    await controller.startImport();
  }

  expect(listImportedSchemes().map(({ name }) => name)).toEqual([
    '我的词库',
    '我的词库 (2)',
    '我的词库 (3)',
  ]);
});

test('a full disk is reported and leaves nothing', async () => {
  const phone = await createFixture('words.txt', LONG_TEXT);
  phone.fileSystem.setFreeSpace(100_000);

  await phone.controller.startImport();

  expect(phone.getStatus()).toMatchObject({
    kind: 'failed',
    failure: { code: 'storageFailed' },
  });
  expect(phone.listImportFiles()).toEqual([]);
});

test('a kill after any write leaves either both schemes or none, and no stray file after the next start', async () => {
  const phone = await createFixture('demo.zip', SHARED_ZIP);
  let writeCount = 0;
  phone.onState(({ status }) => {
    if (status.kind === 'choosing') {
      phone.fileSystem.failWritesAfter(writeCount++);
      phone.controller.chooseSchemas(['full', 'short']);
    }
  });

  while (phone.listImportedSchemes().length === 0) {
    expect(phone.listImportFiles()).toEqual([]);
    await phone.controller.startImport();
    phone.fileSystem.clearFaults();
    await phone.controller.removeStrayFiles();
  }

  expect(writeCount).toBeGreaterThan(20);
  expect(phone.listImportedSchemes()).toHaveLength(2);
  expect(phone.listImportFiles()).toHaveLength(8);
});

test('a shared dictionary is freed with its last scheme', async () => {
  const phone = await createFixture('demo.zip', null);
  const { schemes } = await phone.importArchive(SHARED_DICTIONARY_FILES, [
    'full',
    'short',
  ]);

  await phone.controller.deleteScheme(schemes[0].id);
  const remainingEntries = phone.listEntries(schemes[1]);
  await phone.controller.deleteScheme(schemes[1].id);

  expect(remainingEntries).toContain('ni hao 你好');
  expect(phone.listImportFiles()).toEqual([]);
});

test('deleting a scheme during an import keeps the import’s files', async () => {
  const phone = await createFixture('words.txt', LONG_TEXT);
  const { schemes } = await phone.importBytes('old.txt', 'nh\t你好');
  const unsubscribe = phone.onState(({ percent }) => {
    if (percent > 50) {
      unsubscribe();
      phone.controller.deleteScheme(schemes[0].id);
    }
  });

  await phone.controller.startImport();

  expect(phone.listEntries(phone.listImportedSchemes()[0])).toHaveLength(5000);
});

test('the keyboard falls back when its current scheme is deleted', async () => {
  const phone = await createFixture('demo.zip', null);
  const { schemes } = await phone.importArchive(SHARED_DICTIONARY_FILES);

  await phone.controller.deleteScheme(schemes[0].id);
  phone.reopenKeyboard();
  phone.typeKeys('shijie ');

  expect(phone.textProxy.getText()).toBe('世界');
});
