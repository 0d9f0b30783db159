/** The sources of the files in dict/. `text` gives the version, the authors and the address of the source and its licence. */
export const DICTIONARY_SOURCES = [
  {
    name: 'libime',
    use: 'pinyin',
    licence: 'LGPL-2.1+',
    text: 'libime 1.0.16 and 1.1.10 © the Fcitx developers\n\nhttps://github.com/fcitx/libime\nhttps://www.gnu.org/licenses/old-licenses/lgpl-2.1.html',
  },
] as const;
