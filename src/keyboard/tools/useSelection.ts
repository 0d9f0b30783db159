import { joinBlocks } from '../../buffer/draft/blocks';
import { getClipPreview } from '../../clipboard/getClipPreview';
import { useBufferState } from '../buffer/useBuffer';

/** The blocks that a tool would act on. `excerpt` is empty when they hold no text. */
export function useSelection() {
  const blocks = useBufferState(state => state.draft.blocks);
  const selectedIds = useBufferState(state => state.selectedIds);
  const text = joinBlocks(blocks.filter(({ id }) => selectedIds.has(id)));
  return {
    isBufferEmpty: blocks.length === 0,
    blockCount: selectedIds.size,
    excerpt: getClipPreview(text),
  };
}
