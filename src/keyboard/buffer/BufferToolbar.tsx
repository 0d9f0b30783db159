import { StyleSheet, View } from 'react-native';
import {
  usesSelection,
  type ToolPanelState,
} from '../../buffer/tools/toolState';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { commonStrings } from '../../localization/commonStrings';
import type { BufferToolId } from '../../storage/settings';
import { KeyboardButton } from '../components/KeyboardButton';
import type { IconName } from '../components/KeyboardIcon';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSetting } from '../useSetting';
import { useToolsState } from '../useToolsState';
import { SendButton } from './SendButton';
import { useBufferAction, useBufferState } from './useBuffer';
import { useBufferLayout } from './useBufferHeight';

const TOOL_ICONS: Record<BufferToolId, IconName> = {
  translate: 'language-outline',
  ai: 'sparkles-outline',
  clipboard: 'clipboard-outline',
  importField: 'enter-outline',
};

function getActiveToolId(panel: ToolPanelState | null): BufferToolId | null {
  if (panel === null) {
    return null;
  }
  if (panel.kind === 'translate' || panel.kind === 'clipboard') {
    return panel.kind;
  }
  return ('job' in panel && panel.job?.kind) || 'ai';
}

export function BufferToolbar() {
  const { session, tools, services } = useKeyboardRuntime();
  const strings = useStrings(bufferStrings);
  const common = useStrings(commonStrings);
  const runAction = useBufferAction();
  const enabledTools = useSetting('bufferTools').filter(tool => tool.enabled);
  const hasFullAccess = useStore(services.host, state => state.hasFullAccess);
  const activeToolId = useToolsState(state => getActiveToolId(state.panel));
  const isSelecting = useToolsState(state => usesSelection(state.panel));
  const isEditing = useBufferState(state => state.isEditing);
  const hasBlocks = useBufferState(state => state.draft.blocks.length > 0);
  const canUndo = useBufferState(state => state.canUndo);
  const canRedo = useBufferState(state => state.canRedo);
  const isNarrow = useBufferLayout() === 'narrow';

  const toolActions: Record<BufferToolId, () => void> = {
    translate: () => tools?.openTranslate(),
    ai: () => tools?.openPresets(),
    clipboard: () => tools?.openClipboard(),
    importField: () => session.importField(),
  };

  return (
    <View style={styles.row}>
      {enabledTools.map(({ id }) => (
        <KeyboardButton
          key={id}
          testID={`buffer-tool-${id}`}
          label={strings.tools[id]}
          icon={TOOL_ICONS[id]}
          isIconOnly
          variant={id === activeToolId ? 'tinted' : 'plain'}
          isSelected={id === activeToolId}
          isDimmed={id === 'ai' && !hasFullAccess}
          onPress={() =>
            id === activeToolId
              ? tools?.closePanel()
              : runAction(toolActions[id])
          }
        />
      ))}
      {!isEditing && (
        <KeyboardButton
          testID="buffer-edit"
          label={common.edit}
          icon="create-outline"
          isIconOnly
          disabled={isSelecting || !(hasBlocks || canRedo)}
          onPress={() => runAction(buffer => buffer.setEditing(true))}
        />
      )}
      <KeyboardButton
        testID="buffer-undo"
        label={common.undo}
        icon="arrow-undo-outline"
        isIconOnly
        disabled={isSelecting || !canUndo}
        onPress={() => runAction(({ editor }) => editor.undo())}
      />
      {isEditing && (
        <KeyboardButton
          testID="buffer-redo"
          label={strings.redo}
          icon="arrow-redo-outline"
          isIconOnly
          disabled={isSelecting || !canRedo}
          onPress={() => runAction(({ editor }) => editor.redo())}
        />
      )}
      <View style={styles.spacer} />
      {isEditing ? (
        <KeyboardButton
          testID="buffer-done"
          label={common.done}
          icon="checkmark"
          isIconOnly={isNarrow}
          variant="primary"
          disabled={isSelecting}
          style={!isNarrow && styles.done}
          onPress={() => session.buffer.setEditing(false)}
        />
      ) : (
        <SendButton isIconOnly={isNarrow} isBlocked={isSelecting === true} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spacer: { flexGrow: 1 },
  done: { marginRight: 3 },
});
