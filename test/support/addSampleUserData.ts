import type { AppStorage } from '../../src/storage/repositories';

/** Writes one of everything that a backup holds. */
export function addSampleUserData(storage: AppStorage): void {
  storage.settings.updateSettings({
    theme: 'jade',
    shortcutActions: ['preset:mine', 'hide'],
  });
  storage.schemes.updateScheme('doublePinyin', {
    active: true,
    fuzzyPairs: ['z-zh'],
  });
  storage.layouts.saveCustomKeys('standard', [
    { row: 0, col: 0, label: 'Q', output: 'q', swipeOutput: '€' },
  ]);
  storage.chordMappings.saveMapping({
    id: 'chord',
    keys: ['f', 'j'],
    output: '好的',
    schemeId: 'naturalCode',
  });
  storage.userPhrases.savePhrase({
    id: 'phrase',
    code: 'dz',
    text: '中山路 1 号 👋',
  });
  storage.ai.savePreset({
    id: 'mine',
    name: 'Haiku',
    instruction: 'Write a haiku.\nBe brief.',
  });
  storage.ai.deletePreset('formal');
  storage.learnedWords.addWord({
    codeSpace: 'pinyin',
    code: 'nan qiang',
    text: '南墙',
  });
  storage.learning.recordAssociation('南墙', '不');
  storage.statistics.recordCharacters('pinyin', 12);
}
