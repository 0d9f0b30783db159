import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ToolJob } from '../../buffer/tools/toolState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { toolStrings } from '../../localization/toolStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { PanelFrame } from '../components/PanelFrame';
import { usePalette } from '../usePalette';
import { useTools } from './useTools';

export function ProgressPanel({ job }: { job: ToolJob }) {
  const tools = useTools();
  const palette = usePalette();
  const strings = useStrings(toolStrings);
  const common = useStrings(commonStrings);
  const message =
    job.kind === 'ai' ? strings.waitingForProvider : strings.translating;
  useAnnouncement(message);
  return (
    <PanelFrame testID="tool-progress">
      <View style={styles.content}>
        <ActivityIndicator color={palette.accentText} size="large" />
        <KeyboardText role="status" weight="500">
          {message}
        </KeyboardText>
        <KeyboardButton
          testID="tool-cancel"
          label={common.cancel}
          variant="tinted"
          style={styles.button}
          onPress={() => tools.closePanel()}
        />
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  button: { minWidth: 120 },
});
