import { defineStrings } from './defineStrings';

const formatBlockCount = (count: number) =>
  count === 1 ? '1 block' : `${count} blocks`;

export const toolStrings = defineStrings({
  en: {
    noText: 'No text to work on yet',
    noTextHint: 'Type in the Buffer first, or bring in the field’s text.',
    selection: (count: number) =>
      count === 0
        ? 'Tap the blocks to use.'
        : `${formatBlockCount(count)} selected above.`,
    sourceLanguage: (name: string) => `From ${name}`,
    targetLanguage: (name: string) => `To ${name}`,
    chooseLanguage: { source: 'Translate from', target: 'Translate to' },
    swap: 'Swap languages',
    translating: 'Translating on this phone…',
    translationNeedsFullAccess:
      'Your text is unchanged. Turning on Full Access in Settings may help.',
    waitingForProvider: 'Waiting for your provider…',
    addSettingsHint: (hint: string) =>
      `${hint} Your provider’s settings are in Tuiqiao’s AI tab.`,
    noPresets: 'No presets',
    noPresetsHint: 'Add one in Tuiqiao’s AI tab.',
    consentTitle: 'Send this text to your provider?',
    consentDetail: (count: number, presetName: string) =>
      `Only the ${formatBlockCount(count)} you selected and the “${presetName}” instruction are sent. Nothing else you type leaves this phone.`,
    allow: 'Allow and send',
    paste: 'Paste',
    pasteNeedsFullAccess:
      'Pasting and deleting need Full Access. Turn it on in Settings › Tuiqiao › Keyboards.',
    noClips: 'Nothing saved yet',
    noClipsHint:
      'Copy some text, then tap Paste. The keyboard never reads the clipboard by itself.',
    addClipHint: 'Adds it to the Buffer.',
    clearClips: 'Clear all',
    clearClipsQuestion: 'Delete all saved clips?',
    clearClipsDetail: 'This can’t be undone.',
    clipboardNotices: {
      empty: 'The clipboard has no text that can be pasted.',
      tooLong: 'Not saved to the history: over 10,000 characters.',
      writeFailed: 'Couldn’t update the history. Try again.',
    },
  },
  'zh-Hans': {
    noText: '还没有可处理的文字',
    noTextHint: '请先在缓冲区输入，或导入输入框中的文字。',
    selection: count =>
      count === 0
        ? '请轻点要处理的块。'
        : `已选 ${count} 块，轻点上方的块可更改。`,
    sourceLanguage: name => `源语言：${name}`,
    targetLanguage: name => `目标语言：${name}`,
    chooseLanguage: { source: '源语言', target: '目标语言' },
    swap: '互换语言',
    translating: '正在本机翻译…',
    translationNeedsFullAccess:
      '你的文字没有变动。可以试试在“设置”中开启完全访问。',
    waitingForProvider: '正在等待服务商回复…',
    addSettingsHint: hint => `${hint}服务商设置在推敲的“AI”页。`,
    noPresets: '还没有预设',
    noPresetsHint: '请在推敲的“AI”页添加。',
    consentTitle: '把这段文字发给你的服务商？',
    consentDetail: (count, presetName) =>
      `只发送你选中的 ${count} 块文字和“${presetName}”指令，其他输入内容不会离开这部手机。`,
    allow: '允许并发送',
    paste: '粘贴',
    pasteNeedsFullAccess:
      '粘贴和删除需要完全访问，请在“设置 › 推敲输入法 › 键盘”中开启。',
    noClips: '还没有保存的内容',
    noClipsHint: '复制文字后轻点“粘贴”。键盘不会自行读取剪贴板。',
    addClipHint: '添加到缓冲区。',
    clearClips: '全部清除',
    clearClipsQuestion: '删除全部剪贴板记录？',
    clearClipsDetail: '删除后无法恢复。',
    clipboardNotices: {
      empty: '剪贴板中没有可粘贴的文字。',
      tooLong: '超过 10,000 字，未存入记录。',
      writeFailed: '无法更新记录，请重试。',
    },
  },
  'zh-Hant': {
    noText: '還沒有可處理的文字',
    noTextHint: '請先在緩衝區輸入，或匯入輸入框中的文字。',
    selection: count =>
      count === 0
        ? '請點選要處理的區塊。'
        : `已選 ${count} 個區塊，點上方的區塊可更改。`,
    sourceLanguage: name => `來源語言：${name}`,
    targetLanguage: name => `目標語言：${name}`,
    chooseLanguage: { source: '來源語言', target: '目標語言' },
    swap: '對調語言',
    translating: '正在本機翻譯…',
    translationNeedsFullAccess:
      '你的文字沒有變動。可以試試在「設定」中開啟完整取用權限。',
    waitingForProvider: '正在等待服務商回覆…',
    addSettingsHint: hint => `${hint}服務商設定在推敲的「AI」頁。`,
    noPresets: '還沒有預設指令',
    noPresetsHint: '請在推敲的「AI」頁新增。',
    consentTitle: '要把這段文字傳給你的服務商嗎？',
    consentDetail: (count, presetName) =>
      `只會傳送你選取的 ${count} 個區塊和「${presetName}」指令，其他輸入內容不會離開這支手機。`,
    allow: '允許並傳送',
    paste: '貼上',
    pasteNeedsFullAccess:
      '貼上和刪除需要完整取用權限，請在「設定 › 推敲輸入法 › 鍵盤」中開啟。',
    noClips: '還沒有儲存的內容',
    noClipsHint: '複製文字後點「貼上」。鍵盤不會自行讀取剪貼簿。',
    addClipHint: '加入緩衝區。',
    clearClips: '全部清除',
    clearClipsQuestion: '要刪除全部剪貼簿記錄嗎？',
    clearClipsDetail: '刪除後無法復原。',
    clipboardNotices: {
      empty: '剪貼簿中沒有可貼上的文字。',
      tooLong: '超過 10,000 字，未存入記錄。',
      writeFailed: '無法更新記錄，請重試。',
    },
  },
});
