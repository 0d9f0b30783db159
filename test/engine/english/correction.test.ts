import fc from 'fast-check';
import type { FieldTraits } from '../../../src/services/TextProxy';
import {
  createEnglishFixture,
  DELETE,
} from '../../support/createEnglishFixture';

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
    expect((await createEnglishFixture()).typeKeys(keys)).toBe(expected);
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
    'run 5 km in 30 mins vs 2 hr ',
    'the dev env has json ',
    'teh2 ',
    'teh@exmaple.com ',
    'teh.example ',
    'i.e. ',
    'fuck ',
  ])('"%s" stays as typed', async keys => {
    expect((await createEnglishFixture()).typeKeys(keys)).toBe(keys);
  });

  test.each<Partial<FieldTraits>>([
    { kind: 'email' },
    { kind: 'url' },
    { isSecure: true },
    { allowsCorrection: false },
  ])(
    'a field with %j gets no correction, suggestion or full stop',
    async traits => {
      const { typeKeys, listTexts } = await createEnglishFixture(traits);
      expect(typeKeys('teh  hel')).toBe('teh  hel');
      expect(listTexts()).toEqual([]);
    },
  );

  test('with correction off, a word stays and is still completed', async () => {
    const { typeKeys, listTexts } = await createEnglishFixture({}, false);
    expect(typeKeys('teh tomor')).toBe('teh tomor');
    expect(listTexts()).toContain('tomorrow');
  });

  test('the bar marks the correction that Space applies', async () => {
    const { typeKeys, input, target, field } = await createEnglishFixture();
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
      const { typeKeys, input, target, field } = await createEnglishFixture();
      input.typeCharacter(target, field, 'v', { x, y: 0 });
      texts.push(typeKeys('old '));
    }
    expect(texts).toEqual(['cold ', 'bold ']);
  });

  test('Delete reverts a correction, and the word then stays', async () => {
    const { typeKeys } = await createEnglishFixture();
    expect(typeKeys(`teh ${DELETE}`)).toBe('teh');
    expect(typeKeys(' teh ')).toBe('teh teh ');
  });

  test('Delete removes one character when the host has changed the text since the correction', async () => {
    const { typeKeys, textProxy } = await createEnglishFixture();
    typeKeys('teh ');
    textProxy.setText('other text');
    expect(typeKeys(DELETE)).toBe('other tex');
  });

  test('a word that was already in the field is not corrected', async () => {
    const { typeKeys, textProxy } = await createEnglishFixture();
    textProxy.setText('teh');
    expect(typeKeys(' ')).toBe('teh ');
  });

  test('Return corrects the last word', async () => {
    const { typeKeys, input, target, field, textProxy } =
      await createEnglishFixture();
    typeKeys('see yuo');
    input.finishWord(target, field);
    expect(textProxy.getText()).toBe('see you');
  });

  test('a target that refuses the longer correction keeps the typed word', async () => {
    const { typeKeys, target, textProxy } = await createEnglishFixture();
    target.insertText = text => {
      if (textProxy.getText().length + text.length <= 4) {
        textProxy.insertText(text);
      }
    };
    expect(typeKeys('dont ')).toBe('dont');
  });

  test('the text before the current word never changes', async () => {
    const { typeKeys, textProxy, input } = await createEnglishFixture();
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
