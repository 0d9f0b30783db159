import fc from 'fast-check';
import { parseProviderUrl } from '../../src/ai/providerUrl';

test.each([
  ['https://api.example.com/v1', 'https://api.example.com/v1/chat/completions'],
  [
    'HTTPS://API.Example.com:443/V1/',
    'https://api.example.com/V1/chat/completions',
  ],
  ['https://api.example.com', 'https://api.example.com/chat/completions'],
  [
    'https://a.example/v1/chat/completions',
    'https://a.example/v1/chat/completions',
  ],
  ['https://192.0.2.1:8443/v1', 'https://192.0.2.1:8443/v1/chat/completions'],
])('%s is sent to %s', (baseUrl, endpointUrl) => {
  expect(parseProviderUrl(baseUrl)?.endpointUrl).toBe(endpointUrl);
});

test('the host shows its port unless that is 443', () => {
  expect(parseProviderUrl('https://a.example:8443')).toMatchObject({
    host: 'a.example:8443',
    authority: 'a.example:8443',
  });
  expect(parseProviderUrl('https://a.example')).toMatchObject({
    host: 'a.example',
    authority: 'a.example:443',
  });
});

test.each([
  '',
  'a.example',
  'http://a.example',
  'https://',
  'https:///v1',
  'https://a.example/x@b.example',
  'https://a.example@b.example',
  'https://a.example:pw@b.example',
  'https://a.example\\.b.example',
  'https://a.example?x',
  'https://a.example/#b',
  'https://a.example/ v1',
  'https://a.example/v1\n',
  'https://a.example:0',
  'https://a.example:65536',
  'https://a.example:0443',
  'https://а.example',
  'https://a。example',
  'https://a..example',
  'https://a.example.',
  'https://-a.example',
  'https://a.example/v1/../x',
  'https://a.example/%2E%2e/x',
  'https://a.example/%zz',
  'https://0xc0.0.2.1',
  'https://3221225985',
  'https://192.0.02.1',
  `https://a.example/${'v'.repeat(2000)}`,
])('%j is rejected', baseUrl => {
  expect(parseProviderUrl(baseUrl)).toBeNull();
});

test('a standard parser reads every accepted URL with the same host and path', () => {
  const tokens = [
    ...'aaB01.:/@\\?#% -_\t\n[]ß。',
    'a.example',
    'a.example',
    '.example',
    '/v1',
    ':443',
    ':8443',
    '%2e',
    '0x',
    '..',
    '192.0.2.1',
  ];
  let acceptedCount = 0;
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...tokens), { maxLength: 6 }),
      parts => {
        const baseUrl = `https://${parts.join('')}`;
        const address = parseProviderUrl(baseUrl);
        if (address !== null) {
          acceptedCount += 1;
          expect(new URL(baseUrl).host).toBe(address.host);
          expect(new URL(address.endpointUrl).href).toBe(address.endpointUrl);
        }
      },
    ),
    { seed: 5, numRuns: 20_000 },
  );
  expect(acceptedCount).toBeGreaterThan(500);
});
