import { ScrollView, StyleSheet, View } from 'react-native';
import type { ToolJob } from '../../buffer/tools/toolState';
import { useStrings } from '../../hooks/useStrings';
import { toolStrings } from '../../localization/toolStrings';
import { CONTROL_RADIUS } from '../../styles/keyboardMetrics';
import { NoticeText } from '../buffer/NoticeText';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';
import { EmptyBufferMessage } from './EmptyBufferMessage';
import { useSelection } from './useSelection';
import { useTools } from './useTools';

interface JobStarterProps {
  job: ToolJob;
  label: string;
}

/** Shows the selected text and waits for the tap that starts `job`. */
export function JobStarter({ job, label }: JobStarterProps) {
  const tools = useTools();
  const palette = usePalette();
  const strings = useStrings(toolStrings);
  const { isBufferEmpty, blockCount, excerpt } = useSelection();
  if (isBufferEmpty) {
    return <EmptyBufferMessage />;
  }
  return (
    <>
      <ScrollView
        style={[styles.excerpt, { backgroundColor: palette.panelFill }]}
        contentContainerStyle={styles.excerptContent}
      >
        <KeyboardText style={styles.excerptText}>{excerpt}</KeyboardText>
      </ScrollView>
      <View style={styles.footer}>
        <NoticeText text={strings.selection(blockCount)} />
        <KeyboardButton
          testID="tool-run"
          label={label}
          icon={job.kind === 'ai' ? 'sparkles' : 'language'}
          variant="primary"
          disabled={excerpt === ''}
          style={styles.button}
          onPress={() => tools.runJob(job)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginHorizontal: 10, marginTop: 4, borderRadius: CONTROL_RADIUS },
  excerptContent: { paddingHorizontal: 12, paddingVertical: 9 },
  excerptText: { lineHeight: 21 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 7,
    paddingVertical: 4,
  },
  button: { minWidth: 116, maxWidth: '55%' },
});
