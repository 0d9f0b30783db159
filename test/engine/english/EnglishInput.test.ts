import type { FieldTraits } from '../../../src/services/TextProxy';
import { createEnglishFixture } from '../../support/createEnglishFixture';

describe('suggestions', () => {
  test('a completion replaces the word and adds a space', async () => {
    const { typeKeys, selectText, textProxy } = await createEnglishFixture();
    typeKeys('Tomor');
    selectText('Tomorrow');
    expect(textProxy.getText()).toBe('Tomorrow ');
  });

  test('punctuation moves before the added space', async () => {
    const { typeKeys, selectText } = await createEnglishFixture();
    typeKeys('tomor');
    selectText('tomorrow');
    expect(typeKeys(', ok')).toBe('tomorrow, ok');
  });

  test('the next word is predicted', async () => {
    const { typeKeys, listTexts } = await createEnglishFixture();
    typeKeys('Thank ');
    expect(listTexts()[0]).toBe('you');
  });

  test.each([
    ['pizza', '🍕'],
    ['omw', 'On my way!'],
  ])('%s offers %s', async (keys, expected) => {
    const { typeKeys, listTexts } = await createEnglishFixture();
    typeKeys(keys);
    expect(listTexts()).toContain(expected);
  });

  test.each(['fuc', 'fuck', 'shi', 'bitc', 'asshol'])(
    '%s offers nothing offensive',
    async keys => {
      const { typeKeys, listTexts } = await createEnglishFixture();
      typeKeys(keys);
      expect(listTexts().join(' ')).not.toMatch(/fuck|shit|bitch|asshole/);
    },
  );

  test('there are none inside a word', async () => {
    const { listTexts, textProxy } = await createEnglishFixture();
    textProxy.setText('hello', 3);
    expect(listTexts()).toEqual([]);
  });
});

describe('punctuation and capitals', () => {
  test.each([
    ['hello  ', 'hello. '],
    ['teh  ', 'the. '],
    ['hello   ', 'hello.  '],
    ['hello,  ', 'hello,  '],
    ['  ', '  '],
  ])('the spaces of "%s" give "%s"', async (keys, expected) => {
    expect((await createEnglishFixture()).typeKeys(keys)).toBe(expected);
  });

  test.each<[Partial<FieldTraits>, string, boolean]>([
    [{ capitalization: 'sentences' }, '', true],
    [{ capitalization: 'sentences' }, 'Hi. ', true],
    [{ capitalization: 'sentences' }, 'Hi\n', true],
    [{ capitalization: 'sentences' }, 'He said "go!" ', true],
    [{ capitalization: 'sentences' }, 'Hi ', false],
    [{ capitalization: 'sentences' }, 'example.', false],
    [{ capitalization: 'sentences' }, 'fruit, e.g. ', false],
    [{ capitalization: 'sentences' }, 'in the U.S. ', false],
    [{ capitalization: 'words' }, 'Li ', true],
    [{ capitalization: 'characters' }, 'AB', true],
    [{ capitalization: 'none' }, '', false],
    [{ capitalization: 'sentences', kind: 'email' }, '', false],
  ])('with %j, a capital after %j is %s', async (traits, text, expected) => {
    const { input, textProxy, target, field } =
      await createEnglishFixture(traits);
    textProxy.setText(text);
    expect(input.shouldCapitalize(target, field)).toBe(expected);
  });
});

describe('learning', () => {
  test('a new word is completed after its second use, until it is forgotten', async () => {
    const { typeKeys, listTexts, input } = await createEnglishFixture();
    typeKeys('kubectl kubectl kube');
    input.forgetSuggestion(listTexts().indexOf('kubectl'));
    expect(listTexts()).not.toContain('kubectl');
    typeKeys('ctl kubectl kube');
    expect(listTexts()).toContain('kubectl');
  });

  test('the latest selection leads the completions', async () => {
    const { typeKeys, selectText, listTexts } = await createEnglishFixture();
    typeKeys('hel');
    selectText('help');
    typeKeys('. hel');
    selectText('hello');
    typeKeys('. hel');
    expect(listTexts().slice(0, 3)).toEqual(['hel', 'hello', 'help']);
  });

  test('a word pair leads the predictions', async () => {
    const { typeKeys, listTexts } = await createEnglishFixture();
    typeKeys('good soup good ');
    expect(listTexts()[0]).toBe('soup');
  });

  test.each<Partial<FieldTraits>>([
    { isSecure: true },
    { allowsLearning: false },
    { kind: 'email' },
    { kind: 'url' },
  ])('nothing is learned from a field with %j', async traits => {
    const { typeKeys, listLearnedTexts, learning } =
      await createEnglishFixture(traits);
    typeKeys('good soup ');
    expect([
      ...listLearnedTexts(),
      ...learning.listRecentAssociations(9),
    ]).toEqual([]);
  });

  test.each([
    'hunter2 ',
    'john.smith@example.com ',
    'www.example.com/path ',
    '12345 ',
  ])('nothing is learned from "%s"', async keys => {
    const { typeKeys, listLearnedTexts } = await createEnglishFixture();
    typeKeys(keys);
    expect(listLearnedTexts()).toEqual([]);
  });

  test('pasted text is not learned', async () => {
    const { typeKeys, textProxy, listLearnedTexts } =
      await createEnglishFixture();
    textProxy.setText('secret');
    typeKeys('s ');
    expect(listLearnedTexts()).toEqual([]);
  });
});
