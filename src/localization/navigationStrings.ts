import { defineStrings } from './defineStrings';

export const navigationStrings = defineStrings({
  en: {
    tabs: {
      Home: 'Home',
      Schemes: 'Schemes',
      Tools: 'Tools',
      Ai: 'AI',
      Stats: 'Stats',
    },
    screenErrorTitle: 'This screen didn’t load',
    screenErrorMessage:
      'Your data is unchanged and the rest of the app still works.',
    storageErrorTitle: 'Can’t open your data',
    storageErrors: {
      damaged:
        'The file that holds your schemes and learned words is damaged. Start over, then restore a backup if you have one.',
      newer:
        'Your data was saved by a newer version of Tuiqiao. Update the app to open it.',
      locked: 'The keyboard is saving right now. Wait a moment and try again.',
      diskFull:
        'Your phone is out of storage. Free up some space and try again.',
      unavailable: 'Restart your phone and try again.',
    },
    storageErrorNote: 'Nothing has been erased, and the keyboard still types.',
    startOver: 'Start over',
    startOverTitle: 'Start over with empty data?',
    startOverMessage:
      'Imported schemes, layouts, phrases, learned words and statistics will be gone from the app. Your settings stay.',
  },
  'zh-Hans': {
    tabs: {
      Home: '首页',
      Schemes: '方案',
      Tools: '工具',
      Ai: 'AI',
      Stats: '统计',
    },
    screenErrorTitle: '此页面未能加载',
    screenErrorMessage: '数据未受影响，其他页面仍可使用。',
    storageErrorTitle: '无法打开你的数据',
    storageErrors: {
      damaged:
        '保存方案和已学词汇的文件已损坏。可以重新开始，如有备份再从备份恢复。',
      newer: '你的数据由更新版本的推敲输入法保存，请先更新应用。',
      locked: '键盘正在保存数据，请稍等片刻后重试。',
      diskFull: '手机存储空间已满，请释放一些空间后重试。',
      unavailable: '请重启手机后重试。',
    },
    storageErrorNote: '数据没有被清除，键盘仍可正常输入。',
    startOver: '重新开始',
    startOverTitle: '以空白数据重新开始？',
    startOverMessage:
      '应用中将不再有已导入的方案、布局、短语、已学词汇和统计。设置会保留。',
  },
  'zh-Hant': {
    tabs: {
      Home: '首頁',
      Schemes: '方案',
      Tools: '工具',
      Ai: 'AI',
      Stats: '統計',
    },
    screenErrorTitle: '無法載入這個頁面',
    screenErrorMessage: '你的資料沒有受到影響，其他頁面仍可正常使用。',
    storageErrorTitle: '無法開啟你的資料',
    storageErrors: {
      damaged:
        '儲存方案和已學詞彙的檔案已損毀。可以重新開始，如有備份再從備份還原。',
      newer: '你的資料是由較新版本的推敲輸入法儲存的，請先更新 App。',
      locked: '鍵盤正在儲存資料，請稍候再試一次。',
      diskFull: '手機儲存空間已滿，請釋出一些空間後再試一次。',
      unavailable: '請重新啟動手機後再試一次。',
    },
    storageErrorNote: '資料沒有被清除，鍵盤仍可正常輸入。',
    startOver: '重新開始',
    startOverTitle: '要以空白資料重新開始嗎？',
    startOverMessage:
      'App 中將不再有已匯入的方案、配置、片語、已學詞彙和統計。設定會保留。',
  },
});
