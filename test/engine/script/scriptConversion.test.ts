import { createScriptConverter } from '../../../src/engine/script/createScriptConverter';
import { createPhraseFixture } from '../../support/createPhraseFixture';
import { createSessionFixture } from '../../support/createSessionFixture';

const TRADITIONAL = { settings: { script: 'traditional' as const } };

test.each([
  ['haokunnan', '好困難'],
  ['toufa', '頭髮'],
  ['faxian', '發現'],
  ['yizhimao', '一隻貓'],
  ['zheli', '這裡'],
])('%s shows and inserts %s', async (keys, expected) => {
  const { typeKeys, getCandidateTexts, textProxy } =
    await createSessionFixture(TRADITIONAL);
  typeKeys(keys);
  expect(getCandidateTexts(1)).toEqual([expected]);
  typeKeys(' ');
  expect(textProxy.getText()).toBe(expected);
});

test.each([
  ['hou', ['后', '後']],
  ['fa', ['發', '髮']],
])('%s offers each of %j', async (keys, forms) => {
  const { typeKeys, getCandidateTexts } =
    await createSessionFixture(TRADITIONAL);
  typeKeys(keys);
  expect(getCandidateTexts(8)).toEqual(expect.arrayContaining(forms));
});

test('Hong Kong has its own character forms', async () => {
  const { typeKeys, textProxy } = await createSessionFixture({
    settings: { script: 'traditional', traditionalRegion: 'hongKong' },
  });
  typeKeys('zheli ');
  expect(textProxy.getText()).toBe('這裏');
});

test('Wubi follows the script setting', async () => {
  const { typeKeys, textProxy } = await createSessionFixture({
    ...TRADITIONAL,
    schemeId: 'wubi86',
  });
  typeKeys('ipnu ');
  expect(textProxy.getText()).toBe('學習');
});

test('a user phrase is inserted as it was saved', async () => {
  const { typeKeys, textProxy } = await createPhraseFixture(
    'dz',
    '后海南沿',
    TRADITIONAL,
  );
  typeKeys('dz ');
  expect(textProxy.getText()).toBe('后海南沿');
});

test.each([
  ['simplified', '頭髮乾燥', '头发干燥'],
  ['simplified', '乾隆著名', '乾隆著名'],
  ['traditional', '范先生來了', '范先生來了'],
  ['traditional', '关於头发', '關於頭髮'],
  ['traditional', '𠮷野家 ok', '𠮷野家 ok'],
] as const)('to %s, %s becomes %s', async (script, text, expected) => {
  const { runtime } = await createSessionFixture();
  const converter = createScriptConverter(runtime.lexicons, {
    script,
    traditionalRegion: 'taiwan',
  });
  expect(converter.convertWord(text)).toBe(expected);
});
