import {
  BLOCK_ORIGINS,
  createBlock,
  getCaretAtEnd,
  joinBlocks,
  spliceBlocks,
  type BlockOrigin,
  type BufferBlock,
  type Draft,
} from './blocks';
import { splitSentences } from './segmentation';

// Each operation returns `draft` itself when it changes nothing.

/** Adds one block for each sentence of `text` at `index`, and leaves the caret after them. */
export function addSentences(
  draft: Draft,
  index: number,
  text: string,
  origin: BlockOrigin,
): Draft {
  if (text === '') {
    return draft;
  }
  const added = splitSentences(text).map(piece => createBlock(piece, origin));
  return {
    blocks: spliceBlocks(draft.blocks, index, 0, added),
    caret: { blockIndex: index + added.length, offset: null },
  };
}

export function removeBlocks(draft: Draft, ids: ReadonlySet<string>): Draft {
  const isKept = (block: BufferBlock) => !ids.has(block.id);
  const blocks = draft.blocks.filter(isKept);
  if (blocks.length === draft.blocks.length) {
    return draft;
  }
  const { blockIndex, offset } = draft.caret;
  return {
    blocks,
    caret: {
      blockIndex: draft.blocks.slice(0, blockIndex).filter(isKept).length,
      offset:
        offset !== null && isKept(draft.blocks[blockIndex]) ? offset : null,
    },
  };
}

/** Joins the blocks with these `ids`, in order, at the index of the first. */
export function mergeBlocks(draft: Draft, ids: ReadonlySet<string>): Draft {
  const sources = draft.blocks.filter(block => ids.has(block.id));
  if (sources.length < 2) {
    return draft;
  }
  const origins = new Set(sources.map(block => block.origin));
  const origin = BLOCK_ORIGINS.reduce((highest, candidate) =>
    origins.has(candidate) ? candidate : highest,
  );
  const index = draft.blocks.indexOf(sources[0]);
  const blocks = spliceBlocks(removeBlocks(draft, ids).blocks, index, 0, [
    createBlock(joinBlocks(sources), origin),
  ]);
  return { blocks, caret: getCaretAtEnd(blocks, index) };
}

export function canSplitAtCaret({ blocks, caret }: Draft): boolean {
  return (
    caret.offset !== null &&
    caret.offset > 0 &&
    caret.offset < blocks[caret.blockIndex].text.length
  );
}

export function splitAtCaret(draft: Draft): Draft {
  const { blockIndex, offset } = draft.caret;
  if (offset === null || !canSplitAtCaret(draft)) {
    return draft;
  }
  const { text, origin } = draft.blocks[blockIndex];
  return {
    blocks: spliceBlocks(draft.blocks, blockIndex, 1, [
      createBlock(text.slice(0, offset), origin),
      createBlock(text.slice(offset), origin),
    ]),
    caret: { blockIndex: blockIndex + 1, offset: 0 },
  };
}

/** Moves the block to `targetIndex` of the resulting draft, and the caret to the block's end. */
export function moveBlock(
  draft: Draft,
  id: string,
  targetIndex: number,
): Draft {
  const index = draft.blocks.findIndex(block => block.id === id);
  const isInRange = targetIndex >= 0 && targetIndex < draft.blocks.length;
  if (index < 0 || !isInRange || index === targetIndex) {
    return draft;
  }
  const others = spliceBlocks(draft.blocks, index, 1, []);
  const blocks = spliceBlocks(others, targetIndex, 0, [draft.blocks[index]]);
  return { blocks, caret: getCaretAtEnd(blocks, targetIndex) };
}

/** Prefixes the block at `index`, if there is one, with `text`. */
export function prefixBlock(draft: Draft, index: number, text: string): Draft {
  if (text === '' || index >= draft.blocks.length) {
    return draft;
  }
  const block = draft.blocks[index];
  const { blockIndex, offset } = draft.caret;
  return {
    blocks: spliceBlocks(draft.blocks, index, 1, [
      { ...block, text: text + block.text },
    ]),
    caret:
      blockIndex === index && offset !== null
        ? { blockIndex, offset: offset + text.length }
        : draft.caret,
  };
}
