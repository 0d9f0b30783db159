import { strToU8, zipSync } from 'fflate';

export type ArchiveFiles = Record<string, string | Uint8Array>;

export function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function createZip(files: ArchiveFiles, directory = ''): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [
        directory + path,
        toBytes(content),
      ]),
    ),
  );
}

interface SchemaParts {
  name?: string;
  dictionary?: string;
  translators?: string[];
  speller?: Record<string, unknown>;
  translator?: Record<string, unknown>;
  /** Further top-level YAML. */
  more?: string;
}

/** JSON values are YAML too. */
export function writeSchema({
  name = 'Demo',
  dictionary = 'demo',
  translators = ['table_translator'],
  speller = {},
  translator = {},
  more = '',
}: SchemaParts = {}): string {
  return [
    `schema: ${JSON.stringify({ name })}`,
    `engine: ${JSON.stringify({ translators })}`,
    `speller: ${JSON.stringify(speller)}`,
    `translator: ${JSON.stringify({ dictionary, ...translator })}`,
    more,
  ].join('\n');
}

export function writePhoneticSchema(parts: SchemaParts = {}): string {
  return writeSchema({ translators: ['script_translator'], ...parts });
}

export function writeTable(rows: readonly string[], header = ''): string {
  return `# A Rime dictionary\n---\nname: any\nversion: "1"\n${header}\n...\n${rows.join('\n')}\n`;
}

/** Rows with the codes `aa`, `ab`… and one Chinese character each, from 一. */
export function writeCodeRows(rowCount: number, codeLength = 2): string[] {
  return Array.from({ length: rowCount }, (_, index) => {
    const code = Array.from(
      index.toString(26).padStart(codeLength, '0'),
      digit => String.fromCharCode(97 + parseInt(digit, 26)),
    ).join('');
    return `${code}\t${String.fromCharCode(0x4e00 + (index % 20000))}`;
  });
}

/** Two schemas over one dictionary, a third that cannot type, and one that `schema_list` omits. */
export const SHARED_DICTIONARY_FILES: ArchiveFiles = {
  'default.yaml':
    'schema_list:\n  - schema: full\n  - schema: short\n  - schema: digits',
  'full.schema.yaml': writePhoneticSchema({
    name: '青竹拼音',
    translators: [
      'script_translator',
      'lua_translator@*date',
      'table_translator@english',
    ],
    more: 'english: {dictionary: english}',
  }),
  'short.schema.yaml': writePhoneticSchema({
    name: '青竹双拼',
    speller: {
      alphabet: 'abcdefghijklmnopqrstuvwxyz;',
      algebra: ['xform/ao$/k/', 'xform/ing$/;/'],
    },
  }),
  'digits.schema.yaml': writeSchema({
    name: '大写数字',
    translators: ['punct_translator'],
  }),
  'aux.schema.yaml': writePhoneticSchema({ name: '反查' }),
  'demo.dict.yaml': writeTable([
    '你\tni',
    '好\thao',
    '明\tming',
    '你好',
    '他好',
  ]),
};
