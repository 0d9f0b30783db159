import { createImportFixture } from '../../support/createImportFixture';
import {
  SHARED_DICTIONARY_FILES,
  writePhoneticSchema,
  writeSchema,
  writeTable,
} from '../../support/rimeArchives';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

function importScheme(schema: string, rows: string[], files = {}) {
  return phone.importArchive({
    'demo.schema.yaml': schema,
    'demo.dict.yaml': writeTable(rows),
    ...files,
  });
}

function typeText(keys: string): string {
  phone.typeKeys(keys);
  return phone.textProxy.getText();
}

describe('a phonetic scheme', () => {
  test('is ranked by the language model, not by its own weights', async () => {
    await importScheme(writePhoneticSchema(), [
      '我\two',
      '再\tzai\t99',
      '在\tzai\t1',
      '家\tjia',
      '加\tjia\t99',
    ]);

    expect(typeText('wozaijia ')).toBe('我在家');
  });

  test('types a word that the language model lacks', async () => {
    await importScheme(writePhoneticSchema(), [
      '推\ttui',
      '桥\tqiao',
      '退乔\ttui qiao\t5',
    ]);

    expect(typeText('tuiqiao ')).toBe('退乔');
  });

  test('of another language keeps its own frequencies', async () => {
    await importScheme(
      writePhoneticSchema({ speller: { algebra: ['derive/\\d//'] } }),
      ['是\thai6\t1', '係\thai6\t900', '唔\tm4\t900', '食\tsik6\t100'],
    );
    phone.appStorage.settings.updateSettings({ script: 'traditional' });
    phone.reopenKeyboard();

    expect(typeText('hai ')).toBe('係');
  });

  test('in Traditional characters follows the script setting', async () => {
    await importScheme(writePhoneticSchema(), ['學\txue', '習\txi', '學習']);

    expect(typeText('xuexi ')).toBe('学习');
  });

  test('types tone-marked codes through xlit', async () => {
    await importScheme(
      writePhoneticSchema({ speller: { algebra: ['xlit/ǐǎ/ia/'] } }),
      ['你好\tnǐ hǎo'],
    );

    expect(typeText('nihao ')).toBe('你好');
  });

  test('composes a key outside a-z and puts it on the layout', async () => {
    const { schemes } = await phone.importArchive(SHARED_DICTIONARY_FILES, [
      'short',
    ]);

    expect(schemes[0].importDetails?.extraKeys).toBe(';');
    expect(typeText('m; ')).toBe('明');
  });

  test('without a dictionary uses the built-in one, and shows the preedit format', async () => {
    await phone.importArchive({
      'demo.schema.yaml': writePhoneticSchema({
        dictionary: 'luna_pinyin',
        speller: { algebra: ['xform/^sh/u/', 'xform/ie$/x/'] },
        translator: { preedit_format: ['xform/^u/sh/', 'xform/(.)x/$1ie/'] },
      }),
    });

    phone.typeKeys('uijx');

    expect(phone.getCompositionText()).toBe('shi jie');
    expect(phone.getCandidateTexts(1)).toEqual(['世界']);
  });

  test('that spells letters as keypad digits gets the nine-key layout, and Return inserts letters', async () => {
    const { schemes } = await importScheme(
      writePhoneticSchema({
        dictionary: 'luna_pinyin',
        speller: {
          alphabet: '23456789',
          algebra: [`xlit/${LETTERS}/22233344455566677778889999/`],
        },
      }),
      [],
    );

    expect(schemes[0].layoutId).toBe('t9');
    expect(typeText('94664486 64426{Return}')).toBe('中国nihao');
  });

  test('offers custom phrases before or after the first word, by their quality', async () => {
    const phraseSettings = (name: string, quality: number) =>
      `${name}: {dictionary: "", user_dict: ${name}, db_class: stabledb, initial_quality: ${quality}}`;
    await importScheme(
      writePhoneticSchema({
        translators: [
          'script_translator',
          'table_translator@top',
          'table_translator@low',
        ],
        more: `${phraseSettings('top', 99)}\n${phraseSettings('low', -1)}`,
      }),
      ['你\tni', '泥\tni'],
      {
        'top.txt': '#@/db_name\ttop\n乙\tni\t1\n甲\tni\t2',
        'low.txt': '丙\tni',
      },
    );

    phone.typeKeys('ni');

    expect(phone.getCandidateTexts(5)).toEqual(['甲', '乙', '你', '丙', '泥']);
  });
});

describe('a table scheme', () => {
  test('commits a unique code of the maximum length with auto_select', async () => {
    await importScheme(
      writeSchema({ speller: { max_code_length: 2, auto_select: true } }),
      ['甲\tab', '乙\tcd', '丙\tcd'],
    );

    expect(typeText('abcd')).toBe('甲');
  });

  test('commits by auto_select_pattern, with a key outside a-z as the initial', async () => {
    const speller = {
      alphabet: `${LETTERS};`,
      max_code_length: 4,
      auto_select: true,
      auto_select_pattern: '^;.$',
    };
    await importScheme(writeSchema({ speller }), ['！\t;a']);

    expect(typeText(';a')).toBe('！');
  });

  test('types exactly its character in either script', async () => {
    await importScheme(writeSchema(), ['學\thb']);

    expect(typeText('hb ')).toBe('學');
  });

  test('shows radicals through the preedit format', async () => {
    const preeditFormat = ['xform/^(.*)$/$1\\t（\\U$1\\E）/', 'xlit|AB|日月|'];
    await importScheme(
      writeSchema({ translator: { preedit_format: preeditFormat } }),
      ['明\tab'],
    );

    phone.typeKeys('ab');

    expect(phone.getCompositionText()).toBe('ab（日月）');
  });

  test('splits a sentence at a delimiter of the schema', async () => {
    await importScheme(writeSchema({ speller: { delimiter: ' ;' } }), [
      '日\ta',
      '月\tb',
      '明\tab',
    ]);

    expect(typeText('a;b ')).toBe('日月');
  });

  test('types the spellings that its algebra derives', async () => {
    await importScheme(
      writeSchema({ speller: { algebra: ['derive/^(.).+(.)$/$1$2/'] } }),
      ['謝\tyrhhi'],
    );

    expect(typeText('yi ')).toBe('謝');
  });

  test('with single_char_filter ranks characters before phrases', async () => {
    await importScheme(
      writeSchema({ translators: ['table_translator', 'single_char_filter'] }),
      ['明日\tab\t9', '明\tab\t1'],
    );

    phone.typeKeys('ab');

    expect(phone.getCandidateTexts(2)).toEqual(['明', '明日']);
  });

  test('with enable_charset_filter ranks rare characters after the completions', async () => {
    await importScheme(
      writeSchema({ translator: { enable_charset_filter: true } }),
      ['𠮷\tab\t9', '明\tab', '朋\tabc'],
    );

    phone.typeKeys('ab');

    expect(phone.getCandidateTexts(3)).toEqual(['明', '朋', '𠮷']);
  });

  test('from a text dictionary waits for Space, and leaves unused keys to punctuation', async () => {
    const { schemes } = await phone.importBytes('words.txt', 'nh\t你好');
    phone.selectScheme(schemes[0]);

    expect(schemes[0].importDetails?.extraKeys).toBe('');
    expect(typeText('nh')).toBe('');
  });
});

test('the keyboard still types when the dictionary file is damaged', async () => {
  const { schemes } = await phone.importBytes('words.txt', 'nh\t你好');
  const path = phone
    .listImportFiles()
    .find(each => each.endsWith('dictionary.lexicon'))!;
  phone.fileSystem.writeFile(path, new Uint8Array(8));
  phone.selectScheme(schemes[0]);

  expect(typeText('shijie ')).toBe('世界');
});
