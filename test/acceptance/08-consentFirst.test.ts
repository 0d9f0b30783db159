import { createAiFixture } from '../support/createAiFixture';
import { getBlockTexts } from '../support/createBufferFixture';
import { registerAiServer } from '../support/StandInAiServer';

const server = registerAiServer();

test('without consent a preset shows the host first and sends only after the confirmation', async () => {
  const { buffer, getPanel, runPreset, session, tools, typeKeys } =
    await createAiFixture(server, { hasConsent: false });
  session.openBuffer();
  typeKeys('nihao ');

  await runPreset();
  expect(getPanel()).toMatchObject({
    kind: 'consent',
    host: 'api.example.com',
  });
  expect(server.requests).toEqual([]);
  await tools.confirmConsent();

  expect(server.requests).toHaveLength(1);
  expect(getBlockTexts(buffer)).toEqual(['你好', '[AI] 你好']);
});
