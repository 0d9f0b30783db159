import type { UserPhrase } from '../../storage/models';

export class UserPhraseIndex {
  private readonly textsByKeys = new Map<string, string[]>();

  /** `getKeys` converts a phrase's code to the keys that type it. */
  constructor(
    phrases: readonly UserPhrase[],
    getKeys: (code: string) => string = code => code,
  ) {
    for (const { code, text } of phrases) {
      const keys = getKeys(code);
      this.textsByKeys.set(keys, [...this.findTexts(keys), text]);
    }
  }

  findTexts(keys: string): readonly string[] {
    return this.textsByKeys.get(keys) ?? [];
  }

  hasLongerCode(keys: string): boolean {
    return Array.from(this.textsByKeys.keys()).some(
      code => code.length > keys.length && code.startsWith(keys),
    );
  }
}
