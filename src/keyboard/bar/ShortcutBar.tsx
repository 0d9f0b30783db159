import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { getPresetName } from '../../localization/presetStrings';
import type { ShortcutAction } from '../../storage/settings';
import { KeyboardButton } from '../components/KeyboardButton';
import type { IconName } from '../components/KeyboardIcon';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { estimateTextWidth } from '../layout/textMetrics';
import { useSurface, useViewState } from '../Surface';
import { useSessionRead } from '../useSessionRead';
import { useSetting } from '../useSetting';
import {
  getPresetId,
  isBuiltinShortcut,
  PRESET_ICON,
  runShortcut,
  SHORTCUT_ICONS,
} from './shortcuts';

/** Their icons say enough. */
const ICON_ONLY_ACTIONS: readonly ShortcutAction[] = [
  'emoji',
  'caretLeft',
  'caretRight',
  'hide',
];
/** The pet and the Buffer button. */
const RESERVED_WIDTH = 96;
const LABEL_SIZE = 13;
const ICON_BUTTON_WIDTH = 46;

interface Shortcut {
  action: ShortcutAction;
  label: string;
  icon: IconName;
  isIconOnly: boolean;
  isDimmed: boolean;
}

export const ShortcutBar = memo(function ShortcutBarView() {
  const runtime = useKeyboardRuntime();
  const { view } = useSurface();
  const { language } = useEnvironment();
  const strings = useStrings(barStrings);
  const actions = useSetting('shortcutActions');
  const isTraditional = useSetting('script') === 'traditional';
  const isOneHanded = useSetting('oneHandedSide') !== 'off';
  const panel = useViewState(state => state.panel);
  const hasFullAccess = useStore(
    runtime.services.host,
    state => state.hasFullAccess,
  );
  const width = useStore(runtime.services.host, state => state.width);
  const presets = useSessionRead(
    useCallback(() => runtime.storage.ai.listPresets(), [runtime]),
  );

  const shortcuts = actions.flatMap((action): Shortcut | [] => {
    if (isBuiltinShortcut(action)) {
      return {
        action,
        label: strings.shortcuts[action],
        icon: SHORTCUT_ICONS[action],
        isIconOnly: ICON_ONLY_ACTIONS.includes(action),
        isDimmed: false,
      };
    }
    const preset = presets.find(({ id }) => id === getPresetId(action));
    return preset
      ? {
          action,
          label: getPresetName(preset, language),
          icon: PRESET_ICON,
          isIconOnly: false,
          isDimmed: !hasFullAccess,
        }
      : [];
  });
  const labelledWidth = shortcuts.reduce(
    (sum, { label, isIconOnly }) =>
      sum +
      ICON_BUTTON_WIDTH +
      (isIconOnly ? 0 : estimateTextWidth(label, LABEL_SIZE)),
    0,
  );
  const hasRoomForLabels = labelledWidth <= width - RESERVED_WIDTH;
  // Presets share an icon, so several of them keep their names.
  const hasSeveralPresets =
    shortcuts.filter(({ icon }) => icon === PRESET_ICON).length > 1;

  function isActive(action: ShortcutAction): boolean {
    return (
      action === panel ||
      (action === 'script' && isTraditional) ||
      (action === 'oneHanded' && isOneHanded)
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map(({ action, label, icon, isIconOnly, isDimmed }) => (
        <KeyboardButton
          key={action}
          testID={`shortcut-${action}`}
          label={label}
          icon={icon}
          isIconOnly={
            isIconOnly ||
            !(hasRoomForLabels || (icon === PRESET_ICON && hasSeveralPresets))
          }
          variant={isActive(action) ? 'primary' : 'fill'}
          isSelected={isActive(action)}
          isDimmed={isDimmed}
          accessibilityHint={isDimmed ? strings.needsFullAccess : undefined}
          style={styles.shortcut}
          onPress={() => runShortcut(action, runtime, view)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { flex: 1 },
  content: { alignItems: 'center' },
  shortcut: { minWidth: ICON_BUTTON_WIDTH, maxWidth: 170 },
});
