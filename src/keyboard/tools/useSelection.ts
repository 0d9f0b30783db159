import { joinBlocks } from '../../buffer/draft/blocks';
import { useBufferState } from '../buffer/useBuffer';

const MAX_EXCERPT_LENGTH = 400;

/** The blocks that a tool would act on. `excerpt` is empty when they hold no text. */
export function useSelection() {
  const blocks = useBufferState(state => state.draft.blocks);
  const selectedIds = useBufferState(state => state.selectedIds);
  const text = joinBlocks(
    blocks.filter(({ id }) => selectedIds.has(id)),
  ).trim();
  return {
    isBufferEmpty: blocks.length === 0,
    blockCount: selectedIds.size,
    excerpt:
      text.length > MAX_EXCERPT_LENGTH
        ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
        : text,
  };
}
