import { defineStrings } from './defineStrings';

export const clipboardHistoryStrings = defineStrings({
  en: {
    title: 'Clipboard history',
    today: 'Today',
    yesterday: 'Yesterday',
    footnote: (count: number) =>
      `Keeps the last ${count} clips that you paste on the keyboard, on this device only. This list never reads your clipboard.`,
    emptyTitle: 'No clips yet',
    emptyMessage: {
      ios: 'On the keyboard, open the clipboard tool and tap Paste to keep what you copied. Paste needs Full Access.',
      android:
        'On the keyboard, open the clipboard tool and tap Paste to keep what you copied.',
    },
    deleted: 'Clip deleted',
    clear: 'Clear',
    clearTitle: 'Clear the history?',
    clearMessage: 'Every saved clip is erased. This can’t be undone.',
    clearAll: 'Clear all',
    cleared: 'History cleared',
    damagedTitle: 'The history can’t be read',
    damagedMessage:
      'Its file is damaged. Reset it to start an empty history; nothing else is affected.',
    reset: 'Reset history',
  },
  'zh-Hans': {
    title: '剪贴板历史',
    today: '今天',
    yesterday: '昨天',
    footnote: count =>
      `保留你在键盘上粘贴的最近 ${count} 条内容，仅存于本机。此列表从不读取系统剪贴板。`,
    emptyTitle: '还没有记录',
    emptyMessage: {
      ios: '在键盘上打开剪贴板工具并轻点“粘贴”，即可保存刚复制的内容。粘贴需要完全访问。',
      android: '在键盘上打开剪贴板工具并轻点“粘贴”，即可保存刚复制的内容。',
    },
    deleted: '已删除一条记录',
    clear: '清空',
    clearTitle: '清空剪贴板历史？',
    clearMessage: '所有记录都会被抹掉，且无法恢复。',
    clearAll: '全部清空',
    cleared: '已清空历史',
    damagedTitle: '无法读取历史记录',
    damagedMessage: '记录文件已损坏。重置后将从空白开始，其他数据不受影响。',
    reset: '重置历史',
  },
  'zh-Hant': {
    title: '剪貼簿記錄',
    today: '今天',
    yesterday: '昨天',
    footnote: count =>
      `保留你在鍵盤上貼上的最近 ${count} 則內容，僅存於本機。此列表從不讀取系統剪貼簿。`,
    emptyTitle: '還沒有記錄',
    emptyMessage: {
      ios: '在鍵盤上打開剪貼簿工具並點一下「貼上」，即可保存剛複製的內容。貼上需要完整取用。',
      android: '在鍵盤上打開剪貼簿工具並點一下「貼上」，即可保存剛複製的內容。',
    },
    deleted: '已刪除一則記錄',
    clear: '清除',
    clearTitle: '要清除剪貼簿記錄嗎？',
    clearMessage: '所有記錄都會被清除，且無法復原。',
    clearAll: '全部清除',
    cleared: '已清除記錄',
    damagedTitle: '無法讀取記錄',
    damagedMessage: '記錄檔案已損毀。重置後將從空白開始，其他資料不受影響。',
    reset: '重置記錄',
  },
});
