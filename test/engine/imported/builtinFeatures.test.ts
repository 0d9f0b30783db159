import { listCandidates } from '../../../scripts/support/typeKeySequence';
import { createImportFixture } from '../../support/createImportFixture';
import {
  writePhoneticSchema,
  writeSchema,
  writeTable,
} from '../../support/rimeArchives';

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

function importWubi(lookupSettings: string) {
  return phone.importArchive({
    'demo.schema.yaml': writeSchema({
      translators: ['reverse_lookup_translator', 'table_translator'],
      speller: { alphabet: 'abcdefghijklmnopqrstuvwxyz', max_code_length: 4 },
      more: `reverse_lookup: ${lookupSettings}`,
    }),
    'demo.dict.yaml': writeTable(['你\twqiy', '好\tvbg', '§\tzzbd']),
  });
}

function importNineKey(rows: string[], algebra: string[] = []) {
  return phone.importArchive({
    'demo.schema.yaml': writePhoneticSchema({
      speller: {
        alphabet: '23456789',
        algebra: [
          ...algebra,
          'xlit/abcdefghijklmnopqrstuvwxyz/22233344455566677778889999/',
        ],
      },
    }),
    // The second row uses the remaining digits, which a nine-key scheme needs.
    'demo.dict.yaml': writeTable([...rows, '啊\ta e g j p t w']),
  });
}

function getSpellingChoices() {
  return phone.session.composition.getState().spellingChoices;
}

describe('a table scheme with a Pinyin lookup on z', () => {
  const LOOKUP = '{dictionary: pinyin_simp, prefix: z}';

  test('types Pinyin of any length after z, and then codes again', async () => {
    await importWubi(LOOKUP);

    phone.typeKeys('znihao vbg ');

    expect(phone.textProxy.getText()).toBe('你好好');
  });

  test('shows each candidate’s code in the imported table', async () => {
    await importWubi(LOOKUP);

    phone.typeKeys('zni');

    expect(listCandidates(phone.session, 1)).toMatchObject([
      { text: '你', comment: 'wqiy' },
    ]);
  });

  test('does not report the lookup as skipped', async () => {
    expect((await importWubi(LOOKUP)).omissions).toEqual([]);
  });

  test('keeps the table’s own codes that start with z', async () => {
    await importWubi(LOOKUP);

    phone.typeKeys('zzbd ');

    expect(phone.textProxy.getText()).toBe('§');
  });
});

test.each([
  '{dictionary: stroke, prefix: z}',
  '{dictionary: luna_pinyin, prefix: "`"}',
])('the lookup %s is reported as skipped', async lookupSettings => {
  expect((await importWubi(lookupSettings)).omissions).toEqual([
    { kind: 'component', name: 'reverse_lookup_translator' },
  ]);
});

test('a table scheme offers the user’s phrases', async () => {
  phone.appStorage.userPhrases.savePhrase({
    id: 'address',
    code: 'dz',
    text: '幸福路',
  });
  await importWubi('{}');

  phone.typeKeys('dz ');

  expect(phone.textProxy.getText()).toBe('幸福路');
});

describe('a nine-key scheme', () => {
  test('offers syllables, and locking one selects its characters', async () => {
    await importNineKey(['你\tni', '米\tmi']);

    phone.typeKeys('64');
    expect(getSpellingChoices()).toEqual(['ni', 'mi']);
    phone.session.lockSpelling('mi');

    expect(phone.getCandidateTexts(1)).toEqual(['米']);
  });

  test('offers tone-marked syllables as plain letters', async () => {
    await importNineKey(['你\tnǐ', '米\tmǐ'], ['xlit/ǐ/i/']);

    phone.typeKeys('64');
    phone.session.lockSpelling('mi');

    expect(phone.getCandidateTexts(1)).toEqual(['米']);
  });

  test('offers no syllable whose letters differ from the digits', async () => {
    await importNineKey(['你\tni', '里\tli'], ['derive/^l/n/']);

    phone.typeKeys('64');

    expect(getSpellingChoices()).toEqual(['ni']);
  });
});
