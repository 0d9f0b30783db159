import { createSessionFixture } from '../support/createSessionFixture';

test('a phrase built from parts is on the first page next time', async () => {
  const { typeKeys, reopenKeyboard, getCandidateTexts } =
    await createSessionFixture();
  typeKeys('nanqiang{Select:南}{Select:墙}');
  reopenKeyboard();

  typeKeys('nanqiang');

  expect(getCandidateTexts(5)).toContain('南墙');
});

test('forgetting a candidate restores the ranking and keeps the composition', async () => {
  const {
    typeKeys,
    session,
    textProxy,
    getCandidateTexts,
    getCompositionText,
  } = await createSessionFixture();
  typeKeys('chifanle{Select:吃}{Select:烦}{Select:了}');
  textProxy.focusField();
  typeKeys('chifanle');

  session.forgetCandidate(getCandidateTexts().indexOf('吃烦了'));

  expect([getCandidateTexts()[0], getCompositionText()]).toEqual([
    '吃饭了',
    'chi fan le',
  ]);
});

test('next-word suggestions rank by count, then by most recent use', async () => {
  const { typeKeys, getCandidateTexts } = await createSessionFixture();
  typeKeys(
    ['pingguo', 'pingguo', 'xigua', 'putao']
      .map(keys => `xihuan ${keys} .`)
      .join(''),
  );

  typeKeys('xihuan ');

  expect(getCandidateTexts(3)).toEqual(['苹果', '葡萄', '西瓜']);
});

test('built-in predictions fill the five suggestions', async () => {
  const { typeKeys, getCandidateTexts } = await createSessionFixture();

  typeKeys('jintian ');

  expect(getCandidateTexts()).toHaveLength(5);
});

test('Space types a space while suggestions are shown', async () => {
  const { typeKeys, textProxy } = await createSessionFixture();

  typeKeys('jintian  ');

  expect(textProxy.getText()).toBe('今天 ');
});

test('an edit by the host dismisses the suggestions', async () => {
  const { typeKeys, textProxy, getCandidateTexts } =
    await createSessionFixture();
  typeKeys('jintian ');

  textProxy.setText('');

  expect(getCandidateTexts()).toEqual([]);
});

test.each([{ allowsLearning: false }, { kind: 'email' }, { kind: 'url' }])(
  'nothing is learned in a field with %j',
  async field => {
    const { typeKeys, session, storage } = await createSessionFixture({
      field,
    });
    session.selectScheme('pinyin');

    typeKeys('xihuan pingguo ');

    expect([
      storage.learning.listRecentWords('pinyin', 10),
      storage.learning.listRecentAssociations(10),
    ]).toEqual([[], []]);
  },
);

describe('statistics', () => {
  const getCount = storage =>
    storage.statistics.listDailyStats()[0]?.characterCount ?? 0;

  test('a commit counts its characters, not its keys', async () => {
    const { typeKeys, storage } = await createSessionFixture();

    typeKeys('nihao,');

    expect(storage.statistics.listDailyStats()).toEqual([
      { date: '2027-01-10', characterCount: 3, schemeCounts: { pinyin: 3 } },
    ]);
  });

  test('a corrected English word counts once', async () => {
    const { typeKeys, storage } = await createSessionFixture({
      schemeId: 'english',
    });

    typeKeys('teh ');

    expect(getCount(storage)).toBe(4);
  });

  test('text is not counted again when it leaves the Buffer', async () => {
    const { typeKeys, session, buffer, storage } = await createSessionFixture();
    session.openBuffer();
    typeKeys('nihao ');

    buffer.insertAllBlocks();
    session.closeBuffer();

    expect(getCount(storage)).toBe(2);
  });

  test('a secure field is not counted', async () => {
    const { typeKeys, storage } = await createSessionFixture({
      field: { isSecure: true },
    });

    typeKeys('hunter');

    expect(getCount(storage)).toBe(0);
  });
});
