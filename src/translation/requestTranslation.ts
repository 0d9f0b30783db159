import type {
  LanguagePair,
  PairAvailability,
  Translator,
} from '../services/Translator';

export type TranslationError =
  Exclude<PairAvailability, 'ready'> | 'translationFailed';

export type PairState = 'ready' | TranslationError;

/** Never rejects. */
export function getPairState(
  translator: Translator,
  pair: LanguagePair,
): Promise<PairState> {
  return translator.getAvailability(pair).catch(() => 'translationFailed');
}

/** Translates on the device, and only when the pair is ready. Never rejects. */
export async function requestTranslation(
  translator: Translator,
  text: string,
  pair: LanguagePair,
): Promise<{ text: string } | { error: TranslationError }> {
  const state = await getPairState(translator, pair);
  if (state !== 'ready') {
    return { error: state };
  }
  const result = await translator.translateText(text, pair).catch(() => '');
  return result.trim() === ''
    ? { error: 'translationFailed' }
    : { text: result };
}
