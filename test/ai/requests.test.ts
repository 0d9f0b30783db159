import { revokeConsent } from '../../src/ai/access';
import { saveProvider } from '../../src/ai/providerCredentials';
import { createAiFixture, TEST_API_KEY } from '../support/createAiFixture';
import { getBlocks, getBlockTexts } from '../support/createBufferFixture';
import { registerAiServer } from '../support/StandInAiServer';

const server = registerAiServer();
const secondServer = registerAiServer();

async function createDraftFixture(options = {}) {
  const fixture = await createAiFixture(server, options);
  fixture.session.openBuffer();
  fixture.buffer.target.insertText('一，二');
  return fixture;
}

test('a request holds the model, the instruction and the selected blocks, and nothing else', async () => {
  const { appStorage, buffer, textProxy, tools } = await createDraftFixture();
  appStorage.ai.savePreset({
    id: 'mine',
    name: 'Mine',
    instruction: 'Be brief.',
  });
  textProxy.setText('Field text');
  buffer.setEditing(true);
  buffer.editor.toggleSelection(getBlocks(buffer)[1].id);

  await tools.openPreset('mine');

  const [{ path, headers, body }] = server.requests;
  expect(path).toBe('/v1/chat/completions');
  expect(headers).toEqual({
    host: 'api.example.com',
    accept: 'application/json',
    authorization: `Bearer ${TEST_API_KEY}`,
    connection: 'close',
    'content-type': 'application/json',
    'content-length': expect.any(String),
  });
  expect(JSON.parse(body)).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: 'Be brief.' },
      { role: 'user', content: '二' },
    ],
  });
  expect(getBlocks(buffer)[2]).toMatchObject({ text: '[AI] 二', origin: 'ai' });
  expect(textProxy.getText()).toBe('Field text');
});

test.each([
  ['401', 'keyRefused'],
  ['403', 'keyRefused'],
  ['429', 'rateLimited'],
  ['500', 'providerFailed'],
  ['noBalance', 'noBalance'],
  ['unknownModel', 'unknownModel'],
  ['invalidJson', 'invalidReply'],
  ['empty', 'emptyReply'],
  ['cutOff', 'cutOffReply'],
  ['huge', 'replyTooLarge'],
])(
  'the reply %s gives %s after one request and leaves the source intact',
  async (behavior, error) => {
    const { buffer, getPanel, runPreset, scheduler } = await createDraftFixture(
      { behavior },
    );
    await runPreset();
    scheduler.advanceTime(120_000);
    expect(getPanel()).toMatchObject({ kind: 'failure', error });
    expect(getBlockTexts(buffer)).toEqual(['一，', '二']);
    expect(server.requests).toHaveLength(1);
  },
);

test.each(['hang', 'drip'])(
  'a %s ends after 30 s in total and closes the connection',
  async behavior => {
    const { getPanel, runPreset, scheduler } = await createDraftFixture({
      behavior,
    });
    const job = runPreset();
    const request = await server.waitForRequest();
    scheduler.advanceTime(29_999);
    await new Promise(setImmediate);
    expect(getPanel()?.kind).toBe('progress');
    scheduler.advanceTime(1);
    await Promise.all([job, request.closed]);
    expect(getPanel()).toMatchObject({ error: 'unreachable' });
  },
);

test('a 307 is reported, and its target receives nothing', async () => {
  server.redirectUrl = `http://127.0.0.1:${secondServer.port}/v1/chat/completions`;
  const { getPanel, runPreset } = await createDraftFixture({
    behavior: 'redirect',
  });
  await runPreset();
  expect(getPanel()).toMatchObject({ error: 'redirected' });
  expect([server.requests.length, secondServer.requests.length]).toEqual([
    1, 0,
  ]);
});

test('hiding the keyboard closes the connection and shows no outcome', async () => {
  const { tools, reopenKeyboard, runPreset } = await createDraftFixture({
    behavior: 'hang',
  });
  const job = runPreset();
  const request = await server.waitForRequest();
  reopenKeyboard();
  await Promise.all([job, request.closed]);
  expect(tools.state.getState()).toEqual({ panel: null, status: 'idle' });
});

test('cancelling while the key is being read sends nothing', async () => {
  const { tools, runPreset } = await createDraftFixture();
  const job = runPreset();
  tools.closePanel();
  await job;
  expect(server.requests).toEqual([]);
});

describe('the gate sends nothing', () => {
  afterEach(() => expect(server.requests).toEqual([]));

  test('without Full Access', async () => {
    const { getPanel, runPreset } = await createDraftFixture({
      hasFullAccess: false,
    });
    await runPreset();
    expect(getPanel()).toMatchObject({ error: 'noFullAccess' });
  });

  test('without a provider', async () => {
    const { appStorage, getPanel, runPreset } = await createDraftFixture();
    appStorage.ai.deleteProvider();
    await runPreset();
    expect(getPanel()).toMatchObject({ error: 'noProvider' });
  });

  test('when the keychain is unreadable', async () => {
    const { keychain, getPanel, runPreset } = await createDraftFixture();
    keychain.isUnreadable = true;
    await runPreset();
    expect(getPanel()).toMatchObject({ error: 'keyRefused' });
  });

  test('after consent is revoked', async () => {
    const { appStorage, getPanel, runPreset } = await createDraftFixture();
    revokeConsent(appStorage.ai);
    await runPreset();
    expect(getPanel()?.kind).toBe('consent');
  });

  test.each([
    ['http://api.example.com/v1', { error: 'invalidUrl' }],
    ['https://a.example/x@api.example.com', { error: 'invalidUrl' }],
    [
      'https://api.example.com:8443/v1',
      { kind: 'consent', host: 'api.example.com:8443' },
    ],
    [
      'https://api.example.com.b.example/v1',
      { kind: 'consent', host: 'api.example.com.b.example' },
    ],
  ])('when the stored URL has become %s', async (baseUrl, expectedPanel) => {
    const { appStorage, getPanel, runPreset } = await createDraftFixture();
    appStorage.ai.saveProvider({ ...appStorage.ai.getProvider()!, baseUrl });
    await runPreset();
    expect(getPanel()).toMatchObject(expectedPanel);
  });

  test('when the host changes while the consent panel is shown', async () => {
    const { tools, getPanel, runPreset, providerStorage, providerInput } =
      await createDraftFixture({ hasConsent: false });
    await runPreset();
    await saveProvider(providerStorage, {
      ...providerInput,
      baseUrl: 'https://b.example',
    });
    await tools.confirmConsent();
    expect(getPanel()).toMatchObject({ kind: 'consent', host: 'b.example' });
  });
});
