import type { TileAppearance } from '../../components/IconTile';
import { usePresets, useSettings } from '../../hooks/useAppState';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { PRESET_ICON, SHORTCUT_ICONS } from '../../keyboard/bar/shortcuts';
import { barStrings } from '../../localization/barStrings';
import { getPresetName } from '../../localization/presetStrings';
import {
  BUILTIN_SHORTCUT_ACTIONS,
  type ShortcutAction,
} from '../../storage/settings';

export interface Shortcut {
  action: ShortcutAction;
  name: string;
  tile: TileAppearance;
}

/** `selectedShortcuts` is in bar order and omits the action of a deleted preset. */
export function useShortcuts() {
  const { language } = useEnvironment();
  const names = useStrings(barStrings).shortcuts;
  const { shortcutActions } = useSettings();
  const builtinShortcuts = BUILTIN_SHORTCUT_ACTIONS.map((action): Shortcut => ({
    action,
    name: names[action],
    tile: { icon: SHORTCUT_ICONS[action] },
  }));
  const presetShortcuts = usePresets().map((preset): Shortcut => ({
    action: `preset:${preset.id}`,
    name: getPresetName(preset, language),
    tile: { icon: PRESET_ICON, accent: 'violet' },
  }));
  const shortcuts = [...builtinShortcuts, ...presetShortcuts];
  const selectedShortcuts = shortcutActions.flatMap(action =>
    shortcuts.filter(shortcut => shortcut.action === action),
  );
  return { selectedShortcuts, builtinShortcuts, presetShortcuts };
}
