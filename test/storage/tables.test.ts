import {
  BUILTIN_SCHEMES,
  DEFAULT_SCHEME_OPTIONS,
} from '../../src/storage/builtinSchemes';
import type { Scheme } from '../../src/storage/models';
import {
  createStorageFixture,
  startKeyboard,
} from '../support/createStorageFixture';

function createImportedScheme(id: string, importedAt = 1): Scheme {
  return {
    ...DEFAULT_SCHEME_OPTIONS,
    id,
    name: `Scheme ${id}`,
    kind: 'imported',
    source: 'imported',
    importDetails: {
      importedAt,
      engineKind: 'table',
      dictionaryId: 'shapes',
      entryCount: 3,
      extraKeys: ';',
    },
  };
}

describe('schemes', () => {
  test('a fresh install has the built-in schemes', async () => {
    const { app } = await createStorageFixture();

    expect(app.schemes.listSchemes()).toEqual(BUILTIN_SCHEMES);
  });

  test('a keyboard without Full Access sees a changed option', async () => {
    const { app, device } = await createStorageFixture();

    app.schemes.updateScheme('pinyin', { fuzzyPairs: ['z-zh'] });

    expect(startKeyboard(device, false).schemes.listSchemes()[0]).toEqual({
      ...BUILTIN_SCHEMES[0],
      fuzzyPairs: ['z-zh'],
    });
  });

  test('imported schemes follow the built-in ones by import time', async () => {
    const { app } = await createStorageFixture();
    const late = createImportedScheme('late', 20);
    const early = createImportedScheme('early', 3);

    app.schemes.addSchemes([late, early]);

    expect(app.schemes.listSchemes().slice(7)).toEqual([early, late]);
  });

  test('the last active scheme cannot be deactivated', async () => {
    const { app } = await createStorageFixture();
    ['pinyin', 't9', 'wubi86'].forEach(id =>
      app.schemes.updateScheme(id, { active: false }),
    );

    expect(() =>
      app.schemes.updateScheme('english', { active: false }),
    ).toThrow('last active scheme');
    expect(
      app.schemes.listSchemes().filter(scheme => scheme.active),
    ).toHaveLength(1);
  });

  test('deleting the last active scheme activates Full Pinyin', async () => {
    const { app } = await createStorageFixture();
    app.schemes.addSchemes([createImportedScheme('only')]);
    BUILTIN_SCHEMES.forEach(({ id }) =>
      app.schemes.updateScheme(id, { active: false }),
    );

    app.schemes.deleteScheme('only');

    expect(app.schemes.listSchemes().filter(scheme => scheme.active)).toEqual([
      BUILTIN_SCHEMES[0],
    ]);
  });

  test('the learned words of a dictionary go with its last scheme', async () => {
    const { app } = await createStorageFixture();
    app.schemes.addSchemes(
      ['first', 'second'].map(id => createImportedScheme(id)),
    );
    app.learnedWords.addWord({ codeSpace: 'shapes', code: 'ab', text: '明' });

    app.schemes.deleteScheme('first');
    expect(app.learnedWords.countWords()).toBe(1);

    app.schemes.deleteScheme('second');
    expect(app.learnedWords.countWords()).toBe(0);
  });
});

describe('presets', () => {
  test('an edited starter keeps its position and a deleted one stays deleted', async () => {
    const { app, device } = await createStorageFixture();

    app.ai.savePreset({ id: 'mine', name: 'Mine', instruction: 'Do it.' });
    app.ai.savePreset({ id: 'rewrite', name: 'Redo', instruction: 'Again.' });
    app.ai.deletePreset('polish');

    expect(
      startKeyboard(device)
        .ai.listPresets()
        .map(({ id, name }) => name ?? id),
    ).toEqual(['Redo', 'shorten', 'formal', 'friendly', 'fixGrammar', 'Mine']);
  });
});

test('saving a provider replaces the previous one', async () => {
  const { app } = await createStorageFixture();
  const provider = {
    id: 'first',
    name: 'Mine',
    baseUrl: 'https://a.example/v1',
    model: 'small',
    keyRef: 'alias',
    consentedHost: 'a.example',
    consentedAt: 1799546066000,
  };
  app.ai.saveProvider(provider);

  app.ai.saveProvider({ ...provider, id: 'second' });

  expect(app.ai.getProvider()).toEqual({ ...provider, id: 'second' });
});

test('an empty key list resets a layout', async () => {
  const { app } = await createStorageFixture();
  const key = { row: 0, col: 1, label: '"', output: "'", swipeOutput: '\\' };
  app.layouts.saveCustomKeys('standard', [key]);
  expect(app.layouts.getCustomKeys('standard')).toEqual([key]);

  app.layouts.saveCustomKeys('standard', []);

  expect(app.layouts.getCustomKeys('standard')).toEqual([]);
});

test('a second mapping of the same chord is refused', async () => {
  const { app } = await createStorageFixture();
  const mapping = { id: 'a', keys: ['f', 'j'], output: '好', schemeId: 'code' };
  app.chordMappings.saveMapping(mapping);

  expect(() =>
    app.chordMappings.saveMapping({ ...mapping, id: 'b', keys: ['j', 'f'] }),
  ).toThrow('UNIQUE');
  expect(app.chordMappings.listMappings('code')).toEqual([mapping]);
});

test('a phrase that looks like SQL stays text', async () => {
  const { app } = await createStorageFixture();
  const phrase = { id: 'a', code: 'x', text: "'); DROP TABLE userPhrases; --" };

  app.userPhrases.savePhrase(phrase);

  expect(app.userPhrases.listPhrases()).toEqual([phrase]);
});

test('a translation model keeps its latest state', async () => {
  const { app } = await createStorageFixture();

  app.translationModels.saveModel({ language: 'ja', state: 'downloading' });
  app.translationModels.saveModel({ language: 'ja', state: 'ready' });

  expect(app.translationModels.listModels()).toEqual([
    { language: 'ja', state: 'ready' },
  ]);
});
