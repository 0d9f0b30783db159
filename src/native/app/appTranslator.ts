import type { Translator } from '../../services/Translator';
import { getReferencePair } from '../../translation/languages';
import { translationMethods } from '../common/translationMethods';
import NativeSystemSetup from '../specs/NativeSystemSetup';

export const appTranslator: Translator = {
  ...translationMethods,
  downloadLanguage(language) {
    const { source, target } = getReferencePair(language);
    return NativeSystemSetup.downloadLanguagePair(source, target);
  },
  removeLanguage: () => NativeSystemSetup.openTranslationSettings(),
};
