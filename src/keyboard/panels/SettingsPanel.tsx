import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStore, useStoreState } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { panelStrings } from '../../localization/panelStrings';
import { getSchemeName } from '../../localization/schemeNameStrings';
import {
  THEME_IDS,
  type Settings,
  type ShortcutAction,
} from '../../storage/settings';
import { PANEL_MARGIN } from '../../styles/keyboardMetrics';
import { getFirstGrapheme } from '../../text/graphemes';
import { runShortcut, SHORTCUT_ICONS } from '../bar/shortcuts';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelFrame } from '../components/PanelFrame';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode, useSurface } from '../Surface';
import { usePalette } from '../usePalette';
import { SettingsTile, type Tile } from './SettingsTile';

const KEYBOARD_HEIGHTS: readonly Settings['keyboardHeight'][] = [
  'small',
  'medium',
  'large',
];

const GRID_PADDING = 5;
/** A cut tile shows that the row scrolls. */
const PARTIAL_TILE_RATIO = 0.7;

function getNextValue<Value>(values: readonly Value[], value: Value): Value {
  return values[(values.indexOf(value) + 1) % values.length];
}

/** The scheme switcher and the quick settings. */
export function SettingsPanel() {
  const runtime = useKeyboardRuntime();
  const { session, storage, services } = runtime;
  const { view } = useSurface();
  const { language } = useEnvironment();
  const palette = usePalette();
  const strings = useStrings(panelStrings);
  const settings = useStoreState(storage.settings);
  const activeSchemes = useMode(mode => mode.activeSchemes);
  const schemeId = useMode(mode => mode.scheme.id);
  const hasFullAccess = useStore(services.host, state => state.hasFullAccess);
  const width = useStore(services.host, state => state.width);
  const columnCount = useStore(services.host, state =>
    state.isLandscape ? 8 : 4,
  );
  const gridWidth = width - 2 * (PANEL_MARGIN + GRID_PADDING);
  const tileWidth = Math.floor(gridWidth / columnCount);
  const schemeTileWidth =
    activeSchemes.length > columnCount
      ? gridWidth / (columnCount + PARTIAL_TILE_RATIO)
      : tileWidth;
  const [explainsHaptics, setExplainsHaptics] = useState(false);
  const updateSettings = (patch: Partial<Settings>) =>
    storage.settings.updateSettings(patch);
  const run = (action: ShortcutAction) => runShortcut(action, runtime, view);

  function runAndClose(action: () => void) {
    action();
    view.closePanel();
  }

  const schemeTiles = activeSchemes.map((scheme): Tile => ({
    id: `scheme-${scheme.id}`,
    role: 'radio',
    label: getSchemeName(scheme, language),
    glyph:
      scheme.kind === 'imported'
        ? getFirstGrapheme(scheme.name)
        : strings.schemeGlyphs[scheme.kind],
    isChecked: scheme.id === schemeId,
    onPress: () => runAndClose(() => session.selectScheme(scheme.id)),
  }));
  const settingTiles: Tile[] = [
    {
      id: 'setting-script',
      role: 'switch',
      label: strings.traditional,
      glyph: '繁',
      isChecked: settings.script === 'traditional',
      onPress: () => run('script'),
    },
    {
      id: 'setting-oneHanded',
      role: 'switch',
      label: strings.oneHanded,
      icon: SHORTCUT_ICONS.oneHanded,
      isChecked: settings.oneHandedSide !== 'off',
      onPress: () => runAndClose(() => run('oneHanded')),
    },
    {
      id: 'setting-haptics',
      role: 'switch',
      label: strings.haptics,
      icon: 'pulse-outline',
      isChecked: settings.haptics && hasFullAccess,
      isDimmed: !hasFullAccess,
      onPress: () =>
        hasFullAccess
          ? updateSettings({ haptics: !settings.haptics })
          : setExplainsHaptics(true),
    },
    {
      id: 'setting-keySound',
      role: 'switch',
      label: strings.keySound,
      icon: settings.keySound ? 'volume-medium-outline' : 'volume-mute-outline',
      isChecked: settings.keySound,
      onPress: () => updateSettings({ keySound: !settings.keySound }),
    },
    {
      id: 'setting-height',
      role: 'button',
      label: strings.heights[settings.keyboardHeight],
      icon: 'swap-vertical-outline',
      onPress: () =>
        updateSettings({
          keyboardHeight: getNextValue(
            KEYBOARD_HEIGHTS,
            settings.keyboardHeight,
          ),
        }),
    },
    {
      id: 'setting-theme',
      role: 'button',
      label: strings.theme,
      icon: 'color-palette-outline',
      onPress: () =>
        updateSettings({ theme: getNextValue(THEME_IDS, settings.theme) }),
    },
    {
      id: 'setting-emoji',
      role: 'button',
      label: strings.emoji,
      icon: SHORTCUT_ICONS.emoji,
      onPress: () => run('emoji'),
    },
    {
      id: 'setting-statistics',
      role: 'button',
      label: strings.statistics,
      icon: SHORTCUT_ICONS.statistics,
      onPress: () => run('statistics'),
    },
  ];

  if (explainsHaptics) {
    return (
      <PanelFrame
        title={strings.haptics}
        onClose={() => setExplainsHaptics(false)}
      >
        <PanelMessage
          icon="lock-closed-outline"
          title={strings.hapticsNeedFullAccess}
          detail={strings.fullAccessSteps}
        />
      </PanelFrame>
    );
  }
  return (
    <PanelFrame
      testID="settings-panel"
      title={strings.settingsTitle}
      onClose={() => view.closePanel()}
      headerContent={
        <KeyboardButton
          label={strings.hide}
          icon={SHORTCUT_ICONS.hide}
          isIconOnly
          onPress={() => run('hide')}
        />
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
        >
          {schemeTiles.map(tile => (
            <SettingsTile key={tile.id} {...tile} width={schemeTileWidth} />
          ))}
        </ScrollView>
        <View
          style={[styles.separator, { backgroundColor: palette.separator }]}
        />
        <View style={styles.grid}>
          {settingTiles.map(tile => (
            <SettingsTile key={tile.id} {...tile} width={tileWidth} />
          ))}
        </View>
      </ScrollView>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  separator: { height: 1, marginHorizontal: 3, marginVertical: 4 },
});
