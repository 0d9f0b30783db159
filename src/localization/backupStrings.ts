import { MAX_BACKUP_MEGABYTES } from '../storage/limits';
import { defineStrings } from './defineStrings';

export const backupStrings = defineStrings({
  en: {
    title: 'Backup and restore',
    exportTitle: 'Back up to a file',
    exportMessage:
      'Saves your settings, layouts, chords, phrases, learned words, AI presets and stats in one file.',
    exportAction: 'Save backup',
    restoreTitle: 'Restore from a file',
    restoreMessage:
      'Settings and layouts are replaced. Phrases, chords, learned words, presets and stats are merged with the ones you have.',
    restoreAction: 'Choose backup',
    footnote:
      'A backup never holds your API key, AI provider, clipboard history or imported schemes. It isn’t encrypted, so keep it somewhere private.',
    waitingForFullAccess:
      'Words and counts that the keyboard gathers without Full Access stay with it, and are missing from a backup.',
    confirmTitle: 'Restore this backup?',
    contents: (phraseCount: number, wordCount: number) =>
      `${phraseCount} ${phraseCount === 1 ? 'phrase' : 'phrases'} and ${wordCount} learned ${wordCount === 1 ? 'word' : 'words'}`,
    confirm: 'Restore',
    succeeded: { export: 'Backup saved', restore: 'Backup restored' },
    failed: {
      export: 'Couldn’t save the backup',
      restore: 'Nothing was changed',
    },
    fileErrors: {
      empty: 'This file is empty. If it’s in cloud storage, download it first.',
      tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a backup.`,
      notUtf8:
        'This file isn’t UTF-8 text. Choose the .json file that Tuiqiao saved.',
      notBackup:
        'This isn’t a Tuiqiao backup. Choose the .json file that Tuiqiao saved.',
      incomplete: 'This backup is cut off or damaged. Try another copy.',
      newer: 'This backup comes from a newer Tuiqiao. Update the app first.',
    },
    invalidValue: (fieldPath: string) =>
      `This backup has an invalid value at “${fieldPath}”. Try another copy.`,
    diskFull: 'The device is out of storage. Free some space and try again.',
    unknownError:
      'The file couldn’t be read or written. Check your free storage and try again.',
  },
  'zh-Hans': {
    title: '备份与恢复',
    exportTitle: '备份到文件',
    exportMessage:
      '把设置、布局、并击映射、短语、已学词汇、AI 预设和统计保存为一个文件。',
    exportAction: '保存备份',
    restoreTitle: '从文件恢复',
    restoreMessage:
      '设置和布局会被替换；短语、并击映射、已学词汇、预设和统计会与现有内容合并。',
    restoreAction: '选择备份',
    footnote:
      '备份不包含 API 密钥、AI 服务商、剪贴板历史和导入的方案。文件未加密，请妥善保管。',
    waitingForFullAccess:
      '没有完全访问时，键盘学到的词和字数只保存在键盘里，不会包含在备份中。',
    confirmTitle: '恢复这份备份？',
    contents: (phraseCount, wordCount) =>
      `${phraseCount} 条短语，${wordCount} 个已学词汇`,
    confirm: '恢复',
    succeeded: { export: '备份已保存', restore: '备份已恢复' },
    failed: { export: '无法保存备份', restore: '未做任何更改' },
    fileErrors: {
      empty: '这个文件是空的。如果它在云盘里，请先下载。',
      tooLarge: `这个文件超过 ${MAX_BACKUP_MEGABYTES} MB，不是有效的备份。`,
      notUtf8: '这个文件不是 UTF-8 文本。请选择推敲输入法保存的 .json 文件。',
      notBackup: '这不是推敲输入法的备份。请选择它保存的 .json 文件。',
      incomplete: '这份备份不完整或已损坏，请换一份试试。',
      newer: '这份备份来自更新的版本，请先更新应用。',
    },
    invalidValue: fieldPath => `备份中“${fieldPath}”的值无效，请换一份试试。`,
    diskFull: '存储空间不足，请清理后重试。',
    unknownError: '无法读写文件。请确认还有剩余存储空间，然后重试。',
  },
  'zh-Hant': {
    title: '備份與還原',
    exportTitle: '備份到檔案',
    exportMessage:
      '把設定、配置、並擊對應、片語、已學詞彙、AI 預設指令和統計儲存為一個檔案。',
    exportAction: '儲存備份',
    restoreTitle: '從檔案還原',
    restoreMessage:
      '設定和配置會被取代；片語、並擊對應、已學詞彙、預設指令和統計會與現有內容合併。',
    restoreAction: '選擇備份',
    footnote:
      '備份不包含 API 金鑰、AI 服務商、剪貼簿記錄和匯入的方案。檔案未加密，請妥善保管。',
    waitingForFullAccess:
      '沒有完整取用時，鍵盤學到的詞和字數只保存在鍵盤裡，不會包含在備份中。',
    confirmTitle: '要還原這份備份嗎？',
    contents: (phraseCount, wordCount) =>
      `${phraseCount} 則片語，${wordCount} 個已學詞彙`,
    confirm: '還原',
    succeeded: { export: '備份已儲存', restore: '備份已還原' },
    failed: { export: '無法儲存備份', restore: '未做任何更動' },
    fileErrors: {
      empty: '這個檔案是空的。如果它在雲端硬碟裡，請先下載。',
      tooLarge: `這個檔案超過 ${MAX_BACKUP_MEGABYTES} MB，不是有效的備份。`,
      notUtf8: '這個檔案不是 UTF-8 文字。請選擇推敲輸入法儲存的 .json 檔案。',
      notBackup: '這不是推敲輸入法的備份。請選擇它儲存的 .json 檔案。',
      incomplete: '這份備份不完整或已損毀，請換一份試試。',
      newer: '這份備份來自較新的版本，請先更新 App。',
    },
    invalidValue: fieldPath => `備份中「${fieldPath}」的值無效，請換一份試試。`,
    diskFull: '儲存空間不足，請清理後再試一次。',
    unknownError: '無法讀寫檔案。請確認還有剩餘儲存空間，然後再試一次。',
  },
});
