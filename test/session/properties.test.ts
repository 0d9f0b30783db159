import fc from 'fast-check';
import { createSessionFixture } from '../support/createSessionFixture';

const SEED = 20270110;
const TIMEOUT_MS = 120_000;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const ALPHABETS = {
  pinyin: LETTERS,
  t9: '23456789',
  doublePinyin: LETTERS,
  wubi86: LETTERS,
  wubiPinyin: LETTERS,
  chord: LETTERS,
};

const createKeys = (alphabet: string, maxLength: number) =>
  fc.array(fc.constantFrom(...alphabet), {
    minLength: 1,
    maxLength,
    size: 'max',
  });

describe.each(Object.entries(ALPHABETS))('%s', (schemeId, alphabet) => {
  test(
    'no sequence of actions throws or triggers the action of the field',
    async () => {
      const { session, textProxy } = await createSessionFixture({
        schemeId,
        field: { returnKey: 'send' },
      });
      const index = fc.nat(9);
      const action = fc.oneof(
        {
          weight: 12,
          arbitrary: fc
            .constantFrom(...alphabet, "'", '1')
            .map(key => () => session.typeCharacter(key)),
        },
        fc
          .constantFrom(' ', ',', 'A', '😀')
          .map(key => () => session.typeCharacter(key)),
        fc.constant(() => session.deleteBackward()),
        index.map(value => () => session.selectCandidate(value)),
        index.map(value => () => session.forgetCandidate(value)),
        index.map(value => () => session.setCompositionCaret(value)),
        index.map(
          value => () =>
            session.lockSpelling(
              session.composition.getState().spellingChoices[value],
            ),
        ),
      );

      fc.assert(
        fc.property(
          fc.array(action, { maxLength: 120, size: 'max' }),
          actions => {
            textProxy.focusField({ returnKey: 'send' });
            actions.forEach(runAction => runAction());
            expect(textProxy.actionCount).toBe(0);
          },
        ),
        { seed: SEED, numRuns: 60 },
      );
    },
    TIMEOUT_MS,
  );

  test(
    'every key is in the composition or causes a commit',
    async () => {
      const { session, textProxy } = await createSessionFixture({ schemeId });
      const getKeyCount = () => session.composition.getState().keyLabels.length;

      fc.assert(
        fc.property(createKeys(alphabet, 80), keys => {
          textProxy.focusField();
          for (const key of keys) {
            const [previousKeyCount, previousText] = [
              getKeyCount(),
              textProxy.getText(),
            ];
            session.typeCharacter(key);
            expect(
              getKeyCount() === previousKeyCount + 1 ||
                textProxy.getText().length > previousText.length,
            ).toBe(true);
          }
        }),
        { seed: SEED, numRuns: 40 },
      );
    },
    TIMEOUT_MS,
  );

  test.each(['simplified', 'traditional'])(
    'selections commit exactly the %s text that was shown',
    async script => {
      const { session, textProxy, typeKeys } = await createSessionFixture({
        schemeId,
        settings: { script },
      });

      fc.assert(
        fc.property(
          createKeys(alphabet, 12),
          fc.nat(7),
          (keys, preferredIndex) => {
            textProxy.focusField();
            typeKeys(keys.join(''));
            let shownText = textProxy.getText();
            while (session.mode.getState().isComposing) {
              const { candidates, keyLabels } = session.composition.getState();
              const candidateIndex = Math.min(
                preferredIndex,
                candidates.length - 1,
              );
              shownText +=
                candidates[candidateIndex]?.text ??
                keyLabels.join('').replaceAll(' ', '');
              session.highlightCandidate(candidateIndex);
              session.typeSpace();
            }
            expect(textProxy.getText()).toBe(shownText);
          },
        ),
        { seed: SEED, numRuns: 60 },
      );
    },
    TIMEOUT_MS,
  );
});
