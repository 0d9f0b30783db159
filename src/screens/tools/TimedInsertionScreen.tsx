import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { KeyboardPreview } from '../../components/KeyboardPreview';
import { PushedScreen } from '../../components/PushedScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSettings, useUpdateSettings } from '../../hooks/useAppState';
import { useColors } from '../../hooks/useColors';
import { useStrings } from '../../hooks/useStrings';
import { toolsStrings } from '../../localization/toolsStrings';
import {
  MAX_TIMED_INTERVAL_SEC,
  MIN_TIMED_INTERVAL_SEC,
} from '../../storage/settings';
import { RADIUS } from '../../styles/metrics';

function IntervalStepper() {
  const colors = useColors();
  const strings = useStrings(toolsStrings);
  const { timedIntervalSec } = useSettings();
  const updateSettings = useUpdateSettings();
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  function changeInterval(intervalSec: number) {
    updateSettings({ timedIntervalSec: intervalSec });
    setAnnouncement(strings.seconds(intervalSec));
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.controlFill }]}>
      <IconButton
        icon="remove"
        label={strings.shorterInterval}
        isDisabled={timedIntervalSec <= MIN_TIMED_INTERVAL_SEC}
        onPress={() => changeInterval(timedIntervalSec - 1)}
      />
      <AppText variant="heading" isCentered style={styles.value}>
        {strings.seconds(timedIntervalSec)}
      </AppText>
      <IconButton
        icon="add"
        label={strings.longerInterval}
        isDisabled={timedIntervalSec >= MAX_TIMED_INTERVAL_SEC}
        onPress={() => changeInterval(timedIntervalSec + 1)}
      />
    </View>
  );
}

export function TimedInsertionScreen() {
  const strings = useStrings(toolsStrings);
  const { timedInsert } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <PushedScreen
      title={strings.timedInsertion}
      preview={<KeyboardPreview showsBuffer />}
    >
      <RowGroup footnote={strings.timedInsertionHint}>
        <SwitchRow
          icon="timer-outline"
          accent="violet"
          title={strings.timedInsertion}
          caption={strings.timedInsertionCaption}
          value={timedInsert}
          onValueChange={value => updateSettings({ timedInsert: value })}
        />
        <Row
          icon="hourglass-outline"
          accent="cyan"
          title={strings.interval}
          trailing={<IntervalStepper />}
        />
      </RowGroup>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
  },
  value: { minWidth: 42, fontVariant: ['tabular-nums'] },
});
