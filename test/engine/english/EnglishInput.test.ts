import fc from 'fast-check';
import { readBundledFile } from '../../../scripts/support/bundledFiles';
import { EnglishInput } from '../../../src/engine/english/EnglishInput';
import { LexiconCatalog } from '../../../src/lexicon/LexiconCatalog';
import type { FieldTraits } from '../../../src/services/TextProxy';
import { createFieldTarget } from '../../../src/session/fieldTarget';
import { MemoryTextProxy } from '../../../src/session/MemoryTextProxy';
import { createStorageFixture } from '../../support/createStorageFixture';

const DELETE = '\b';
const lexicons = new LexiconCatalog({
  mapBundledFile: readBundledFile,
  mapFile: readBundledFile,
});

async function createFixture(
  traits: Partial<FieldTraits> = {},
  correctsTypos = true,
) {
  const { learning } = (await createStorageFixture()).app;
  const userPhrases = [{ id: 'phrase', code: 'omw', text: 'On my way!' }];
  const input = new EnglishInput({
    lexicons,
    learning,
    userPhrases,
    emojiVersion: 15,
    correctsTypos,
  });
  const textProxy = new MemoryTextProxy(traits);
  const target = createFieldTarget(textProxy);
  const field = textProxy.getTraits();
  const listTexts = () =>
    input.getSuggestions(target, field).candidates.map(({ text }) => text);
  return {
    input,
    textProxy,
    target,
    field,
    learning,
    listTexts,
    typeKeys(keys: string) {
      for (const key of keys) {
        if (key === DELETE) {
          input.deleteBackward(target, field);
        } else {
          input.typeCharacter(target, field, key);
        }
      }
      return textProxy.getText();
    },
    selectText: (text: string) =>
      input.selectSuggestion(target, field, listTexts().indexOf(text)),
    listLearnedTexts: () =>
      learning.listRecentWords('english', 100).map(({ text }) => text),
  };
}

describe('correction', () => {
  test.each([
    ['teh ', 'the '],
    ['Teh,', 'The,'],
    ['hwllo wprld!', 'hello world!'],
    ['recieve tommorow ', 'receive tomorrow '],
    ['i dont think im late ', "I don't think I'm late "],
    ['cant wont youre ', "can't won't you're "],
    ['monday in london ', 'Monday in London '],
    ['iphone ', 'iPhone '],
    ['thankyou ', 'thank you '],
    ['it wil stil work ', 'it will still work '],
    ['Www.abc.com ', 'www.abc.com '],
    ['Https://abc.com ', 'https://abc.com '],
  ])('"%s" becomes "%s"', async (keys, expected) => {
    expect((await createFixture()).typeKeys(keys)).toBe(expected);
  });

  test.each([
    'its well were ill ',
    'pay the bill in may ',
    'color colour ok lol ',
    "the dog's bowl ",
    'TEH ',
    'see you tomor ',
    'ask Meilin and Jun ',
    'Zhang too. Liu too. Xiaoming too. ',
    'my friend zhang ',
    'hel ',
    'teh2 ',
    'teh@exmaple.com ',
    'teh.example ',
    'i.e. ',
    'fuck ',
  ])('"%s" stays as typed', async keys => {
    expect((await createFixture()).typeKeys(keys)).toBe(keys);
  });

  test.each<Partial<FieldTraits>>([
    { kind: 'email' },
    { kind: 'url' },
    { isSecure: true },
    { allowsCorrection: false },
  ])(
    'a field with %j gets no correction, suggestion or full stop',
    async traits => {
      const { typeKeys, listTexts } = await createFixture(traits);
      expect(typeKeys('teh  hel')).toBe('teh  hel');
      expect(listTexts()).toEqual([]);
    },
  );

  test('with correction off, a word stays and is still completed', async () => {
    const { typeKeys, listTexts } = await createFixture({}, false);
    expect(typeKeys('teh tomor')).toBe('teh tomor');
    expect(listTexts()).toContain('tomorrow');
  });

  test('the bar marks the correction that Space applies', async () => {
    const { typeKeys, input, target, field } = await createFixture();
    typeKeys('teh');
    const { candidates, correctionIndex } = input.getSuggestions(target, field);
    expect([candidates[0].text, candidates[correctionIndex].text]).toEqual([
      'teh',
      'the',
    ]);
  });

  test('the position of a touch decides between neighbouring keys', async () => {
    const texts = [];
    for (const x of [-0.45, 0.45]) {
      const { typeKeys, input, target, field } = await createFixture();
      input.typeCharacter(target, field, 'v', { x, y: 0 });
      texts.push(typeKeys('old '));
    }
    expect(texts).toEqual(['cold ', 'bold ']);
  });

  test('Delete reverts a correction, and the word then stays', async () => {
    const { typeKeys } = await createFixture();
    expect(typeKeys(`teh ${DELETE}`)).toBe('teh');
    expect(typeKeys(' teh ')).toBe('teh teh ');
  });

  test('Delete removes one character when the host has changed the text since the correction', async () => {
    const { typeKeys, textProxy } = await createFixture();
    typeKeys('teh ');
    textProxy.setText('other text');
    expect(typeKeys(DELETE)).toBe('other tex');
  });

  test('a word that was already in the field is not corrected', async () => {
    const { typeKeys, textProxy } = await createFixture();
    textProxy.setText('teh');
    expect(typeKeys(' ')).toBe('teh ');
  });

  test('Return corrects the last word', async () => {
    const { typeKeys, input, target, field, textProxy } = await createFixture();
    typeKeys('see yuo');
    input.finishWord(target, field);
    expect(textProxy.getText()).toBe('see you');
  });

  test('a target that refuses the longer correction keeps the typed word', async () => {
    const { typeKeys, target, textProxy } = await createFixture();
    target.insertText = text => {
      if (textProxy.getText().length + text.length <= 4) {
        textProxy.insertText(text);
      }
    };
    expect(typeKeys('dont ')).toBe('dont');
  });

  test('the text before the current word never changes', async () => {
    const { typeKeys, textProxy, input } = await createFixture();
    fc.assert(
      fc.property(
        fc.stringOf(fc.constantFrom(..."tehiao'.,@1 "), { maxLength: 24 }),
        keys => {
          textProxy.setText('teh 你好\n');
          input.reset();
          expect(typeKeys(keys)).toMatch(/^teh 你好\n/);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('suggestions', () => {
  test('a completion replaces the word and adds a space', async () => {
    const { typeKeys, selectText, textProxy } = await createFixture();
    typeKeys('Tomor');
    selectText('Tomorrow');
    expect(textProxy.getText()).toBe('Tomorrow ');
  });

  test('punctuation moves before the added space', async () => {
    const { typeKeys, selectText } = await createFixture();
    typeKeys('tomor');
    selectText('tomorrow');
    expect(typeKeys(', ok')).toBe('tomorrow, ok');
  });

  test('the next word is predicted', async () => {
    const { typeKeys, listTexts } = await createFixture();
    typeKeys('Thank ');
    expect(listTexts()[0]).toBe('you');
  });

  test.each([
    ['pizza', '🍕'],
    ['omw', 'On my way!'],
  ])('%s offers %s', async (keys, expected) => {
    const { typeKeys, listTexts } = await createFixture();
    typeKeys(keys);
    expect(listTexts()).toContain(expected);
  });

  test.each(['fuc', 'fuck', 'shi', 'bitc', 'asshol'])(
    '%s offers nothing offensive',
    async keys => {
      const { typeKeys, listTexts } = await createFixture();
      typeKeys(keys);
      expect(listTexts().join(' ')).not.toMatch(/fuck|shit|bitch|asshole/);
    },
  );

  test('there are none inside a word', async () => {
    const { listTexts, textProxy } = await createFixture();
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
    expect((await createFixture()).typeKeys(keys)).toBe(expected);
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
    const { input, textProxy, target, field } = await createFixture(traits);
    textProxy.setText(text);
    expect(input.shouldCapitalize(target, field)).toBe(expected);
  });
});

describe('learning', () => {
  test('a new word is completed after its second use, until it is forgotten', async () => {
    const { typeKeys, listTexts, input } = await createFixture();
    typeKeys('kubectl kubectl kube');
    input.forgetSuggestion(listTexts().indexOf('kubectl'));
    expect(listTexts()).not.toContain('kubectl');
    typeKeys('ctl kubectl kube');
    expect(listTexts()).toContain('kubectl');
  });

  test('the latest selection leads the completions', async () => {
    const { typeKeys, selectText, listTexts } = await createFixture();
    typeKeys('hel');
    selectText('help');
    typeKeys('. hel');
    selectText('hello');
    typeKeys('. hel');
    expect(listTexts().slice(0, 3)).toEqual(['hel', 'hello', 'help']);
  });

  test('a word pair leads the predictions', async () => {
    const { typeKeys, listTexts } = await createFixture();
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
      await createFixture(traits);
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
    const { typeKeys, listLearnedTexts } = await createFixture();
    typeKeys(keys);
    expect(listLearnedTexts()).toEqual([]);
  });

  test('pasted text is not learned', async () => {
    const { typeKeys, textProxy, listLearnedTexts } = await createFixture();
    textProxy.setText('secret');
    typeKeys('s ');
    expect(listLearnedTexts()).toEqual([]);
  });
});
