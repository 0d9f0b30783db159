import { defineStrings } from './defineStrings';

/** One hint for each gesture that has no visible control of its own. */
export const hintStrings = defineStrings({
  en: {
    swipeSymbol: 'Swipe up on a letter to type its digit or symbol',
    longPress: 'Hold a key for accents and more symbols',
    spaceCaret: 'Drag along Space to move the cursor',
    spaceCandidates: 'Drag along Space to pick a candidate',
    compositionCaret: 'Tap the letters above the candidates to fix one',
    forgetWord: 'Hold a learned word to forget it',
    bufferSlide:
      'Slide two fingers up or down on the keys to open or close the Buffer',
    pinchImport: 'Pinch on Space to bring the field’s text into the Buffer',
    chord:
      'Left thumb for the initial, right thumb for the final, then lift both',
  },
  'zh-Hans': {
    swipeSymbol: '在字母键上向上滑，直接输入数字和符号',
    longPress: '长按按键，可选声调字母和更多符号',
    spaceCaret: '在空格键上左右滑动，可移动光标',
    spaceCandidates: '在空格键上左右滑动选词，松手上屏',
    compositionCaret: '点候选词上方的字母，可修改打错的那个',
    forgetWord: '长按自学的词，可将它删除',
    bufferSlide: '双指在键盘上下滑动，可打开或收起缓冲区',
    pinchImport: '在空格键上双指捏合，把输入框文字导入缓冲区',
    chord: '左手按声母，右手按韵母，一起松开',
  },
  'zh-Hant': {
    swipeSymbol: '在字母鍵上向上滑，直接輸入數字和符號',
    longPress: '長按按鍵，可選聲調字母和更多符號',
    spaceCaret: '在空白鍵上左右滑動，可移動游標',
    spaceCandidates: '在空白鍵上左右滑動選字，放開即輸入',
    compositionCaret: '點候選字上方的字母，可修改打錯的那個',
    forgetWord: '長按自學的詞，可將它刪除',
    bufferSlide: '雙指在鍵盤上下滑動，可開啟或收合緩衝區',
    pinchImport: '在空白鍵上雙指捏合，把輸入欄文字匯入緩衝區',
    chord: '左手按聲母，右手按韻母，一起放開',
  },
});

export type HintId = keyof (typeof hintStrings)['en'];
