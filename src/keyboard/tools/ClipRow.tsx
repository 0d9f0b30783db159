import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getClipPreview } from '../../clipboard/getClipPreview';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { toolStrings } from '../../localization/toolStrings';
import type { ClipEntry } from '../../storage/models';
import {
  CONTROL_RADIUS,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
} from '../../styles/keyboardMetrics';
import { useBufferAction } from '../buffer/useBuffer';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';
import { useTools } from './useTools';

interface ClipRowProps {
  entry: ClipEntry;
  canDelete: boolean;
}

export function ClipRow({ entry, canDelete }: ClipRowProps) {
  const tools = useTools();
  const palette = usePalette();
  const strings = useStrings(toolStrings);
  const common = useStrings(commonStrings);
  const runAction = useBufferAction();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <View style={[styles.row, { backgroundColor: palette.panelFill }]}>
      <Pressable
        android_disableSound
        testID="clip-entry"
        role="button"
        accessibilityHint={strings.addClipHint}
        style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
        onPress={() => runAction(() => tools.addClip(entry))}
      >
        <KeyboardText size={14} numberOfLines={2} style={styles.text}>
          {getClipPreview(entry.text)}
        </KeyboardText>
      </Pressable>
      {isConfirming && (
        <KeyboardButton
          testID="clip-confirm-delete"
          label={common.delete}
          variant="primary"
          onPress={() => tools.clipboard.deleteEntry(entry.id)}
        />
      )}
      {canDelete && (
        <KeyboardButton
          testID="clip-delete"
          label={isConfirming ? common.cancel : common.delete}
          icon={isConfirming ? 'close' : 'trash-outline'}
          isIconOnly
          onPress={() => setConfirming(!isConfirming)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  entry: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  text: { lineHeight: 19 },
  pressed: { opacity: PRESSED_OPACITY },
});
