import { defineStrings } from './defineStrings';

export const privacyStrings = defineStrings({
  en: {
    title: 'Privacy',
    topics: {
      offline: {
        title: 'Typing stays on your phone',
        detail:
          'There’s no account, no advertising and no analytics. Typing, the Buffer, learning and translation never use the network.',
      },
      ai: {
        title: 'AI sends only what you choose',
        detail:
          'When you run a preset, the selected Buffer text and the preset’s instruction go to the service that you set up, and only after you’ve agreed to that address. Your key is kept in the system keychain.',
      },
      clipboard: {
        title: 'The clipboard is read only on Paste',
        detail:
          'Opening the history never reads it. Saved clips stay out of backups, and you can delete them at any time.',
      },
      learning: {
        title: 'You decide what’s remembered',
        detail:
          'Learned words stay on the phone and in your own backups; see or clear them under Tools. Statistics hold counts, never text. Drafts vanish when the keyboard closes.',
      },
      passwords: {
        title: 'Passwords are never learned',
        detail: 'In a password field nothing is suggested, counted or saved.',
      },
    },
  },
  'zh-Hans': {
    title: '隐私',
    topics: {
      offline: {
        title: '输入内容只留在手机上',
        detail:
          '没有账号、广告和数据分析。打字、缓冲区、词汇学习和翻译都不联网。',
      },
      ai: {
        title: 'AI 只发送你选定的文字',
        detail:
          '运行预设时，缓冲区中选定的文字和预设指令会发给你自己配置的服务，且必须先经你同意该地址。密钥保存在系统钥匙串中。',
      },
      clipboard: {
        title: '只在粘贴时读取剪贴板',
        detail:
          '打开历史记录不会读取剪贴板。已保存的内容不进入备份，可随时删除。',
      },
      learning: {
        title: '记住什么由你决定',
        detail:
          '已学词汇只存在手机和你自己的备份中，可在“工具”里查看或清除。统计只记字数，不记内容。键盘收起后草稿即清空。',
      },
      passwords: {
        title: '绝不学习密码',
        detail: '在密码框中不联想、不统计、不保存。',
      },
    },
  },
  'zh-Hant': {
    title: '隱私權',
    topics: {
      offline: {
        title: '輸入內容只留在手機上',
        detail:
          '沒有帳號、廣告和資料分析。打字、緩衝區、詞彙學習和翻譯都不連網。',
      },
      ai: {
        title: 'AI 只傳送你選定的文字',
        detail:
          '執行預設指令時，緩衝區中選定的文字和指令會傳送給你自己設定的服務，而且必須先經你同意該位址。金鑰存放在系統鑰匙圈中。',
      },
      clipboard: {
        title: '只在貼上時讀取剪貼簿',
        detail:
          '開啟記錄不會讀取剪貼簿。已儲存的內容不會進入備份，可隨時刪除。',
      },
      learning: {
        title: '記住什麼由你決定',
        detail:
          '已學詞彙只存在手機和你自己的備份中，可在「工具」裡查看或清除。統計只記字數，不記內容。鍵盤收起後草稿即清空。',
      },
      passwords: {
        title: '絕不學習密碼',
        detail: '在密碼欄位中不聯想、不統計、不儲存。',
      },
    },
  },
});
