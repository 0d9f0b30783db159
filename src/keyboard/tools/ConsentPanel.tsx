import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import {
  getPresetInstruction,
  getPresetName,
} from '../../localization/presetStrings';
import { toolStrings } from '../../localization/toolStrings';
import type { AiPreset } from '../../storage/models';
import { CONTROL_RADIUS } from '../../styles/keyboardMetrics';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { PanelFrame } from '../components/PanelFrame';
import { usePalette } from '../usePalette';
import { useSelection } from './useSelection';
import { useTools } from './useTools';

interface ConsentPanelProps {
  preset: AiPreset;
  host: string;
}

export function ConsentPanel({ preset, host }: ConsentPanelProps) {
  const tools = useTools();
  const palette = usePalette();
  const strings = useStrings(toolStrings);
  const common = useStrings(commonStrings);
  const { language } = useEnvironment();
  const { blockCount, excerpt } = useSelection();
  useAnnouncement(`${strings.consentTitle} ${host}`);
  return (
    <PanelFrame testID="consent-panel">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <KeyboardIcon
            name="shield-checkmark-outline"
            color={palette.accentText}
          />
          <KeyboardText role="heading" weight="700" style={styles.rowText}>
            {strings.consentTitle}
          </KeyboardText>
        </View>
        <View
          style={[
            styles.row,
            styles.host,
            { backgroundColor: palette.panelFill },
          ]}
        >
          <KeyboardIcon
            name="lock-closed"
            size={15}
            color={palette.accentText}
          />
          {/* Never truncated: the end of a host is what identifies it. */}
          <KeyboardText
            testID="consent-host"
            weight="600"
            style={styles.rowText}
          >
            {host}
          </KeyboardText>
        </View>
        <KeyboardText
          size={13}
          color={palette.secondaryText}
          style={styles.detail}
        >
          {strings.consentDetail(blockCount, getPresetName(preset, language))}
        </KeyboardText>
        {[excerpt, getPresetInstruction(preset, language)].map(
          (text, index) => (
            <KeyboardText
              key={index}
              size={13}
              style={[
                styles.detail,
                styles.quote,
                { borderColor: palette.separator },
              ]}
            >
              {text}
            </KeyboardText>
          ),
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <KeyboardButton
          testID="consent-cancel"
          label={common.cancel}
          variant="tinted"
          style={styles.button}
          onPress={() => tools.closePanel()}
        />
        <KeyboardButton
          testID="consent-allow"
          label={strings.allow}
          variant="primary"
          disabled={excerpt === ''}
          style={styles.button}
          onPress={() => tools.confirmConsent()}
        />
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: 12, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rowText: { flexShrink: 1, lineHeight: 20 },
  host: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: CONTROL_RADIUS,
  },
  detail: { lineHeight: 17 },
  quote: { paddingLeft: 8, borderLeftWidth: 3 },
  buttons: { flexDirection: 'row', paddingHorizontal: 9, paddingVertical: 4 },
  button: { flex: 1 },
});
