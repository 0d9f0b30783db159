import type { Translator } from '../../services/Translator';
import NativeTranslation from '../specs/NativeTranslation';

/** The part of `Translator` that also works in the keyboard. */
export const translationMethods: Pick<
  Translator,
  'getAvailability' | 'translateText'
> = {
  getAvailability: ({ source, target }) =>
    NativeTranslation.getAvailability(source, target),
  translateText: (text, { source, target }) =>
    NativeTranslation.translateText(text, source, target),
};
