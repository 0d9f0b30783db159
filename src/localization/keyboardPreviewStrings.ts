import { defineStrings } from './defineStrings';

export const keyboardPreviewStrings = defineStrings({
  en: {
    placeholder: 'Live preview: tap the keys to try it',
    clear: 'Clear the preview text',
  },
  'zh-Hans': { placeholder: '实时预览，点按键盘试一试', clear: '清空预览文字' },
  'zh-Hant': { placeholder: '即時預覽，點按鍵盤試試看', clear: '清除預覽文字' },
});
