import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { getPresetName } from '../../localization/presetStrings';
import { toolStrings } from '../../localization/toolStrings';
import { NoticeText } from '../buffer/NoticeText';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { ButtonGrid } from './ButtonGrid';
import { EmptyBufferMessage } from './EmptyBufferMessage';
import { useSelection } from './useSelection';
import { useTools } from './useTools';

/** A tap on a preset runs it on the selected blocks. */
export function PresetList() {
  const { storage } = useKeyboardRuntime();
  const tools = useTools();
  const strings = useStrings(toolStrings);
  const { language } = useEnvironment();
  const { isBufferEmpty, blockCount, excerpt } = useSelection();
  const [presets] = useState(() => storage.ai.listPresets());

  if (presets.length === 0) {
    return (
      <PanelMessage
        icon="sparkles-outline"
        title={strings.noPresets}
        detail={strings.noPresetsHint}
      />
    );
  }
  if (isBufferEmpty) {
    return <EmptyBufferMessage />;
  }
  return (
    <>
      <ButtonGrid
        buttons={presets.map(preset => ({
          testID: `preset-${preset.id}`,
          label: getPresetName(preset, language),
          disabled: excerpt === '',
          onPress: () => tools.runJob({ kind: 'ai', preset }),
        }))}
      />
      <View style={styles.footer}>
        <NoticeText text={strings.selection(blockCount)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: 6 } });
