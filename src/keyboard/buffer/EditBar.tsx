import { StyleSheet, View } from 'react-native';
import type { BufferState } from '../../buffer/bufferState';
import { canSplitAtCaret } from '../../buffer/draft/blockOperations';
import { usesSelection } from '../../buffer/tools/toolState';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { commonStrings } from '../../localization/commonStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { useToolsState } from '../useToolsState';
import { useBufferAction, useBufferState } from './useBuffer';
import { useBufferLayout } from './useBufferHeight';

/** The selected blocks, or else the caret's block. */
function getSubjectIds({ draft, selectedIds }: BufferState) {
  const { blockIndex, offset } = draft.caret;
  return selectedIds.size > 0 || offset === null
    ? selectedIds
    : new Set([draft.blocks[blockIndex].id]);
}

export function EditBar() {
  const strings = useStrings(bufferStrings);
  const common = useStrings(commonStrings);
  const runAction = useBufferAction();
  const state = useBufferState(current => current);
  const isBlocked = useToolsState(({ panel }) => usesSelection(panel));
  const hasIcons = useBufferLayout() !== 'narrow';
  const { blocks } = state.draft;
  const ids = getSubjectIds(state);
  const index = ids.size === 1 ? blocks.findIndex(({ id }) => ids.has(id)) : -1;
  const moveBlock = (step: number) =>
    runAction(({ editor }) => editor.moveBlock(blocks[index].id, index + step));

  return (
    <View style={styles.row}>
      <KeyboardButton
        testID="buffer-merge"
        label={strings.merge}
        icon={hasIcons ? 'git-merge-outline' : undefined}
        variant="fill"
        disabled={isBlocked || ids.size < 2}
        style={styles.labelled}
        onPress={() => runAction(({ editor }) => editor.mergeBlocks(ids))}
      />
      <KeyboardButton
        testID="buffer-split"
        label={strings.split}
        icon={hasIcons ? 'cut-outline' : undefined}
        variant="fill"
        disabled={isBlocked || !canSplitAtCaret(state.draft)}
        style={styles.labelled}
        onPress={() => runAction(({ editor }) => editor.splitBlock())}
      />
      <KeyboardButton
        testID="buffer-move-earlier"
        label={strings.moveEarlier}
        icon="arrow-back"
        isIconOnly
        variant="fill"
        disabled={isBlocked || index < 1}
        onPress={() => moveBlock(-1)}
      />
      <KeyboardButton
        testID="buffer-move-later"
        label={strings.moveLater}
        icon="arrow-forward"
        isIconOnly
        variant="fill"
        disabled={isBlocked || index < 0 || index === blocks.length - 1}
        onPress={() => moveBlock(1)}
      />
      <KeyboardButton
        testID="buffer-delete"
        label={common.delete}
        icon={hasIcons ? 'trash-outline' : undefined}
        variant="fill"
        disabled={isBlocked || ids.size === 0}
        style={styles.labelled}
        onPress={() => runAction(({ editor }) => editor.deleteBlocks(ids))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 3 },
  labelled: { flexGrow: 1, flexShrink: 1 },
});
