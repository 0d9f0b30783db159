import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/TabScreen';
import { usePresets } from '../../hooks/useAppState';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';
import {
  getPresetInstruction,
  getPresetName,
} from '../../localization/presetStrings';
import { FullAccessNotice } from './FullAccessNotice';
import { ProviderCard } from './ProviderCard';
import { useProvider } from './useProvider';

export function AiScreen() {
  const navigation = useNavigation();
  const strings = useStrings(aiStrings);
  const { language } = useEnvironment();
  const provider = useProvider();
  const presets = usePresets();
  return (
    <TabScreen title={strings.title}>
      <FullAccessNotice />
      {provider === null ? (
        <EmptyState
          icon="sparkles-outline"
          accent="violet"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{
            label: strings.addProvider,
            onPress: () => navigation.navigate('AiProvider'),
          }}
        />
      ) : (
        <ProviderCard provider={provider} />
      )}
      <RowGroup title={strings.presets}>
        <Row
          title={strings.addPreset}
          icon="add"
          accent="blue"
          onPress={() => navigation.navigate('AiPreset', {})}
        />
        {presets.map(preset => (
          <Row
            key={preset.id}
            title={getPresetName(preset, language)}
            caption={getPresetInstruction(preset, language)}
            captionLineCount={1}
            icon="sparkles-outline"
            accent="violet"
            onPress={() =>
              navigation.navigate('AiPreset', { presetId: preset.id })
            }
          />
        ))}
      </RowGroup>
    </TabScreen>
  );
}
