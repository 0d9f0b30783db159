import { defineStrings } from './defineStrings';

export const setupStrings = defineStrings({
  en: {
    title: 'Set up the keyboard',
    keyboardEnabled: {
      on: 'Keyboard added',
      off: 'Keyboard not added yet',
      unconfirmed: 'Keyboard not confirmed',
    },
    keyboardEnabledCaption: {
      on: 'Ready to use in any app',
      off: 'Three steps, about a minute',
      unconfirmed: 'Type in the field below to check',
    },
    keyboardSelected: {
      on: 'Tuiqiao is your keyboard',
      off: 'Another keyboard is in use',
      unconfirmed: 'Current keyboard not confirmed',
    },
    keyboardSelectedCaption: 'Switch whenever you like',
    fullAccess: {
      on: 'Full Access is on',
      off: 'Full Access is off',
      unconfirmed: 'Full Access not confirmed',
    },
    fullAccessCaption: 'Optional. For AI, paste and haptics',
    openSettings: 'Open Settings',
    openSettingsFailed:
      'Couldn’t open Settings. Open it from your home screen.',
    chooseKeyboard: 'Choose keyboard',
    steps: {
      ios: [
        'Open Settings and tap Keyboards.',
        'Turn on Tuiqiao. Full Access is optional.',
        'In any text field, hold the globe key and choose Tuiqiao.',
      ],
      android: [
        'Open Settings and turn on Tuiqiao.',
        'Confirm the notice that Android shows for every keyboard.',
        'Come back, tap Choose keyboard and pick Tuiqiao.',
      ],
    },
    systemLabels: {
      search: 'Search',
      keyboards: 'Keyboards',
      allowFullAccess: 'Allow Full Access',
      otherKeyboard: 'English (US)',
      attention: 'Attention',
      confirm: 'OK',
    },
    fullAccessTitle: 'What Full Access is for',
    fullAccessIntroduction:
      'Typing, the Buffer and learning all work without it. iOS shows the same warning for every keyboard; Tuiqiao uses the permission only for these:',
    fullAccessUses: {
      ai: 'Sending text you choose to your own AI service',
      paste: 'Collecting text when you tap Paste',
      haptics: 'Haptics on key presses',
      statistics:
        'Showing your counts and learned words in this app, and saving the statistics card',
    },
  },
  'zh-Hans': {
    title: '启用键盘',
    keyboardEnabled: {
      on: '键盘已添加',
      off: '尚未添加键盘',
      unconfirmed: '键盘状态未确认',
    },
    keyboardEnabledCaption: {
      on: '可在任意应用中使用',
      off: '只需三步，约一分钟',
      unconfirmed: '在下方输入框打字即可确认',
    },
    keyboardSelected: {
      on: '正在使用推敲输入法',
      off: '正在使用其他输入法',
      unconfirmed: '当前输入法未确认',
    },
    keyboardSelectedCaption: '可以随时切换',
    fullAccess: {
      on: '完全访问已开启',
      off: '完全访问未开启',
      unconfirmed: '完全访问未确认',
    },
    fullAccessCaption: '可选，用于 AI、粘贴和振动',
    openSettings: '打开设置',
    openSettingsFailed: '无法打开设置，请从主屏幕进入。',
    chooseKeyboard: '选择输入法',
    steps: {
      ios: [
        '打开设置，轻点“键盘”。',
        '开启“推敲输入法”。完全访问可以不开。',
        '在任意输入框中长按地球键，选择“推敲输入法”。',
      ],
      android: [
        '打开设置，开启“推敲输入法”。',
        '确认系统提示。启用任何输入法时都会出现这条提示。',
        '回到这里，点按“选择输入法”，选中“推敲输入法”。',
      ],
    },
    systemLabels: {
      search: '搜索',
      keyboards: '键盘',
      allowFullAccess: '允许完全访问',
      otherKeyboard: '英语（美国）',
      attention: '注意',
      confirm: '确定',
    },
    fullAccessTitle: '完全访问的用途',
    fullAccessIntroduction:
      '不开启也能正常打字、使用缓冲区和学习词汇。iOS 对所有键盘都会显示同样的警告，推敲只把这项权限用于：',
    fullAccessUses: {
      ai: '把你选定的文字发给你自己的 AI 服务',
      paste: '在你轻点“粘贴”时收集文字',
      haptics: '按键振动',
      statistics: '在本应用中显示字数和已学词汇，以及保存统计卡片',
    },
  },
  'zh-Hant': {
    title: '啟用鍵盤',
    keyboardEnabled: {
      on: '鍵盤已加入',
      off: '尚未加入鍵盤',
      unconfirmed: '鍵盤狀態未確認',
    },
    keyboardEnabledCaption: {
      on: '可在任何 App 中使用',
      off: '只要三個步驟，約一分鐘',
      unconfirmed: '在下方欄位打字即可確認',
    },
    keyboardSelected: {
      on: '正在使用推敲輸入法',
      off: '正在使用其他輸入法',
      unconfirmed: '目前的輸入法未確認',
    },
    keyboardSelectedCaption: '可以隨時切換',
    fullAccess: {
      on: '完整取用已開啟',
      off: '完整取用未開啟',
      unconfirmed: '完整取用未確認',
    },
    fullAccessCaption: '選用，用於 AI、貼上和震動',
    openSettings: '開啟設定',
    openSettingsFailed: '無法開啟設定，請從主畫面進入。',
    chooseKeyboard: '選擇輸入法',
    steps: {
      ios: [
        '開啟設定，點一下「鍵盤」。',
        '開啟「推敲輸入法」。完整取用可以不開。',
        '在任何文字欄位中按住地球鍵，選擇「推敲輸入法」。',
      ],
      android: [
        '開啟設定，啟用「推敲輸入法」。',
        '確認系統提示。啟用任何輸入法時都會出現這則提示。',
        '回到這裡，點一下「選擇輸入法」，選取「推敲輸入法」。',
      ],
    },
    systemLabels: {
      search: '搜尋',
      keyboards: '鍵盤',
      allowFullAccess: '允許完整取用',
      otherKeyboard: '英文（美國）',
      attention: '注意',
      confirm: '確定',
    },
    fullAccessTitle: '完整取用的用途',
    fullAccessIntroduction:
      '不開啟也能正常打字、使用緩衝區和學習詞彙。iOS 對所有鍵盤都會顯示同樣的警告，推敲只把這項權限用於：',
    fullAccessUses: {
      ai: '把你選定的文字傳送給你自己的 AI 服務',
      paste: '在你點一下「貼上」時收集文字',
      haptics: '按鍵震動',
      statistics: '在這個 App 中顯示字數和已學詞彙，以及儲存統計卡片',
    },
  },
});
