import { readBundledFile } from '../../scripts/support/bundledFiles';
import { EnglishInput } from '../../src/engine/english/EnglishInput';
import { LexiconCatalog } from '../../src/lexicon/LexiconCatalog';
import type { FieldTraits } from '../../src/services/TextProxy';
import { createFieldTarget } from '../../src/session/fieldTarget';
import { MemoryTextProxy } from '../../src/session/MemoryTextProxy';
import { createStorageFixture } from './createStorageFixture';

export const DELETE = '\b';
const lexicons = new LexiconCatalog({
  mapBundledFile: readBundledFile,
  mapFile: readBundledFile,
});

/** An `EnglishInput` on the bundled dictionaries, typing into a field in memory. */
export async function createEnglishFixture(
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
