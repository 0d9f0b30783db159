import { createSessionFixture } from '../support/createSessionFixture';

test.each([
  ['nihao,', '你好，'],
  ['nihao.', '你好。'],
  ['3.14', '3.14'],
  ['12:30', '12:30'],
  ['"hao"', '“好”'],
  ["xi''an ", '西安'],
  ['www.abc.com,nihao ', 'www.abc.com，你好'],
  ['https://a.cn/b?c=1 nihao ', 'https://a.cn/b?c=1 你好'],
  ['www.abd{Backspace}c.cn', 'www.abc.cn'],
  ['12345@qq.com', '12345@qq.com'],
  ['li{Return}@qq.com', 'li@qq.com'],
  ['nihao@dajia ', '你好@大家'],
])('%s types %s', async (keys, expectedText) => {
  const { typeKeys, textProxy } = await createSessionFixture();

  typeKeys(keys);

  expect(textProxy.getText()).toBe(expectedText);
});

test('a pair leaves the caret between its halves', async () => {
  const { typeKeys, session, textProxy } = await createSessionFixture();

  session.typePair('《', '》');
  typeKeys('nihao ');

  expect(textProxy.getText()).toBe('《你好》');
});

test('Shift types one capital letter in a Chinese scheme', async () => {
  const { typeKeys, session, textProxy } = await createSessionFixture();

  session.setShift('once');
  typeKeys('agu ');

  expect(textProxy.getText()).toMatch(/^A\p{Script=Han}$/u);
});

describe('graphemes', () => {
  const TEXT = 'a👩‍👩‍👧👋🏿🇮🇳1️⃣𠮷';

  test('five Deletes remove five graphemes', async () => {
    const { typeKeys, textProxy } = await createSessionFixture();
    textProxy.setText(TEXT);

    typeKeys('{Backspace}'.repeat(5));

    expect(textProxy.getText()).toBe('a');
  });

  test('five caret steps cross five graphemes', async () => {
    const { session, textProxy } = await createSessionFixture();
    textProxy.setText(TEXT);

    session.moveCaret(-5);

    expect(textProxy.getContext().before).toBe('a');
  });

  test('Delete removes one flag of a long run', async () => {
    const { typeKeys, textProxy } = await createSessionFixture();
    textProxy.setText('🇮🇳'.repeat(40));

    typeKeys('{Backspace}');

    expect(textProxy.getText()).toBe('🇮🇳'.repeat(39));
  });
});
