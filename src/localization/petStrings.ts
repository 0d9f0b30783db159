import { defineStrings } from './defineStrings';

export const petStrings = defineStrings({
  en: {
    names: {
      light: 'Plain light',
      panda: 'Panda',
      cat: 'Cat',
      fox: 'Fox',
      penguin: 'Penguin',
      turtle: 'Turtle',
      rabbit: 'Rabbit',
    },
    states: {
      idle: 'Idle',
      typing: 'Typing',
      waiting: 'Waiting',
      ready: 'Ready',
      failed: 'Failed',
    },
  },
  'zh-Hans': {
    names: {
      light: '指示灯',
      panda: '熊猫',
      cat: '小猫',
      fox: '狐狸',
      penguin: '企鹅',
      turtle: '乌龟',
      rabbit: '兔子',
    },
    states: {
      idle: '空闲',
      typing: '输入中',
      waiting: '等待中',
      ready: '已就绪',
      failed: '出错了',
    },
  },
  'zh-Hant': {
    names: {
      light: '指示燈',
      panda: '貓熊',
      cat: '小貓',
      fox: '狐狸',
      penguin: '企鵝',
      turtle: '烏龜',
      rabbit: '兔子',
    },
    states: {
      idle: '閒置',
      typing: '輸入中',
      waiting: '等待中',
      ready: '已就緒',
      failed: '出錯了',
    },
  },
});
