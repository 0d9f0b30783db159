import { RowGroup } from '../../components/RowGroup';
import { SegmentedRow } from '../../components/SegmentedRow';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useSettings,
  useSetupStatus,
  useUpdateSettings,
} from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { homeStrings } from '../../localization/homeStrings';

export function QuickSettings() {
  const strings = useStrings(homeStrings);
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { fullAccess } = useSetupStatus();
  return (
    <RowGroup>
      <SegmentedRow
        glyph="文"
        title={strings.output}
        value={settings.script}
        options={[
          {
            value: 'simplified',
            label: '简体',
            accessibilityLabel: strings.simplified,
          },
          {
            value: 'traditional',
            label: '繁體',
            accessibilityLabel: strings.traditional,
          },
        ]}
        onChange={script => updateSettings({ script })}
      />
      {settings.script === 'traditional' && (
        <SegmentedRow
          icon="location-outline"
          accent="cyan"
          title={strings.region}
          value={settings.traditionalRegion}
          options={[
            { value: 'taiwan', label: strings.taiwan },
            { value: 'hongKong', label: strings.hongKong },
          ]}
          onChange={traditionalRegion => updateSettings({ traditionalRegion })}
        />
      )}
      <SwitchRow
        icon="pulse"
        accent="violet"
        title={strings.haptics}
        caption={
          fullAccess === 'off' ? strings.hapticsNeedFullAccess : undefined
        }
        value={settings.haptics}
        onValueChange={haptics => updateSettings({ haptics })}
      />
    </RowGroup>
  );
}
