import { createSessionFixture } from '../support/createSessionFixture';

test('Space commits the first candidate', async () => {
  const { typeKeys, textProxy } = await createSessionFixture();

  typeKeys('jintianwanshangchishenme ');

  expect(textProxy.getText()).toBe('今天晚上吃什么');
});

test('a partial selection stays in the composition', async () => {
  const { typeKeys, textProxy, getCompositionText } =
    await createSessionFixture();

  typeKeys('nanqiang{Select:南}');

  expect([textProxy.getText(), getCompositionText()]).toEqual(['', '南qiang']);
});

test('the last selection commits every part', async () => {
  const { typeKeys, textProxy } = await createSessionFixture();

  typeKeys('nanqiang{Select:南}{Select:墙}');

  expect(textProxy.getText()).toBe('南墙');
});

test('a selection consumes the separator after it', async () => {
  const { typeKeys, getCompositionText } = await createSessionFixture();

  typeKeys("xi'an{Select:西}");

  expect(getCompositionText()).toBe('西an');
});

test('Backspace undoes a partial selection', async () => {
  const { typeKeys, getCompositionText } = await createSessionFixture();

  typeKeys('nanqiang{Select:南}{Backspace}');

  expect(getCompositionText()).toBe('nan qiang');
});

test('Backspace deletes a key typed after a partial selection', async () => {
  const { typeKeys, getCompositionText } = await createSessionFixture();

  typeKeys('nanqiang{Select:南}w{Backspace}');

  expect(getCompositionText()).toBe('南qiang');
});

test('the composition caret fixes an earlier letter', async () => {
  const { typeKeys, session, getCompositionText } =
    await createSessionFixture();
  typeKeys('lihao');

  session.setCompositionCaret(1);
  typeKeys('{Backspace}n');

  expect(getCompositionText()).toBe('ni hao');
});

test('Return inserts the raw letters without the action of the field', async () => {
  const { typeKeys, textProxy } = await createSessionFixture({
    field: { returnKey: 'send' },
  });

  typeKeys('emacs{Return}');

  expect([textProxy.getText(), textProxy.actionCount]).toEqual(['emacs', 0]);
});

test('Return that was pressed during a composition never sends', async () => {
  const { typeKeys, session, textProxy } = await createSessionFixture({
    field: { returnKey: 'send' },
  });
  typeKeys('nihao');
  const behaviorAtTouchDown = session.mode.getState().returnBehavior;

  typeKeys(' ');
  session.pressReturn(behaviorAtTouchDown);

  expect(textProxy.actionCount).toBe(0);
});

test('Return performs the action of the field when nothing is composed', async () => {
  const { typeKeys, textProxy } = await createSessionFixture({
    field: { returnKey: 'send' },
  });

  typeKeys('nihao {Return}');

  expect(textProxy.actionCount).toBe(1);
});

test('a held Delete stops when the composition is empty', async () => {
  const { typeKeys, session, textProxy, getCompositionText } =
    await createSessionFixture();
  textProxy.setText('你好');
  typeKeys('shijie{Backspace}');

  for (let repeatCount = 0; repeatCount < 10; repeatCount += 1) {
    session.deleteBackward({ isRepeat: true });
  }

  expect([textProxy.getText(), getCompositionText()]).toEqual(['你好', '']);
});

test('input past 64 keys commits the start of the sentence and loses nothing', async () => {
  const { typeKeys, textProxy } = await createSessionFixture();

  typeKeys(`${'jintianwanshangchishenme'.repeat(4)} `);

  expect(textProxy.getText()).toBe('今天晚上吃什么'.repeat(4));
});

test('Space commits the highlighted candidate', async () => {
  const { typeKeys, session, textProxy, getCandidateTexts } =
    await createSessionFixture();
  typeKeys('shi');
  const thirdText = getCandidateTexts()[2];

  session.highlightCandidate(2);
  typeKeys(' ');

  expect(textProxy.getText()).toBe(thirdText);
});

test('the 中/英 key inserts the letters of a composition', async () => {
  const { typeKeys, session, textProxy } = await createSessionFixture();
  typeKeys('hello');

  session.toggleEnglish();

  expect(textProxy.getText()).toBe('hello');
});

test('Backspace unlocks a nine-key spelling before it deletes a key', async () => {
  const { typeKeys, session, getCompositionText } = await createSessionFixture({
    schemeId: 't9',
  });
  typeKeys('64426');
  session.lockSpelling('mi');

  typeKeys('{Backspace}');

  expect(getCompositionText()).toBe('ni hao');
});

test('the nine-key 1 separates syllables', async () => {
  const { typeKeys, getCandidateTexts } = await createSessionFixture({
    schemeId: 't9',
  });

  typeKeys('94126');

  expect(getCandidateTexts()).toContain('西安');
});

test('the chord xian never gives 西安', async () => {
  const { session, getCandidateTexts } = await createSessionFixture({
    schemeId: 'chord',
  });

  session.typeChord('xm');

  expect(getCandidateTexts(Infinity)).not.toContain('西安');
});

test('the chords xi and an give 西安', async () => {
  const { session, getCandidateTexts } = await createSessionFixture({
    schemeId: 'chord',
  });

  session.typeChord('xi');
  session.typeChord('an');

  expect(getCandidateTexts()[0]).toBe('西安');
});

test('a chord after a single letter starts its own syllable', async () => {
  const { session, getCandidateTexts } = await createSessionFixture({
    schemeId: 'chord',
  });

  session.typeCharacter('n');
  session.typeChord('hk');

  expect(getCandidateTexts()).toContain('你好');
});
