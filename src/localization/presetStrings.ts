import type { Language } from '../services/Environment';
import type { AiPreset, STARTER_PRESET_IDS } from '../storage/models';
import { defineStrings } from './defineStrings';

type StarterPresetId = (typeof STARTER_PRESET_IDS)[number];

const EN_RULES = 'Keep its language. Reply with the new text only.';
const HANS_RULES = '保持原文的语言，只回复修改后的文字。';
const HANT_RULES = '維持原文的語言，只回覆修改後的文字。';

export const presetStrings = defineStrings<
  Record<StarterPresetId, { name: string; instruction: string }>
>({
  en: {
    polish: {
      name: 'Polish',
      instruction: `Polish the text so that it reads clearly and naturally, with the same meaning and tone. ${EN_RULES}`,
    },
    rewrite: {
      name: 'Rewrite',
      instruction: `Rewrite the text in different words with the same meaning. ${EN_RULES}`,
    },
    shorten: {
      name: 'Shorten',
      instruction: `Make the text shorter without losing a key point. ${EN_RULES}`,
    },
    formal: {
      name: 'Formal',
      instruction: `Rewrite the text in a formal, polite tone that suits work. ${EN_RULES}`,
    },
    friendly: {
      name: 'Friendly',
      instruction: `Rewrite the text in a warm, relaxed tone. ${EN_RULES}`,
    },
    fixGrammar: {
      name: 'Fix grammar',
      instruction: `Correct the grammar, spelling and punctuation of the text and change nothing else. ${EN_RULES}`,
    },
  },
  'zh-Hans': {
    polish: {
      name: '润色',
      instruction: `润色这段文字，使其通顺自然，意思和语气不变。${HANS_RULES}`,
    },
    rewrite: {
      name: '改写',
      instruction: `换一种说法改写这段文字，意思不变。${HANS_RULES}`,
    },
    shorten: {
      name: '精简',
      instruction: `精简这段文字，保留全部要点。${HANS_RULES}`,
    },
    formal: {
      name: '正式',
      instruction: `把这段文字改得正式、礼貌，适合工作场合。${HANS_RULES}`,
    },
    friendly: {
      name: '亲切',
      instruction: `把这段文字改得亲切、轻松。${HANS_RULES}`,
    },
    fixGrammar: {
      name: '纠错',
      instruction: `改正这段文字的语病、错别字和标点，其余不要改动。${HANS_RULES}`,
    },
  },
  'zh-Hant': {
    polish: {
      name: '潤飾',
      instruction: `潤飾這段文字，使其通順自然，意思和語氣不變。${HANT_RULES}`,
    },
    rewrite: {
      name: '改寫',
      instruction: `換一種說法改寫這段文字，意思不變。${HANT_RULES}`,
    },
    shorten: {
      name: '精簡',
      instruction: `精簡這段文字，保留所有重點。${HANT_RULES}`,
    },
    formal: {
      name: '正式',
      instruction: `把這段文字改得正式、有禮，適合工作場合。${HANT_RULES}`,
    },
    friendly: {
      name: '親切',
      instruction: `把這段文字改得親切、輕鬆。${HANT_RULES}`,
    },
    fixGrammar: {
      name: '校正',
      instruction: `改正這段文字的語病、錯別字和標點，其餘不要更動。${HANT_RULES}`,
    },
  },
});

/** Only a starter preset has null fields. */
function getStarterText(preset: AiPreset, language: Language) {
  return presetStrings[language][preset.id as StarterPresetId];
}

export function getPresetName(preset: AiPreset, language: Language): string {
  return preset.name ?? getStarterText(preset, language).name;
}

export function getPresetInstruction(
  preset: AiPreset,
  language: Language,
): string {
  return preset.instruction ?? getStarterText(preset, language).instruction;
}
