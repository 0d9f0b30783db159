import type { Translator } from '../../services/Translator';
import { translationMethods } from '../common/translationMethods';
import NativeSystemSetup from '../specs/NativeSystemSetup';

export const appTranslator: Translator = {
  ...translationMethods,
  // The systems download pairs, never one language.
  downloadLanguage: language =>
    NativeSystemSetup.downloadLanguagePair(
      language,
      language === 'en' ? 'zh-Hans' : 'en',
    ),
  removeLanguage: () => NativeSystemSetup.openTranslationSettings(),
};
