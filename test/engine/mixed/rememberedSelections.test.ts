import { createPhraseFixture } from '../../support/createPhraseFixture';
import { createSessionFixture } from '../../support/createSessionFixture';

describe.each([
  ['pinyin', 'simplified', 'women', 'women', '我们'],
  ['pinyin', 'simplified', 'xiongmao', '🐼', '熊猫'],
  ['t9', 'simplified', '94664626', '🐼', '熊猫'],
  ['pinyin', 'traditional', 'fa', '髮', '發'],
  ['wubiPinyin', 'simplified', 'beij', '北京', '阴湿'],
] as const)('%s, %s: %s', (schemeId, script, keys, selectedText, otherText) => {
  async function createFixture() {
    const fixture = await createSessionFixture({
      schemeId,
      settings: { script },
    });
    fixture.typeKeys(`${keys}{Select:${selectedText}}`);
    return fixture;
  }

  test(`${selectedText} leads after it is selected`, async () => {
    const { typeKeys, reopenKeyboard, getCandidateTexts } =
      await createFixture();
    reopenKeyboard();
    typeKeys(keys);
    expect(getCandidateTexts(1)).toEqual([selectedText]);
  });

  test(`a later selection of ${otherText} wins`, async () => {
    const { typeKeys, reopenKeyboard, getCandidateTexts } =
      await createFixture();
    typeKeys(`${keys}{Select:${otherText}}`);
    reopenKeyboard();
    typeKeys(keys);
    expect(getCandidateTexts(1)).toEqual([otherText]);
  });

  test(`${selectedText} can be forgotten`, async () => {
    const { typeKeys, session, getCandidateTexts } = await createFixture();
    typeKeys(keys);
    expect(session.composition.getState().candidates[0].isLearned).toBe(true);
    session.forgetCandidate(0);
    expect(getCandidateTexts(1)).not.toEqual([selectedText]);
  });
});

test('a Pinyin selection does not displace a Wubi short code', async () => {
  const { typeKeys, getCandidateTexts } = await createSessionFixture({
    schemeId: 'wubiPinyin',
  });
  typeKeys('ni{Select:腻}ni');
  expect(getCandidateTexts(2)).toEqual(['悄', '腻']);
});

test('a selection does not displace a user phrase', async () => {
  const { typeKeys, getCandidateTexts } = await createPhraseFixture(
    'youxiang',
    'li@example.com',
    {},
  );
  typeKeys('youxiang{Select:邮箱}youxiang');
  expect(getCandidateTexts(2)).toEqual(['li@example.com', '邮箱']);
});

test('a selection in a no-learning field is not remembered', async () => {
  const { typeKeys, getCandidateTexts } = await createSessionFixture({
    field: { allowsLearning: false },
  });
  typeKeys('women{Select:women}women');
  expect(getCandidateTexts(1)).toEqual(['我们']);
});
