export interface DictEntry {
  /** A table code, or syllables separated by single spaces. */
  code: string;
  text: string;
  /** Higher ranks first. May be negative or fractional. */
  weight: number;
}

export type AddEntry = (entry: DictEntry) => void;
