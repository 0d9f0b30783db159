export type KeyType =
  /** Goes through the engine. */
  | 'character'
  /** Inserts `output` literally. */
  | 'text'
  | 'space'
  | 'delete'
  | 'return'
  | 'shift'
  | 'language'
  | 'globe'
  | 'emoji'
  | 'symbols'
  /** Clears the composition. */
  | 'clear'
  /** The nine-key column, which handles its own touches. */
  | 'spellings'
  | PageId;

export type PageId = 'letters' | 'numbers' | 'numberPad';

/** A condition under which a key has other content. */
export type VariantName =
  'chinese' | 'email' | 'url' | 'phone' | 'noGlobe' | 'secureNoGlobe';

export interface KeyContent {
  type: KeyType;
  output: string;
  label: string;
  /** What a swipe up inserts, shown as the key's hint; empty for none. */
  swipeOutput: string;
  /** What a long press offers. */
  alternates: readonly string[];
}

interface KeyPlacement {
  /** In columns. */
  width: number;
  /** The empty columns before the key. */
  offset: number;
  rowSpan: number;
}

/** The format of `keyboards/*.json`. A key defaults to a one-column `character` key labelled with its output. */
export interface LayoutDefinition {
  columnCount: number;
  rows: KeyDefinition[][];
}

export interface KeyDefinition extends Partial<KeyContent & KeyPlacement> {
  variants?: Partial<Record<VariantName, Partial<KeyContent>>>;
}

export interface Key extends KeyContent, KeyPlacement {
  /** Unique in its layout: the bundled output of a character or text key, else the key's type. */
  id: string;
}

export interface Layout {
  columnCount: number;
  rows: readonly (readonly Key[])[];
}

export function isOutputKey(key: Pick<Key, 'type'>): boolean {
  return key.type === 'character' || key.type === 'text';
}
