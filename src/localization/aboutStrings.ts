import { defineStrings } from './defineStrings';

export const aboutStrings = defineStrings({
  en: {
    title: 'About',
    version: (version: string) => `Version ${version}`,
    storyTitle: 'Push, or knock?',
    story:
      'The Tang poet Jia Dao couldn’t decide whether the monk in his poem should push (推, tuī) the moonlit gate or knock (敲, qiāo) on it. Ever since, 推敲 has meant weighing your words.',
    licences: 'Licences',
    licencesCaption: 'Dictionaries and open-source software',
    dictionaries: 'Dictionaries',
    dictionariesNote:
      'The bundled dictionaries are compiled from these sources and remain under their licences.',
    software: 'Open-source software',
  },
  'zh-Hans': {
    title: '关于',
    version: version => `版本 ${version}`,
    storyTitle: '是“推”，还是“敲”？',
    story:
      '“鸟宿池边树，僧敲月下门。”唐代诗人贾岛曾为用“推”还是用“敲”反复斟酌。从此，“推敲”便指字斟句酌。',
    licences: '开源许可',
    licencesCaption: '词库与开源软件',
    dictionaries: '词库',
    dictionariesNote: '内置词库由以上来源编译而成，仍适用各自的许可证。',
    software: '开源软件',
  },
  'zh-Hant': {
    title: '關於',
    version: version => `版本 ${version}`,
    storyTitle: '是「推」，還是「敲」？',
    story:
      '「鳥宿池邊樹，僧敲月下門。」唐代詩人賈島曾為用「推」還是用「敲」反覆斟酌。從此，「推敲」便指字斟句酌。',
    licences: '授權資訊',
    licencesCaption: '詞庫與開放原始碼軟體',
    dictionaries: '詞庫',
    dictionariesNote: '內建詞庫由以上來源編譯而成，仍適用各自的授權條款。',
    software: '開放原始碼軟體',
  },
});
