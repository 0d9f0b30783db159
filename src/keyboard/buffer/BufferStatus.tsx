import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { useToolsState } from '../useToolsState';
import { NoticeText } from './NoticeText';
import { useBufferAction, useBufferState } from './useBuffer';

/** The Buffer's notice, and the offer to keep a new result. */
export function BufferStatus() {
  const strings = useStrings(bufferStrings);
  const runAction = useBufferAction();
  const notice = useBufferState(state => state.notice);
  const replacesSelection = useBufferState(state => state.replacesSelection);
  const hasNewResult = useBufferState(
    state => state.draft.resultSourceIds !== undefined,
  );
  const isToolOpen = useToolsState(state => state.panel !== null);
  const offersResult = hasNewResult && !isToolOpen;

  const text =
    (notice && strings.notices[notice]) ||
    (replacesSelection && strings.replacesSelection) ||
    (offersResult && strings.resultReady);
  if (!text) {
    return null;
  }
  return (
    <View testID="buffer-status" style={styles.row}>
      <NoticeText
        text={text}
        isError={notice === 'limitReached' || notice === 'selectionInField'}
      />
      {offersResult && (
        <KeyboardButton
          testID="buffer-keep-result"
          label={strings.keepResult}
          icon="checkmark"
          variant="tinted"
          style={styles.action}
          onPress={() => runAction(({ editor }) => editor.dropResultSource())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { marginRight: 3, marginVertical: -2 },
});
