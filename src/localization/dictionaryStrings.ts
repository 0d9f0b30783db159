import { defineStrings } from './defineStrings';

export const dictionaryStrings = defineStrings({
  en: {
    title: 'Dictionary',
    searchPlaceholder: 'Search by code or text',
    searching: 'Searching…',
    matchCount: (count: number) =>
      count === 1 ? '1 match' : `${count.toLocaleString('en')} matches`,
    firstMatches: (count: number) =>
      `First ${count.toLocaleString('en')} matches. Type more to narrow them.`,
    noMatchTitle: 'No matches',
    noMatchMessage: 'Try the start of a code, or fewer characters of the text.',
    unreadableTitle: 'Can’t open this dictionary',
    unreadableMessage:
      'Its file is missing or damaged. Delete the scheme and import it again.',
  },
  'zh-Hans': {
    title: '词库',
    searchPlaceholder: '按编码或文字搜索',
    searching: '正在搜索…',
    matchCount: count => `${count} 个结果`,
    firstMatches: count => `仅显示前 ${count} 个结果，继续输入可缩小范围。`,
    noMatchTitle: '没有结果',
    noMatchMessage: '试试只输入编码的开头，或少输入几个字。',
    unreadableTitle: '无法打开此词库',
    unreadableMessage: '词库文件已丢失或损坏。请删除此方案后重新导入。',
  },
  'zh-Hant': {
    title: '詞庫',
    searchPlaceholder: '依編碼或文字搜尋',
    searching: '正在搜尋…',
    matchCount: count => `${count} 筆結果`,
    firstMatches: count => `只顯示前 ${count} 筆結果，繼續輸入可縮小範圍。`,
    noMatchTitle: '沒有結果',
    noMatchMessage: '試試只輸入編碼的開頭，或少輸入幾個字。',
    unreadableTitle: '無法開啟此詞庫',
    unreadableMessage: '詞庫檔案已遺失或損毀。請刪除此方案後重新匯入。',
  },
});
