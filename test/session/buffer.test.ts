import fc from 'fast-check';
import { createSessionFixture } from '../support/createSessionFixture';

async function createFixture(
  options: Parameters<typeof createSessionFixture>[0] = {},
) {
  const fixture = await createSessionFixture(options);
  fixture.session.openBuffer();
  return {
    ...fixture,
    getBlockTexts: () =>
      fixture.buffer.state.getState().draft.blocks.map(({ text }) => text),
  };
}

const ENGLISH = { schemeId: 'english' };

test.each([
  ['hello, hte end  ok', ['Hello, ', 'the end. ', 'Ok']],
  ['hello, hte {Backspace}', ['Hello, ', 'hte']],
  ['hello{Return}hte end', ['Hello ', 'the end']],
  ['hello.{Return}bye', ['Hello. ', 'Bye']],
  ['hello, Aoife ', ['Hello, ', 'Aoife ']],
])('English "%s" gives the blocks %j', async (keys, expectedTexts) => {
  const { typeKeys, getBlockTexts } = await createFixture(ENGLISH);

  typeKeys(keys);

  expect(getBlockTexts()).toEqual(expectedTexts);
});

test('a sentence that continues in the field gets no capital', async () => {
  const { typeKeys, buffer, getBlockTexts } = await createFixture(ENGLISH);
  typeKeys('hello, ');
  buffer.insertAllBlocks();

  typeKeys('world');

  expect(getBlockTexts()).toEqual(['world']);
});

test('Delete does not revert a correction that has left the Buffer', async () => {
  const { typeKeys, buffer, textProxy, getBlockTexts } =
    await createFixture(ENGLISH);
  typeKeys('teh ');
  buffer.insertAllBlocks();

  typeKeys('{Backspace}');

  expect([textProxy.getText(), getBlockTexts()]).toEqual(['The ', []]);
});

test('a quotation closes in a later block', async () => {
  const { typeKeys, getBlockTexts } = await createFixture();

  typeKeys('"nihao,shijie"');

  expect(getBlockTexts()).toEqual(['“你好，', '世界”']);
});

test('a pair leaves the caret between its halves', async () => {
  const { typeKeys, session, getBlockTexts } = await createFixture();
  typeKeys('nihao,');

  session.typePair('《', '》');
  typeKeys('shijie ');

  expect(getBlockTexts().join('')).toBe('你好，《世界》');
});

test('retyping the first character after Return keeps the blocks apart', async () => {
  const { typeKeys, getBlockTexts } = await createFixture();

  typeKeys('nihao {Return}wo {Backspace}shijie ');

  expect(getBlockTexts()).toEqual(['你好', '世界']);
});

test('a change of Full Access keeps the draft', async () => {
  const { typeKeys, host, getBlockTexts } = await createFixture();
  typeKeys('nihao ');

  host.setState({ hasFullAccess: false });

  expect(getBlockTexts()).toEqual(['你好']);
});

test('entering a secure field closes the tool and discards the draft', async () => {
  const { typeKeys, tools, textProxy, getBlockTexts } = await createFixture();
  typeKeys('nihao ');
  tools.openClipboard();

  textProxy.focusField({ isSecure: true });

  expect([tools.state.getState().panel, getBlockTexts()]).toEqual([null, []]);
});

test.each([
  ['english', ['teh', 'i', 'dont', 'a', ' ', ' ', ',', '.', '?', '"', '3']],
  ['pinyin', ['ni', 'hao', 'shi', ' ', ',', '.', '"', '3', ':', '@', 'www']],
])(
  'the same %s keys give the same text in the Buffer and in the field',
  async (schemeId, tokens) => {
    const { typeKeys, session, buffer, textProxy, getBlockTexts } =
      await createFixture({ schemeId, field: { allowsLearning: false } });
    const sequence = fc.array(fc.constantFrom(...tokens, '{Backspace}'), {
      maxLength: 20,
      size: 'max',
    });

    fc.assert(
      fc.property(sequence, keys => {
        const [bufferText, fieldText] = [true, false].map(usesBuffer => {
          buffer.reset();
          textProxy.focusField({ allowsLearning: false });
          if (usesBuffer) {
            session.openBuffer();
          }
          typeKeys(keys.join(''));
          return getBlockTexts().join('') + textProxy.getText();
        });
        expect(bufferText).toBe(fieldText);
      }),
      { seed: 5, numRuns: 300 },
    );
  },
  60_000,
);

test('a result that arrives after a change of field stays in the Buffer', async () => {
  const { typeKeys, tools, translator, textProxy, getBlockTexts } =
    await createFixture();
  jest.spyOn(translator, 'getAvailability').mockResolvedValue('ready');
  jest.spyOn(translator, 'translateText').mockResolvedValue('Hello');
  typeKeys('nihao ');
  await tools.openTranslate();
  const job = tools.runJob({ kind: 'translate' });

  textProxy.focusField();
  await job;

  expect([textProxy.getText(), getBlockTexts()]).toEqual([
    '',
    ['你好', 'Hello'],
  ]);
});
