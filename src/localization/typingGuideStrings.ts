import { defineStrings } from './defineStrings';

export const typingGuideStrings = defineStrings({
  en: {
    title: 'Buffer and gestures',
    introduction:
      'The Buffer is a draft above the keys. Write, reorder, translate or polish there; nothing reaches the app until you insert it. It empties when the keyboard closes.',
    bufferSection: 'The Buffer',
    keysSection: 'The keys',
    tips: {
      openBuffer: {
        title: 'Open and close it',
        detail:
          'Slide two fingers up or down on the keys, or tap the Buffer button.',
      },
      insertBlock: {
        title: 'Tap a block to insert it',
        detail:
          'Hold a block or Send for one second to insert everything. Inserting never sends your message.',
      },
      importField: {
        title: 'Pinch Space to import',
        detail:
          'Copies the text you’ve already written into the Buffer. The original stays.',
      },
      moveCaret: {
        title: 'Drag Space to move the cursor',
        detail:
          'While you’re spelling, a tap on Space picks the first candidate.',
      },
      swipeSymbol: {
        title: 'Swipe up for symbols',
        detail: 'Types the small symbol printed on the key.',
      },
      holdKey: {
        title: 'Hold for more',
        detail:
          'Hold a key for accents. Hold a learned candidate to forget it.',
      },
    },
  },
  'zh-Hans': {
    title: '缓冲区与手势',
    introduction:
      '缓冲区是按键上方的草稿纸。可以先在这里写好、调序、翻译或润色，确认后再上屏。键盘收起时草稿会清空。',
    bufferSection: '缓冲区',
    keysSection: '按键',
    tips: {
      openBuffer: {
        title: '打开与收起',
        detail: '双指在按键上向上或向下滑动，或轻点缓冲区按钮。',
      },
      insertBlock: {
        title: '轻点文本块即可上屏',
        detail: '按住文本块或“上屏”键一秒，全部上屏。上屏不会替你发出消息。',
      },
      importField: {
        title: '捏合空格键导入',
        detail: '把输入框里已有的文字复制到缓冲区，原文保持不变。',
      },
      moveCaret: {
        title: '拖动空格键移动光标',
        detail: '输入编码时，轻点空格键选择第一个候选词。',
      },
      swipeSymbol: {
        title: '上滑输入符号',
        detail: '输入按键上方标注的小符号。',
      },
      holdKey: {
        title: '长按查看更多',
        detail: '长按按键可输入带声调的字母；长按学到的候选词可将它忘记。',
      },
    },
  },
  'zh-Hant': {
    title: '緩衝區與手勢',
    introduction:
      '緩衝區是按鍵上方的草稿紙。可以先在這裡寫好、調整順序、翻譯或潤飾，確認後再上屏。鍵盤收起時草稿會清空。',
    bufferSection: '緩衝區',
    keysSection: '按鍵',
    tips: {
      openBuffer: {
        title: '開啟與收起',
        detail: '雙指在按鍵上向上或向下滑動，或點一下緩衝區按鈕。',
      },
      insertBlock: {
        title: '點一下文字塊即可上屏',
        detail: '按住文字塊或「上屏」鍵一秒，全部上屏。上屏不會替你送出訊息。',
      },
      importField: {
        title: '捏合空白鍵匯入',
        detail: '把欄位裡已有的文字複製到緩衝區，原文保持不變。',
      },
      moveCaret: {
        title: '拖曳空白鍵移動游標',
        detail: '輸入編碼時，點一下空白鍵選擇第一個候選字。',
      },
      swipeSymbol: {
        title: '上滑輸入符號',
        detail: '輸入按鍵上方標示的小符號。',
      },
      holdKey: {
        title: '按住查看更多',
        detail: '按住按鍵可輸入帶聲調的字母；按住學到的候選字可將它忘記。',
      },
    },
  },
});
