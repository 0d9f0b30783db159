import type { ImportFailure, ImportFailureCode } from '../importer/ImportError';
import {
  FILE_LIMIT_MB,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_MALFORMED_PERCENT,
  MAX_UNPACKED_MB,
} from '../importer/limits';
import type { Language } from '../services/Environment';
import { defineStrings } from './defineStrings';

type FailureMessages = Record<
  ImportFailureCode,
  (failure: ImportFailure) => string
>;

const EN_FORMAT =
  'Write one entry a line, where ⇥ is a tab and the weight is optional:\ncode ⇥ text ⇥ weight\nnh ⇥ 你好 ⇥ 90';
const HANS_FORMAT =
  '请每行写一条，⇥ 表示 Tab，权重可省略：\n编码 ⇥ 词条 ⇥ 权重\nnh ⇥ 你好 ⇥ 90';
const HANT_FORMAT =
  '請每行寫一筆，⇥ 表示 Tab，權重可省略：\n編碼 ⇥ 詞條 ⇥ 權重\nnh ⇥ 你好 ⇥ 90';

export const importFailureStrings = defineStrings<FailureMessages>({
  en: {
    cancelled: () => 'The import was cancelled.',
    storageFailed: ({ subject }) =>
      `A file couldn’t be read or saved. Free some storage and try again. (${subject})`,
    fileTooLarge: () =>
      `This file is too large. Choose one under ${FILE_LIMIT_MB} MB.`,
    unsupportedFormat: ({ subject }) =>
      `${subject} isn’t a ZIP file or plain text. Compress a Rime scheme as ZIP, or export the dictionary as UTF-8 text (.txt or .csv).`,
    loneRimeFile: ({ subject }) =>
      `${subject} is only one part of a Rime scheme. Compress the scheme’s whole folder and import the ZIP file.`,
    nestedArchive: ({ subject }) =>
      `This ZIP file holds another one, ${subject}. Unzip it and import that file.`,
    misreadFileName: ({ subject }) =>
      `The scheme needs ${subject}, but the Chinese file names in this ZIP file aren’t UTF-8. Compress the folder again in the phone’s Files app, or with UTF-8 names.`,
    notUtf8: ({ subject }) =>
      `${subject} isn’t UTF-8 text. Save the file as UTF-8 and import it again.`,
    lineTooLong: ({ subject, lineNumber }) =>
      `Line ${lineNumber} of ${subject} is far too long. Put each entry on its own line.`,
    noEntries: () =>
      `No entries with a code and a text were found. ${EN_FORMAT}`,
    emptyDictionary: ({ subject }) =>
      `The dictionary of ${subject} has no entries with a code.`,
    tooManyMalformedLines: ({ lineReport }) =>
      `${lineReport?.skippedCount} of the lines can’t be read, which is more than ${MAX_MALFORMED_PERCENT}%. ${EN_FORMAT}`,
    dictionaryTooLarge: () =>
      'This dictionary has too many entries or syllables for a phone. Remove some of its tables and try again.',
    archiveUnreadable: () =>
      'This ZIP file is damaged or has a password. Download or compress it again.',
    unpackedTooLarge: () =>
      `This ZIP file unpacks to more than ${MAX_UNPACKED_MB} MB. Remove what the scheme doesn’t need and compress it again.`,
    tooManyArchiveEntries: () =>
      `This ZIP file holds more than ${MAX_ARCHIVE_ENTRY_COUNT.toLocaleString('en')} files. Compress only the scheme’s folder.`,
    unsafePath: ({ subject }) =>
      `This ZIP file is unsafe: the path ${subject} leads outside it.`,
    noSchema: () =>
      'This ZIP file holds no Rime schema (a .schema.yaml file). If it holds a text dictionary, unzip it and import that file.',
    unknownSchema: ({ subject }) =>
      `This ZIP file has no schema named ${subject}.`,
    noDictionary: () =>
      'This scheme doesn’t type from a dictionary, and Lua scripts aren’t run.',
    chordSchema: () =>
      'This scheme needs chords on a physical keyboard, which aren’t supported.',
    missingFile: ({ subject }) =>
      `The scheme needs ${subject}, which isn’t in the ZIP file. Add it and compress again.`,
    invalidYaml: ({ subject, lineNumber }) =>
      `${subject} has a YAML error at line ${lineNumber}. Check its indentation and quotes.`,
    invalidTableHeader: ({ subject }) =>
      `${subject} isn’t a Rime dictionary. Its header must end with a “...” line and list a text column.`,
    configTooComplex: ({ subject }) =>
      `${subject} is too large once its aliases and includes are expanded.`,
    includeCycle: ({ subject }) =>
      `The scheme’s includes form a cycle at ${subject}.`,
    invalidRule: ({ subject }) =>
      `This rule of the scheme is invalid or unsupported: ${subject}`,
    unsafePattern: ({ subject }) =>
      `This rule has nested or too many quantifiers and could freeze the keyboard: ${subject}`,
    algebraTooLarge: () =>
      'The scheme’s spelling algebra produces too many or too long spellings.',
    noTypableCode: ({ subject }) =>
      `No code in the dictionary of ${subject} can be typed with the scheme’s alphabet.`,
  },
  'zh-Hans': {
    cancelled: () => '已取消导入。',
    storageFailed: ({ subject }) =>
      `无法读取或保存文件。请腾出一些存储空间后重试。（${subject}）`,
    fileTooLarge: () => `文件太大，请选择小于 ${FILE_LIMIT_MB} MB 的文件。`,
    unsupportedFormat: ({ subject }) =>
      `${subject} 不是 ZIP 压缩包或纯文本。请把 Rime 方案压缩成 ZIP，或把词库导出为 UTF-8 文本（.txt 或 .csv）。`,
    loneRimeFile: ({ subject }) =>
      `${subject} 只是 Rime 方案的一部分。请压缩方案所在的整个文件夹，再导入 ZIP 文件。`,
    nestedArchive: ({ subject }) =>
      `压缩包里还有一个压缩包 ${subject}。请解压后导入它。`,
    misreadFileName: ({ subject }) =>
      `方案需要 ${subject}，但压缩包里的中文文件名不是 UTF-8 编码。请用手机的“文件”应用重新压缩，或在压缩时选用 UTF-8 文件名。`,
    notUtf8: ({ subject }) =>
      `${subject} 不是 UTF-8 文本。请另存为 UTF-8 编码后再导入。`,
    lineTooLong: ({ subject, lineNumber }) =>
      `${subject} 第 ${lineNumber} 行过长。请每行只写一条。`,
    noEntries: () => `没有找到同时带编码和文字的词条。${HANS_FORMAT}`,
    emptyDictionary: ({ subject }) => `“${subject}”的词库里没有带编码的词条。`,
    tooManyMalformedLines: ({ lineReport }) =>
      `有 ${lineReport?.skippedCount} 行无法识别，超过了 ${MAX_MALFORMED_PERCENT}%。${HANS_FORMAT}`,
    dictionaryTooLarge: () =>
      '词库的词条或音节太多，手机无法处理。请去掉部分码表后重试。',
    archiveUnreadable: () => '压缩包已损坏或设有密码。请重新下载或重新压缩。',
    unpackedTooLarge: () =>
      `压缩包解压后超过 ${MAX_UNPACKED_MB} MB。请删去方案用不到的文件后重新压缩。`,
    tooManyArchiveEntries: () =>
      `压缩包内的文件超过 ${MAX_ARCHIVE_ENTRY_COUNT} 个。请只压缩方案所在的文件夹。`,
    unsafePath: ({ subject }) =>
      `压缩包不安全：路径 ${subject} 指向了压缩包之外。`,
    noSchema: () =>
      '压缩包里没有 Rime 方案（.schema.yaml 文件）。如果是文本词库，请解压后导入词库文件。',
    unknownSchema: ({ subject }) => `压缩包里没有名为 ${subject} 的方案。`,
    noDictionary: () => '此方案不使用词库打字，且 Lua 脚本不会运行。',
    chordSchema: () => '此方案需要实体键盘并击，暂不支持。',
    missingFile: ({ subject }) =>
      `方案需要 ${subject}，但压缩包里没有。请补上后重新压缩。`,
    invalidYaml: ({ subject, lineNumber }) =>
      `${subject} 第 ${lineNumber} 行有 YAML 错误，请检查缩进和引号。`,
    invalidTableHeader: ({ subject }) =>
      `${subject} 不是 Rime 词库：文件头须以“...”一行结束，并包含 text 列。`,
    configTooComplex: ({ subject }) => `${subject} 展开别名和引用后过大。`,
    includeCycle: ({ subject }) => `方案在 ${subject} 处出现循环引用。`,
    invalidRule: ({ subject }) => `方案中的这条规则无效或不受支持：${subject}`,
    unsafePattern: ({ subject }) =>
      `这条规则的量词嵌套或过多，可能让键盘卡死：${subject}`,
    algebraTooLarge: () => '方案的拼写运算生成的拼写过多或过长。',
    noTypableCode: ({ subject }) =>
      `“${subject}”词库里的编码都无法用方案的字母表打出。`,
  },
  'zh-Hant': {
    cancelled: () => '已取消匯入。',
    storageFailed: ({ subject }) =>
      `無法讀取或儲存檔案。請空出一些儲存空間後再試一次。（${subject}）`,
    fileTooLarge: () => `檔案太大，請選擇小於 ${FILE_LIMIT_MB} MB 的檔案。`,
    unsupportedFormat: ({ subject }) =>
      `${subject} 不是 ZIP 壓縮檔或純文字檔。請把 Rime 方案壓縮成 ZIP，或把詞庫匯出為 UTF-8 文字檔（.txt 或 .csv）。`,
    loneRimeFile: ({ subject }) =>
      `${subject} 只是 Rime 方案的一部分。請壓縮方案所在的整個資料夾，再匯入 ZIP 檔案。`,
    nestedArchive: ({ subject }) =>
      `壓縮檔裡還有一個壓縮檔 ${subject}。請解壓縮後匯入它。`,
    misreadFileName: ({ subject }) =>
      `方案需要 ${subject}，但壓縮檔裡的中文檔名不是 UTF-8 編碼。請用手機的「檔案」App 重新壓縮，或在壓縮時選用 UTF-8 檔名。`,
    notUtf8: ({ subject }) =>
      `${subject} 不是 UTF-8 文字檔。請另存為 UTF-8 編碼後再匯入。`,
    lineTooLong: ({ subject, lineNumber }) =>
      `${subject} 第 ${lineNumber} 行過長。請每行只寫一筆。`,
    noEntries: () => `找不到同時有編碼和文字的詞條。${HANT_FORMAT}`,
    emptyDictionary: ({ subject }) =>
      `「${subject}」的詞庫裡沒有帶編碼的詞條。`,
    tooManyMalformedLines: ({ lineReport }) =>
      `有 ${lineReport?.skippedCount} 行無法辨識，超過了 ${MAX_MALFORMED_PERCENT}%。${HANT_FORMAT}`,
    dictionaryTooLarge: () =>
      '詞庫的詞條或音節太多，手機無法處理。請移除部分碼表後再試一次。',
    archiveUnreadable: () => '壓縮檔已損毀或設有密碼。請重新下載或重新壓縮。',
    unpackedTooLarge: () =>
      `壓縮檔解壓縮後超過 ${MAX_UNPACKED_MB} MB。請刪除方案用不到的檔案後重新壓縮。`,
    tooManyArchiveEntries: () =>
      `壓縮檔內的檔案超過 ${MAX_ARCHIVE_ENTRY_COUNT} 個。請只壓縮方案所在的資料夾。`,
    unsafePath: ({ subject }) =>
      `壓縮檔不安全：路徑 ${subject} 指向壓縮檔之外。`,
    noSchema: () =>
      '壓縮檔裡沒有 Rime 方案（.schema.yaml 檔案）。如果是文字詞庫，請解壓縮後匯入詞庫檔案。',
    unknownSchema: ({ subject }) => `壓縮檔裡沒有名為 ${subject} 的方案。`,
    noDictionary: () => '此方案不使用詞庫打字，且 Lua 指令碼不會執行。',
    chordSchema: () => '此方案需要實體鍵盤並擊，目前不支援。',
    missingFile: ({ subject }) =>
      `方案需要 ${subject}，但壓縮檔裡沒有。請補上後重新壓縮。`,
    invalidYaml: ({ subject, lineNumber }) =>
      `${subject} 第 ${lineNumber} 行有 YAML 錯誤，請檢查縮排和引號。`,
    invalidTableHeader: ({ subject }) =>
      `${subject} 不是 Rime 詞庫：檔頭須以「...」一行結束，並包含 text 欄。`,
    configTooComplex: ({ subject }) => `${subject} 展開別名和引用後過大。`,
    includeCycle: ({ subject }) => `方案在 ${subject} 處出現循環引用。`,
    invalidRule: ({ subject }) => `方案中的這條規則無效或不受支援：${subject}`,
    unsafePattern: ({ subject }) =>
      `這條規則的量詞巢狀或過多，可能讓鍵盤當機：${subject}`,
    algebraTooLarge: () => '方案的拼寫運算產生的拼寫過多或過長。',
    noTypableCode: ({ subject }) =>
      `「${subject}」詞庫裡的編碼都無法用方案的字母表打出。`,
  },
});

export function getImportFailureMessage(
  failure: ImportFailure,
  language: Language,
): string {
  return importFailureStrings[language][failure.code](failure);
}
