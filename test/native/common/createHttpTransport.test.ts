import { createHttpTransport } from '../../../src/native/common/createHttpTransport';
import type { HttpResponse } from '../../../src/native/specs/NativeHttp';

const REQUEST = {
  url: 'https://a.example/chat/completions',
  expectedAuthority: 'a.example:443',
  headers: {},
  body: '{}',
  timeoutMs: 30_000,
  maxResponseBytes: 1000,
};

function createFixture(response: HttpResponse | null) {
  const nativeModule = {
    sendPost: jest.fn().mockResolvedValue(response),
    cancelRequest: jest.fn(),
  };
  return { nativeModule, transport: createHttpTransport(nativeModule) };
}

test('a redirect status is returned as a response', async () => {
  const { transport } = createFixture({ status: 307, body: '' });

  await expect(transport.sendPost(REQUEST).result).resolves.toEqual({
    kind: 'response',
    status: 307,
    body: '',
  });
});

test('a null response is a response that is too large', async () => {
  const { transport } = createFixture(null);

  await expect(transport.sendPost(REQUEST).result).resolves.toEqual({
    kind: 'responseTooLarge',
  });
});

test('cancel names only its own request', () => {
  const { transport, nativeModule } = createFixture(null);
  const firstRequest = transport.sendPost(REQUEST);
  transport.sendPost(REQUEST);

  firstRequest.cancel();

  expect(nativeModule.sendPost.mock.calls.map(([id]) => id)).toEqual([1, 2]);
  expect(nativeModule.cancelRequest.mock.calls).toEqual([[1]]);
});
