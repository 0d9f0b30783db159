import { isSingleCharacter } from '../../isSingleCharacter';

/** librime's threshold: a rarer reading of a character takes no part in encoding phrases. */
const MIN_WEIGHT_SHARE = 0.05;

/** The codes of single characters, from which phrases without a code are encoded. */
export class CharacterCodes {
  private readonly weights = new Map<string, Map<string, number>>();
  private readonly stems = new Map<string, Set<string>>();
  private readonly codes = new Map<string, readonly string[]>();

  constructor(private readonly isExcluded: (code: string) => boolean) {}

  /** Ignores a phrase. All rows must be added before the first `getCodes`. */
  addRow(text: string, code: string, weight: number, stem: string): void {
    if (!isSingleCharacter(text) || code.includes(' ')) {
      return;
    }
    const weights = this.weights.get(text) ?? new Map<string, number>();
    this.weights.set(text, weights.set(code, weights.get(code) ?? weight));
    if (stem !== '') {
      this.stems.set(
        text,
        (this.stems.get(text) ?? new Set<string>()).add(stem),
      );
    }
  }

  /** The character's stems when it has any, or else its frequent codes. */
  getCodes(character: string): readonly string[] {
    let codes = this.codes.get(character);
    if (codes === undefined) {
      codes = [
        ...(this.stems.get(character) ?? this.listFrequentCodes(character)),
      ].filter(code => !this.isExcluded(code));
      this.codes.set(character, codes);
    }
    return codes;
  }

  private listFrequentCodes(character: string): string[] {
    const readings = [...(this.weights.get(character) ?? [])].map(
      ([code, weight]) => ({ code, weight: Math.max(0, weight) }),
    );
    const totalWeight = readings.reduce((sum, { weight }) => sum + weight, 0);
    return readings
      .filter(({ weight }) => weight >= totalWeight * MIN_WEIGHT_SHARE)
      .sort((left, right) => right.weight - left.weight)
      .map(({ code }) => code);
  }
}
