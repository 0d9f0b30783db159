import { defineStrings } from './defineStrings';

export const translationStrings = defineStrings({
  en: {
    title: 'Translation',
    intro:
      'Translation runs on this phone and sends nothing away. Download both languages of a pair, then choose the pair in the Buffer.',
    checking: 'Checking languages…',
    states: {
      ready: 'Ready',
      downloading: 'Downloading…',
      notDownloaded: 'Not downloaded',
      failed: 'Download failed',
      unsupported: 'Not supported',
    },
    download: (name: string) => `Download ${name}`,
    retry: (name: string) => `Download ${name} again`,
    remove: (name: string) => `Remove ${name}`,
    removeTitle: (name: string) => `Remove ${name}?`,
    removeMessage: {
      ios: 'iOS manages language models. In Settings, go to Apps › Translate › Downloaded Languages and remove it there.',
      android:
        'Your phone manages language models. Remove it in the settings that open next.',
    },
    openSettings: 'Open Settings',
    settingsUnavailable: 'Couldn’t open the system’s language settings.',
    deviceRequirement: {
      ios: 'On-device translation needs iOS 26 or later.',
      android:
        'On-device translation needs Android 12 or later and a translation service from the phone’s maker.',
    },
  },
  'zh-Hans': {
    title: '翻译',
    intro:
      '翻译在本机完成，不会发送任何内容。请先下载互译的两种语言，再到缓冲区中选择。',
    checking: '正在检查语言…',
    states: {
      ready: '可用',
      downloading: '正在下载…',
      notDownloaded: '未下载',
      failed: '下载失败',
      unsupported: '不支持',
    },
    download: name => `下载${name}`,
    retry: name => `重新下载${name}`,
    remove: name => `移除${name}`,
    removeTitle: name => `移除${name}？`,
    removeMessage: {
      ios: '语言模型由 iOS 管理。请前往“设置 › App › 翻译 › 已下载语言”移除。',
      android: '语言模型由手机系统管理，请在接下来打开的设置中移除。',
    },
    openSettings: '打开设置',
    settingsUnavailable: '无法打开系统的语言设置。',
    deviceRequirement: {
      ios: '本机翻译需要 iOS 26 或更高版本。',
      android:
        '本机翻译需要 Android 12 或更高版本，以及手机厂商提供的翻译服务。',
    },
  },
  'zh-Hant': {
    title: '翻譯',
    intro:
      '翻譯在本機完成，不會傳送任何內容。請先下載互譯的兩種語言，再到緩衝區中選擇。',
    checking: '正在檢查語言…',
    states: {
      ready: '可使用',
      downloading: '正在下載…',
      notDownloaded: '尚未下載',
      failed: '下載失敗',
      unsupported: '不支援',
    },
    download: name => `下載${name}`,
    retry: name => `重新下載${name}`,
    remove: name => `移除${name}`,
    removeTitle: name => `要移除${name}嗎？`,
    removeMessage: {
      ios: '語言模型由 iOS 管理。請前往「設定 › App › 翻譯 › 已下載的語言」移除。',
      android: '語言模型由手機系統管理，請在接下來開啟的設定中移除。',
    },
    openSettings: '開啟設定',
    settingsUnavailable: '無法開啟系統的語言設定。',
    deviceRequirement: {
      ios: '本機翻譯需要 iOS 26 或以上版本。',
      android:
        '本機翻譯需要 Android 12 或以上版本，以及手機廠商提供的翻譯服務。',
    },
  },
});
