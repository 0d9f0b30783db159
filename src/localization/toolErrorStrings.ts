import type { ToolError } from '../buffer/tools/toolState';
import { defineStrings } from './defineStrings';

export const toolErrorStrings = defineStrings<
  Record<ToolError, { title: string; hint: string }>
>({
  en: {
    noFullAccess: {
      title: 'AI needs Full Access',
      hint: 'Turn it on in Settings › Tuiqiao › Keyboards. iOS keeps keyboards offline without it.',
    },
    noProvider: {
      title: 'No AI provider yet',
      hint: 'Add your own provider and API key in Tuiqiao’s AI tab.',
    },
    invalidUrl: {
      title: 'The provider’s address is not valid',
      hint: 'Enter an https address in Tuiqiao’s AI tab.',
    },
    noConsent: {
      title: 'Sending is not allowed yet',
      hint: 'Nothing was sent. Try again to see the provider and allow it.',
    },
    consentNotSaved: {
      title: 'Couldn’t save your permission',
      hint: 'Nothing was sent. Try again, or allow it in Tuiqiao’s AI tab.',
    },
    keyRefused: {
      title: 'Provider refused the key',
      hint: 'Check the API key.',
    },
    rateLimited: {
      title: 'Rate limited, try later',
      hint: 'Your provider is getting too many requests.',
    },
    unreachable: {
      title: 'Provider unreachable',
      hint: 'There was no connection, or no reply within 30 seconds.',
    },
    noBalance: {
      title: 'Your provider account has no balance',
      hint: 'Top it up on your provider’s website.',
    },
    unknownModel: {
      title: 'The provider doesn’t know this model',
      hint: 'Check the model name.',
    },
    endpointNotFound: {
      title: 'No AI service at this address',
      hint: 'Check the base URL. It often ends in /v1.',
    },
    redirected: {
      title: 'The provider pointed to another address',
      hint: 'Your text was not sent there. Check the base URL.',
    },
    providerFailed: {
      title: 'The provider reported an error',
      hint: 'Try again in a moment.',
    },
    invalidReply: {
      title: 'The reply couldn’t be read',
      hint: 'Check your network and the base URL.',
    },
    emptyReply: {
      title: 'The reply was empty',
      hint: 'Try again, or use another model.',
    },
    cutOffReply: {
      title: 'The reply was cut off',
      hint: 'Try again with less text, or use another model.',
    },
    replyTooLarge: {
      title: 'The reply was too large',
      hint: 'It was over 1 MB. Try again with less text.',
    },
    resultTooLong: {
      title: 'The result doesn’t fit in the Buffer',
      hint: 'It holds up to 20,000 characters. Select fewer blocks, or delete some.',
    },
    notDownloaded: {
      title: 'Language model not downloaded',
      hint: 'Open the Tuiqiao app and download both languages in Tools › Translation.',
    },
    downloading: {
      title: 'The language model is still downloading',
      hint: 'Try again when it has finished.',
    },
    unsupported: {
      title: 'This phone can’t translate this pair',
      hint: 'Choose other languages.',
    },
    deviceUnsupported: {
      title: 'This device can’t translate',
      hint: 'Its system has no on-device translation, and Tuiqiao never sends text away to be translated.',
    },
    translationFailed: {
      title: 'Translation failed',
      hint: 'Your text is unchanged.',
    },
  },
  'zh-Hans': {
    noFullAccess: {
      title: 'AI 需要完全访问',
      hint: '请在“设置 › 推敲输入法 › 键盘”中开启，否则 iOS 不允许键盘联网。',
    },
    noProvider: {
      title: '还没有 AI 服务商',
      hint: '请在推敲的“AI”页填写你自己的服务商和 API 密钥。',
    },
    invalidUrl: {
      title: '服务商地址无效',
      hint: '请在推敲的“AI”页填写 https 地址。',
    },
    noConsent: {
      title: '尚未允许发送',
      hint: '没有发送任何内容。请重试，确认服务商后再允许。',
    },
    consentNotSaved: {
      title: '无法保存你的授权',
      hint: '没有发送任何内容。请重试，或在推敲的“AI”页授权。',
    },
    keyRefused: {
      title: '服务商拒绝了密钥',
      hint: '请检查 API 密钥。',
    },
    rateLimited: {
      title: '请求过于频繁，请稍后再试',
      hint: '服务商暂时限制了请求次数。',
    },
    unreachable: {
      title: '无法连接服务商',
      hint: '网络不通，或 30 秒内没有收到回复。',
    },
    noBalance: { title: '服务商账户余额不足', hint: '请到服务商的网站充值。' },
    unknownModel: {
      title: '服务商没有这个模型',
      hint: '请检查模型名称。',
    },
    endpointNotFound: {
      title: '这个地址上没有 AI 服务',
      hint: '请检查接口地址，通常以 /v1 结尾。',
    },
    redirected: {
      title: '服务商要求转到其他地址',
      hint: '你的文字没有被转发。请检查接口地址。',
    },
    providerFailed: { title: '服务商返回了错误', hint: '请稍后重试。' },
    invalidReply: {
      title: '无法读取回复',
      hint: '请检查网络和接口地址。',
    },
    emptyReply: { title: '回复是空的', hint: '请重试，或换一个模型。' },
    cutOffReply: {
      title: '回复被截断了',
      hint: '请减少文字后重试，或换一个模型。',
    },
    replyTooLarge: {
      title: '回复过大',
      hint: '超过了 1 MB，请减少文字后重试。',
    },
    resultTooLong: {
      title: '缓冲区放不下结果',
      hint: '最多容纳 20,000 字，请少选几块，或删除一些。',
    },
    notDownloaded: {
      title: '语言模型未下载',
      hint: '请打开推敲输入法，在“工具 › 翻译”中下载这两种语言。',
    },
    downloading: { title: '语言模型正在下载', hint: '请在下载完成后重试。' },
    unsupported: {
      title: '这部手机不支持这两种语言互译',
      hint: '请选择其他语言。',
    },
    deviceUnsupported: {
      title: '此设备无法翻译',
      hint: '系统没有本机翻译功能，推敲也不会把文字发到别处翻译。',
    },
    translationFailed: { title: '翻译失败', hint: '你的文字没有变动。' },
  },
  'zh-Hant': {
    noFullAccess: {
      title: 'AI 需要完整取用權限',
      hint: '請在「設定 › 推敲輸入法 › 鍵盤」中開啟，否則 iOS 不允許鍵盤連網。',
    },
    noProvider: {
      title: '還沒有 AI 服務商',
      hint: '請在推敲的「AI」頁填寫你自己的服務商和 API 金鑰。',
    },
    invalidUrl: {
      title: '服務商位址無效',
      hint: '請在推敲的「AI」頁填寫 https 位址。',
    },
    noConsent: {
      title: '尚未允許傳送',
      hint: '沒有傳送任何內容。請重試，確認服務商後再允許。',
    },
    consentNotSaved: {
      title: '無法儲存你的授權',
      hint: '沒有傳送任何內容。請重試，或在推敲的「AI」頁授權。',
    },
    keyRefused: {
      title: '服務商拒絕了金鑰',
      hint: '請檢查 API 金鑰。',
    },
    rateLimited: {
      title: '請求過於頻繁，請稍後再試',
      hint: '服務商暫時限制了請求次數。',
    },
    unreachable: {
      title: '無法連線到服務商',
      hint: '網路不通，或 30 秒內沒有收到回覆。',
    },
    noBalance: { title: '服務商帳戶餘額不足', hint: '請到服務商的網站儲值。' },
    unknownModel: {
      title: '服務商沒有這個模型',
      hint: '請檢查模型名稱。',
    },
    endpointNotFound: {
      title: '這個位址上沒有 AI 服務',
      hint: '請檢查 API 位址，通常以 /v1 結尾。',
    },
    redirected: {
      title: '服務商要求轉到其他位址',
      hint: '你的文字沒有被轉送。請檢查 API 位址。',
    },
    providerFailed: { title: '服務商傳回了錯誤', hint: '請稍後重試。' },
    invalidReply: {
      title: '無法讀取回覆',
      hint: '請檢查網路和 API 位址。',
    },
    emptyReply: { title: '回覆是空的', hint: '請重試，或換一個模型。' },
    cutOffReply: {
      title: '回覆被截斷了',
      hint: '請減少文字後重試，或換一個模型。',
    },
    replyTooLarge: {
      title: '回覆過大',
      hint: '超過了 1 MB，請減少文字後重試。',
    },
    resultTooLong: {
      title: '緩衝區放不下結果',
      hint: '最多容納 20,000 字，請少選幾個區塊，或刪除一些。',
    },
    notDownloaded: {
      title: '語言模型尚未下載',
      hint: '請開啟推敲輸入法，在「工具 › 翻譯」中下載這兩種語言。',
    },
    downloading: { title: '語言模型正在下載', hint: '請在下載完成後重試。' },
    unsupported: {
      title: '這支手機不支援這兩種語言互譯',
      hint: '請選擇其他語言。',
    },
    deviceUnsupported: {
      title: '此裝置無法翻譯',
      hint: '系統沒有本機翻譯功能，推敲也不會把文字傳到別處翻譯。',
    },
    translationFailed: { title: '翻譯失敗', hint: '你的文字沒有變動。' },
  },
});
