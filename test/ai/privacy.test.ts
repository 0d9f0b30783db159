import { Socket } from 'node:net';
import { createAiFixture, TEST_API_KEY } from '../support/createAiFixture';
import { registerAiServer } from '../support/StandInAiServer';

const server = registerAiServer();

afterEach(() => jest.restoreAllMocks());

/** Types, imports, pastes, translates and runs a preset, which waits for consent. */
async function exerciseEveryFeature(behavior: string) {
  const fixture = await createAiFixture(server, {
    behavior,
    hasConsent: false,
  });
  const { session, tools, textProxy, typeKeys, runPreset } = fixture;
  typeKeys('nihao ');
  session.openBuffer();
  typeKeys('mingtianxiawukaihui ');
  textProxy.setText('Imported secret.');
  session.importField();
  tools.openClipboard();
  tools.pasteText('Pasted text.');
  await tools.openTranslate();
  await tools.runJob({ kind: 'translate' });
  await runPreset();
  return fixture;
}

test('the consented request is the only connection', async () => {
  const connect = jest.spyOn(Socket.prototype, 'connect');
  const { tools, scheduler, reopenKeyboard } = await exerciseEveryFeature('v1');
  scheduler.advanceTime(600_000);
  expect(connect).not.toHaveBeenCalled();

  await tools.confirmConsent();
  scheduler.advanceTime(600_000);
  reopenKeyboard();

  expect(connect).toHaveBeenCalledTimes(1);
  expect(server.requests).toHaveLength(1);
});

test.each(['v1', '500'])(
  'after the reply %s no block or API key is in a file, a log or a message',
  async behavior => {
    const logs = (['log', 'info', 'warn', 'error', 'debug'] as const).map(
      method => jest.spyOn(console, method),
    );
    const { tools, device, host, scheduler } =
      await exerciseEveryFeature(behavior);
    await tools.confirmConsent();
    const toolState = JSON.stringify(tools.state.getState());
    scheduler.advanceTime(600_000);
    host.setState({ isVisible: false });

    const findFiles = (text: string) =>
      device.fileSystem
        .listFiles()
        .filter(path =>
          Buffer.from(device.fileSystem.readFile(path)).includes(text),
        );
    expect(findFiles('Pasted text.')).toHaveLength(1);
    expect(
      ['明天下午开会', 'Imported secret', '[en] ', '[AI] '].flatMap(findFiles),
    ).toEqual([]);
    expect(findFiles(TEST_API_KEY)).toEqual([
      expect.stringMatching(/keychain/),
    ]);
    expect(toolState).not.toContain(TEST_API_KEY);
    expect(logs.flatMap(log => log.mock.calls)).toEqual([]);
  },
);
