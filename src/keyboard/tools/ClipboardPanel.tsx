import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore, useStoreState } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { commonStrings } from '../../localization/commonStrings';
import { toolStrings } from '../../localization/toolStrings';
import { NoticeText } from '../buffer/NoticeText';
import { useBufferAction } from '../buffer/useBuffer';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelFrame } from '../components/PanelFrame';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { usePalette } from '../usePalette';
import { ClipRow } from './ClipRow';
import { useTools } from './useTools';

export function ClipboardPanel() {
  const { host, PasteControl } = useKeyboardRuntime().services;
  const tools = useTools();
  const palette = usePalette();
  const strings = useStrings(toolStrings);
  const common = useStrings(commonStrings);
  const title = useStrings(bufferStrings).tools.clipboard;
  const runAction = useBufferAction();
  const { entries, notice } = useStoreState(tools.clipboard.state);
  const hasFullAccess = useStore(host, state => state.hasFullAccess);
  const [isConfirmingClear, setConfirmingClear] = useState(false);

  if (isConfirmingClear) {
    return (
      <PanelFrame testID="clipboard-panel">
        <PanelMessage
          icon="trash-outline"
          title={strings.clearClipsQuestion}
          detail={strings.clearClipsDetail}
          isError
        >
          <KeyboardButton
            label={common.cancel}
            variant="tinted"
            style={styles.answer}
            onPress={() => setConfirmingClear(false)}
          />
          <KeyboardButton
            testID="clip-confirm-clear"
            label={strings.clearClips}
            variant="primary"
            style={styles.answer}
            onPress={() => {
              setConfirmingClear(false);
              tools.clipboard.clearEntries();
            }}
          />
        </PanelMessage>
      </PanelFrame>
    );
  }

  const pasteControl = hasFullAccess ? (
    <PasteControl
      label={strings.paste}
      backgroundColor={palette.accentFill}
      foregroundColor={palette.onAccentFill}
      style={styles.paste}
      onPaste={text => runAction(() => tools.pasteText(text))}
    />
  ) : (
    <KeyboardButton
      label={strings.paste}
      icon="lock-closed"
      variant="primary"
      disabled
      onPress={() => {}}
    />
  );

  return (
    <PanelFrame
      testID="clipboard-panel"
      title={title}
      onClose={() => tools.closePanel()}
      headerContent={
        <>
          {hasFullAccess && entries.length > 0 && (
            <KeyboardButton
              testID="clip-clear"
              label={strings.clearClips}
              onPress={() => setConfirmingClear(true)}
            />
          )}
          {pasteControl}
        </>
      }
    >
      {!hasFullAccess && <NoticeText text={strings.pasteNeedsFullAccess} />}
      {notice && <NoticeText text={strings.clipboardNotices[notice]} isError />}
      {entries.length === 0 ? (
        <PanelMessage
          icon="clipboard-outline"
          title={strings.noClips}
          detail={strings.noClipsHint}
        />
      ) : (
        <FlatList
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => (
            <ClipRow entry={item} canDelete={hasFullAccess} />
          )}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      )}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  paste: { width: 92, height: 36, marginHorizontal: 3 },
  answer: { minWidth: 110 },
  list: { gap: 5, paddingHorizontal: 7, paddingTop: 2, paddingBottom: 7 },
});
