import type { BufferBlock, Draft } from '../../buffer/draft/blocks';
import { getLastGrapheme } from '../../text/graphemes';

/** UTF-16 units drawn at once. A full Buffer would otherwise mount thousands of native views. */
export const WINDOW_LENGTH = 600;

/** A block that overhangs the window by less than this is drawn whole. */
const MAX_OVERHANG_LENGTH = 200;

/** The drawn part of a block. */
export interface Fragment {
  block: BufferBlock;
  index: number;
  start: number;
  end: number;
}

function getTextLength(blocks: readonly BufferBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.text.length, 0);
}

export function clampWindowStart(draft: Draft, windowStart: number): number {
  const maxStart = getTextLength(draft.blocks) - WINDOW_LENGTH;
  return Math.max(0, Math.min(windowStart, maxStart));
}

/** Returns `windowStart` when that window holds the caret, else the start of a window centred on it. */
export function followCaret(draft: Draft, windowStart: number): number {
  const { blockIndex, offset } = draft.caret;
  const caretOffset =
    getTextLength(draft.blocks.slice(0, blockIndex)) + (offset ?? 0);
  const isInside =
    caretOffset >= windowStart && caretOffset <= windowStart + WINDOW_LENGTH;
  return isInside ? windowStart : caretOffset - WINDOW_LENGTH / 2;
}

function getGraphemeStart(text: string, offset: number): number {
  return offset + 1 - getLastGrapheme(text.slice(0, offset + 1)).length;
}

export function getFragments(draft: Draft, windowStart: number): Fragment[] {
  const fragments: Fragment[] = [];
  let blockStart = 0;
  draft.blocks.forEach((block, index) => {
    const { text } = block;
    const start = windowStart - blockStart;
    const end = start + WINDOW_LENGTH;
    blockStart += text.length;
    if (start < text.length && end > 0) {
      fragments.push({
        block,
        index,
        start: start > MAX_OVERHANG_LENGTH ? getGraphemeStart(text, start) : 0,
        end:
          text.length - end > MAX_OVERHANG_LENGTH
            ? getGraphemeStart(text, end)
            : text.length,
      });
    }
  });
  return fragments;
}
