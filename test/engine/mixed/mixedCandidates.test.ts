import { createPhraseFixture } from '../../support/createPhraseFixture';
import { createSessionFixture } from '../../support/createSessionFixture';

async function listTexts(keys: string, schemeId = 'pinyin') {
  const { typeKeys, getCandidateTexts } = await createSessionFixture({
    schemeId,
  });
  typeKeys(keys);
  return getCandidateTexts(8);
}

test('an English word that spells no Pinyin comes first, with its capitals', async () => {
  expect((await listTexts('iphone'))[0]).toBe('iPhone');
});

test('the composition of a leading English word is not split into syllables', async () => {
  const { typeKeys, getCompositionText } = await createSessionFixture();
  typeKeys('iphone');
  expect(getCompositionText()).toBe('iphone');
});

test('an English word that also spells Pinyin follows the conversions', async () => {
  const texts = await listTexts('women');
  expect(texts[0]).toBe('我们');
  expect(texts).toContain('women');
});

test('an unfinished English word is completed', async () => {
  expect(await listTexts('ipho')).toContain('iPhone');
  expect((await listTexts('tomor'))[1]).toBe('tomorrow');
});

test('an offensive English word is not offered', async () => {
  expect(await listTexts('fuck')).not.toContain('fuck');
});

test('Return inserts the letters as typed', async () => {
  const { typeKeys, textProxy } = await createSessionFixture();
  typeKeys('emacs{Return}');
  expect(textProxy.getText()).toBe('emacs');
});

test.each([
  ['pinyin', 'xiongmao'],
  ['doublePinyin', 'xsmk'],
  ['t9', '94664626'],
])('%s offers an emoji for a keyword', async (schemeId, keys) => {
  expect(await listTexts(keys, schemeId)).toContain('🐼');
});

test('emoji do not displace the first five conversions', async () => {
  const texts = await listTexts('mao');
  expect(texts.slice(0, 5).join('')).toMatch(/^\p{Script=Han}{5}$/u);
  expect(texts).toContain('🐈');
});

test.each([
  ['pinyin', 'yx'],
  ['t9', '99'],
  ['wubiPinyin', 'yx'],
])('%s offers a user phrase first', async (schemeId, keys) => {
  const { typeKeys, textProxy } = await createPhraseFixture(
    'yx',
    'li@example.com',
    { schemeId },
  );
  typeKeys(`${keys} `);
  expect(textProxy.getText()).toBe('li@example.com');
});
