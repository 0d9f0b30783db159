import { BUILTIN_SCHEMES } from '../storage/builtinSchemes';
import type { Scheme } from '../storage/models';
import { createTypingMode, type TypingDependencies } from './createTypingMode';
import { DirectTyping } from './DirectTyping';
import type { TypingMode } from './TypingMode';
import type { TypingOutput } from './TypingOutput';
import type { FieldTraits } from '../services/TextProxy';

const ENGLISH_SCHEME_ID = 'english';

export interface SchemeInEffect {
  scheme: Scheme;
  typing: TypingMode;
  failedScheme: Scheme | null;
}

/** Decides which scheme types in the current field, and keeps its engine between fields. */
export class SchemeSelector {
  activeSchemes: readonly Scheme[] = [];
  private schemes: readonly Scheme[] = BUILTIN_SCHEMES;
  /** At most one English and one Chinese entry, so that the 中/英 key rebuilds nothing. */
  private cachedModes: { scheme: Scheme; typing: TypingMode }[] = [];
  /** True in an email or URL field until the user chooses a scheme. It is not stored. */
  private prefersEnglish = false;
  private isSecure = false;

  constructor(
    private readonly output: TypingOutput,
    private readonly dependencies: TypingDependencies,
  ) {}

  reloadSchemes(): void {
    this.schemes = this.dependencies.storage.schemes.listSchemes();
    this.activeSchemes = this.schemes.filter(scheme => scheme.active);
    this.clearCache();
  }

  clearCache(): void {
    this.cachedModes = [];
  }

  /** Plain keys with no engine, for a hidden keyboard or a secure field. */
  getIdleScheme(): SchemeInEffect {
    return {
      scheme: this.getEnglishScheme(),
      typing: new DirectTyping(this.output),
      failedScheme: null,
    };
  }

  setField({ kind, isSecure }: FieldTraits): void {
    this.prefersEnglish = kind === 'email' || kind === 'url';
    this.isSecure = isSecure;
  }

  selectScheme(schemeId: string): void {
    this.prefersEnglish = false;
    this.dependencies.storage.settings.updateSettings(
      schemeId === ENGLISH_SCHEME_ID
        ? { currentSchemeId: schemeId }
        : { currentSchemeId: schemeId, lastChineseSchemeId: schemeId },
    );
  }

  /** The scheme that the 中/英 key switches to from `scheme`. */
  getAlternateScheme(scheme: Scheme): Scheme {
    if (scheme.kind !== 'english') {
      return this.getEnglishScheme();
    }
    const { lastChineseSchemeId } =
      this.dependencies.storage.settings.getState();
    const chineseSchemes = this.activeSchemes.filter(
      ({ kind }) => kind !== 'english',
    );
    return (
      chineseSchemes.find(({ id }) => id === lastChineseSchemeId) ??
      chineseSchemes[0] ??
      scheme
    );
  }

  /** Falls back to the next active scheme, and finally to plain keys, when a dictionary cannot be opened. */
  resolveScheme(): SchemeInEffect {
    let failedScheme: Scheme | null = null;
    for (const scheme of this.isSecure ? [] : this.listSchemesByPreference()) {
      try {
        return { scheme, typing: this.getTypingMode(scheme), failedScheme };
      } catch {
        failedScheme ??= scheme;
      }
    }
    return { ...this.getIdleScheme(), failedScheme };
  }

  private listSchemesByPreference(): Scheme[] {
    const { currentSchemeId } = this.dependencies.storage.settings.getState();
    const { activeSchemes } = this;
    // The 中/英 key reaches English even when it is not among the active schemes.
    if (this.prefersEnglish || currentSchemeId === ENGLISH_SCHEME_ID) {
      return [this.getEnglishScheme()];
    }
    return [
      ...activeSchemes.filter(({ id }) => id === currentSchemeId),
      ...activeSchemes.filter(({ id }) => id !== currentSchemeId),
    ];
  }

  private getEnglishScheme(): Scheme {
    return this.schemes.filter(({ id }) => id === ENGLISH_SCHEME_ID)[0];
  }

  private getTypingMode(scheme: Scheme): TypingMode {
    const cachedMode = this.cachedModes.find(mode => mode.scheme === scheme);
    if (cachedMode) {
      return cachedMode.typing;
    }
    const typing = createTypingMode(scheme, this.output, this.dependencies);
    const otherLanguageModes = this.cachedModes.filter(
      mode => (mode.scheme.kind === 'english') !== (scheme.kind === 'english'),
    );
    this.cachedModes = [...otherLanguageModes, { scheme, typing }];
    return typing;
  }
}
