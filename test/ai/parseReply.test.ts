import fc from 'fast-check';
import { createChatReply } from '../../dev/standIns/providerReplies';
import { parseReply } from '../../src/ai/parseReply';

const REQUEST = { apiKey: 'sk-secret-0123456789wxyz', sourceText: 'Hi' };

const parseJsonReply = (status: number, json: unknown) =>
  parseReply(status, JSON.stringify(json), REQUEST);

test.each([
  [' Hello.\n', { text: 'Hello.' }],
  ['<think>Hmm.</think>\n\nHello.', { text: 'Hello.' }],
  ['Hmm.</think>Hello.', { text: 'Hello.' }],
  ['<think>Hmm, and then', { error: 'emptyReply' }],
  ['', { error: 'emptyReply' }],
  [null, { error: 'emptyReply' }],
])('the content %j gives %j', (content, expected) => {
  expect(parseReply(200, createChatReply(content).body, REQUEST)).toEqual(
    expected,
  );
});

test('an end tag that the user wrote is kept', () => {
  const text = 'Close it with </think> here.';
  expect(
    parseReply(200, createChatReply(text).body, {
      ...REQUEST,
      sourceText: text,
    }),
  ).toEqual({ text });
});

test('keep-alive lines and a byte order mark before the body are ignored', () => {
  expect(
    parseReply(200, `\uFEFF\n\n${createChatReply('Hi').body}`, REQUEST),
  ).toEqual({ text: 'Hi' });
});

test('of typed parts only the text is read', () => {
  const content = [
    { type: 'thinking', text: 'Hmm.' },
    { type: 'text', text: 'Hi' },
  ];
  expect(parseJsonReply(200, { choices: [{ message: { content } }] })).toEqual({
    text: 'Hi',
  });
});

test.each([
  [402, { error: { message: 'Insufficient Balance' } }, 'noBalance'],
  [
    400,
    { error: { code: 'Arrearage', message: 'Access denied' } },
    'noBalance',
  ],
  [429, { error: { code: '1113', message: '请充值' } }, 'noBalance'],
  [
    429,
    [{ error: { code: 429, message: 'You exceeded your current quota' } }],
    'rateLimited',
  ],
  [200, { error: { code: 429, message: 'Slow down' } }, 'rateLimited'],
  [
    400,
    [{ error: { code: 400, message: 'API key not valid.' } }],
    'keyRefused',
  ],
  [400, { error: { message: 'Model Not Exist' } }, 'unknownModel'],
  [400, { error: { code: '1211', message: '请检查' } }, 'unknownModel'],
  [404, { error: { message: 'The model `x` does not exist' } }, 'unknownModel'],
  [404, 'Not Found', 'endpointNotFound'],
  [200, { choices: [] }, 'invalidReply'],
])('status %i with %j is %s', (status, json, error) => {
  expect(parseJsonReply(status, json)).toEqual({ error });
});

test("a provider's detail hides the key, whole or masked", () => {
  const message = `Bad\nheader "Bearer ${REQUEST.apiKey}" for ****wxyz`;
  expect(parseJsonReply(500, { error: { message } })).toEqual({
    error: 'providerFailed',
    detail: 'HTTP 500: Bad header "Bearer ••• for •••',
  });
});

test('any body gives text or an error with a short detail that lacks the key', () => {
  const { json } = fc.letrec(tie => ({
    json: fc.oneof(
      { maxDepth: 5 },
      fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom(
          'length',
          '<think>',
          'text',
          `key${REQUEST.apiKey}`.repeat(50),
        ),
      ),
      fc.array(tie('json'), { maxLength: 2 }),
      fc.dictionary(
        fc.constantFrom(
          'choices',
          '0',
          'message',
          'content',
          'error',
          'code',
          'type',
          'text',
          'finish_reason',
        ),
        tie('json'),
      ),
    ),
  }));
  const body = fc.oneof(
    fc.string({ unit: 'binary' }),
    json.map(value => JSON.stringify(value)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(200, 200, 204, 307, 400, 404, 429, 500),
      body,
      (status, text) => {
        const completion = parseReply(status, text, REQUEST);
        if ('text' in completion) {
          expect([status < 300, completion.text.trim() === '']).toEqual([
            true,
            false,
          ]);
        } else {
          expect(completion.detail ?? '').not.toContain(REQUEST.apiKey);
          expect([...(completion.detail ?? '')].length).toBeLessThan(200);
        }
      },
    ),
    { seed: 5, numRuns: 3000 },
  );
});
