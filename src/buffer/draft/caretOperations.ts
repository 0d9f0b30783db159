import { getFirstGrapheme, getLastGrapheme } from '../../text/graphemes';
import { canSplitAtCaret, splitAtCaret } from './blockOperations';
import {
  createBlock,
  getCaretAtEnd,
  spliceBlocks,
  type BufferBlock,
  type Caret,
  type Draft,
} from './blocks';
import { appendClauses, isClauseComplete } from './segmentation';

// Each operation returns `draft` itself when it changes nothing.

/** The text of the caret's block on both sides of the caret. */
export function getCaretContext({ blocks, caret }: Draft) {
  if (caret.offset === null) {
    return { before: '', after: '' };
  }
  const { text } = blocks[caret.blockIndex];
  return {
    before: text.slice(0, caret.offset),
    after: text.slice(caret.offset),
  };
}

/** Enough to hold a sentence start or an opening quote. */
const PRECEDING_TEXT_LENGTH = 200;

/**
 * The end of what precedes the caret's block: `fieldText`, then the earlier blocks. Unless it is empty it ends with
 * whitespace, so that a correction never joins the words of two blocks.
 */
export function getPrecedingText(
  { blocks, caret }: Draft,
  fieldText: string,
): string {
  let text = '';
  for (
    let index = caret.blockIndex - 1;
    index >= 0 && text.length < PRECEDING_TEXT_LENGTH;
    index--
  ) {
    text = blocks[index].text + text;
  }
  text = (fieldText + text).slice(-PRECEDING_TEXT_LENGTH);
  return /\S$/.test(text) ? `${text} ` : text;
}

export function insertAtCaret(draft: Draft, text: string): Draft {
  if (text === '') {
    return draft;
  }
  const { blockIndex, offset } = draft.caret;
  const { before, after } = getCaretContext(draft);
  const block =
    offset === null ? createBlock('', 'typed') : draft.blocks[blockIndex];
  const [firstPiece, ...laterPieces] =
    block.origin === 'typed' && after === ''
      ? appendClauses(before, text)
      : [before + text + after];
  const blocks = spliceBlocks(
    draft.blocks,
    blockIndex,
    offset === null ? 0 : 1,
    [
      { ...block, text: firstPiece },
      ...laterPieces.map(piece => createBlock(piece, 'typed')),
    ],
  );
  const lastIndex = blockIndex + laterPieces.length;
  return {
    blocks,
    caret: {
      blockIndex: lastIndex,
      offset: blocks[lastIndex].text.length - after.length,
    },
  };
}

function stepBackward(blocks: readonly BufferBlock[], caret: Caret): Caret {
  const { blockIndex, offset } = caret;
  if (offset === null || offset === 0) {
    return blockIndex === 0
      ? caret
      : stepBackward(blocks, getCaretAtEnd(blocks, blockIndex - 1));
  }
  const grapheme = getLastGrapheme(blocks[blockIndex].text.slice(0, offset));
  return { blockIndex, offset: offset - grapheme.length };
}

function stepForward(blocks: readonly BufferBlock[], caret: Caret): Caret {
  const { blockIndex } = caret;
  const offset = caret.offset ?? 0;
  const after = blocks[blockIndex]?.text.slice(offset) ?? '';
  if (after !== '') {
    return { blockIndex, offset: offset + getFirstGrapheme(after).length };
  }
  return blockIndex + 1 < blocks.length
    ? stepForward(blocks, { blockIndex: blockIndex + 1, offset: 0 })
    : caret;
}

export function moveCaretBy(draft: Draft, graphemeCount: number): Draft {
  const step = graphemeCount < 0 ? stepBackward : stepForward;
  let { caret } = draft;
  for (let index = 0; index < Math.abs(graphemeCount); index++) {
    caret = step(draft.blocks, caret);
  }
  return caret === draft.caret ? draft : { ...draft, caret };
}

export function deleteBeforeCaret(draft: Draft): Draft {
  const moved = moveCaretBy(draft, -1);
  if (moved === draft) {
    return draft;
  }
  const { caret } = moved;
  const { before, after } = getCaretContext(moved);
  const text = before + after.slice(getFirstGrapheme(after).length);
  if (text !== '') {
    const block = { ...draft.blocks[caret.blockIndex], text };
    return {
      blocks: spliceBlocks(draft.blocks, caret.blockIndex, 1, [block]),
      caret,
    };
  }
  const blocks = spliceBlocks(draft.blocks, caret.blockIndex, 1, []);
  const previous: BufferBlock | undefined = blocks[caret.blockIndex - 1];
  // A block that Return ended stays ended.
  const continuesTypedBlock =
    previous?.origin === 'typed' && isClauseComplete(previous.text);
  return {
    blocks,
    caret: continuesTypedBlock
      ? getCaretAtEnd(blocks, caret.blockIndex - 1)
      : { blockIndex: caret.blockIndex, offset: null },
  };
}

/** Splits the caret's block, or leaves it when the caret is at one of its ends. */
export function endBlockAtCaret(draft: Draft): Draft {
  const { blockIndex, offset } = draft.caret;
  if (offset === null || canSplitAtCaret(draft)) {
    return splitAtCaret(draft);
  }
  const nextIndex = offset === 0 ? blockIndex : blockIndex + 1;
  return { ...draft, caret: { blockIndex: nextIndex, offset: null } };
}
