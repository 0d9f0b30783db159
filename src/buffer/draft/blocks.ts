/** In ascending precedence: a merged block takes the origin with the highest index. */
export const BLOCK_ORIGINS = [
  'typed',
  'imported',
  'clipboard',
  'translation',
  'ai',
] as const;

export type BlockOrigin = (typeof BLOCK_ORIGINS)[number];

export type ResultOrigin = Extract<BlockOrigin, 'translation' | 'ai'>;

/** A block's order is its index in the draft. `text` is never empty. */
export interface BufferBlock {
  readonly id: string;
  readonly text: string;
  readonly origin: BlockOrigin;
}

export interface Caret {
  readonly blockIndex: number;
  /** A UTF-16 offset in the block. Null puts the caret before the block, where typing starts a new one. */
  readonly offset: number | null;
}

export interface Draft {
  readonly blocks: readonly BufferBlock[];
  readonly caret: Caret;
  /** The source blocks of the result that the last edit added. */
  readonly resultSourceIds?: ReadonlySet<string>;
}

export const EMPTY_DRAFT: Draft = {
  blocks: [],
  caret: { blockIndex: 0, offset: null },
};

/** In code points. */
const MAX_BUFFER_CHARACTERS = 20_000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

let lastBlockNumber = 0;

export function createBlock(text: string, origin: BlockOrigin): BufferBlock {
  lastBlockNumber += 1;
  return { id: String(lastBlockNumber), text, origin };
}

export function isResultBlock({ origin }: BufferBlock): boolean {
  return origin === 'translation' || origin === 'ai';
}

export function joinBlocks(blocks: readonly BufferBlock[]): string {
  return blocks.map(block => block.text).join('');
}

export function hasCapacity(
  blocks: readonly BufferBlock[],
  addedText: string,
): boolean {
  const unitCount = blocks.reduce(
    (sum, block) => sum + block.text.length,
    addedText.length,
  );
  if (unitCount <= MAX_BUFFER_CHARACTERS) {
    return true;
  }
  // A code point has at most two units, so longer text needs no scan.
  if (unitCount > 2 * MAX_BUFFER_CHARACTERS) {
    return false;
  }
  const pairs = (joinBlocks(blocks) + addedText).match(SURROGATE_PAIR);
  return unitCount - (pairs?.length ?? 0) <= MAX_BUFFER_CHARACTERS;
}

export function spliceBlocks(
  blocks: readonly BufferBlock[],
  index: number,
  deleteCount: number,
  replacements: readonly BufferBlock[],
): BufferBlock[] {
  return blocks
    .slice(0, index)
    .concat(replacements, blocks.slice(index + deleteCount));
}

export function getCaretAtEnd(
  blocks: readonly BufferBlock[],
  blockIndex: number,
): Caret {
  return { blockIndex, offset: blocks[blockIndex].text.length };
}
