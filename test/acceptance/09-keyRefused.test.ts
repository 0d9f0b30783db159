import { toolErrorStrings } from '../../src/localization/toolErrorStrings';
import { createAiFixture } from '../support/createAiFixture';
import { getBlockTexts } from '../support/createBufferFixture';
import { registerAiServer } from '../support/StandInAiServer';

const server = registerAiServer();

test('a 401 shows "Provider refused the key" and leaves the Buffer unchanged', async () => {
  const { buffer, getPanel, runPreset, session, typeKeys } =
    await createAiFixture(server, { behavior: '401' });
  session.openBuffer();
  typeKeys('nihao ,xiexie ');

  await runPreset();

  expect(getPanel()).toMatchObject({ kind: 'failure', error: 'keyRefused' });
  expect(toolErrorStrings.en.keyRefused.title).toBe('Provider refused the key');
  expect(getBlockTexts(buffer)).toEqual(['你好，', '谢谢']);
});
