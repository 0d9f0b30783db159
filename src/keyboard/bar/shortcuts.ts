import type {
  BuiltinShortcutAction,
  ShortcutAction,
} from '../../storage/settings';
import type { IconName } from '../components/KeyboardIcon';
import type { KeyboardRuntime } from '../KeyboardRuntime';
import type { PanelId, ViewController } from '../ViewController';

const PRESET_PREFIX = 'preset:';

export const PRESET_ICON: IconName = 'sparkles-outline';

export const SHORTCUT_ICONS: Record<BuiltinShortcutAction, IconName> = {
  buffer: 'layers-outline',
  translate: 'language-outline',
  clipboard: 'clipboard-outline',
  importField: 'enter-outline',
  emoji: 'happy-outline',
  scheme: 'options-outline',
  script: 'swap-horizontal-outline',
  caretLeft: 'caret-back-outline',
  caretRight: 'caret-forward-outline',
  oneHanded: 'hand-left-outline',
  statistics: 'stats-chart-outline',
  hide: 'chevron-down',
};

export function isBuiltinShortcut(
  action: ShortcutAction,
): action is BuiltinShortcutAction {
  return !action.startsWith(PRESET_PREFIX);
}

export function getPresetId(action: ShortcutAction): string {
  return action.slice(PRESET_PREFIX.length);
}

function togglePanel(view: ViewController, panel: PanelId): void {
  return view.state.getState().panel === panel
    ? view.closePanel()
    : view.openPanel(panel);
}

function runTool(
  action: ShortcutAction,
  { session, tools }: KeyboardRuntime,
  view: ViewController,
): void {
  if (tools === null) {
    return;
  }
  session.commitComposition();
  view.closePanel();
  if (action === 'translate') {
    tools.openTranslate();
  } else if (action === 'clipboard') {
    tools.openClipboard();
  } else {
    tools.openPreset(getPresetId(action));
  }
}

export function runShortcut(
  action: ShortcutAction,
  runtime: KeyboardRuntime,
  view: ViewController,
): void {
  const { session, storage, services } = runtime;
  const { script, oneHandedSide } = storage.settings.getState();
  switch (action) {
    case 'buffer':
      if (session.buffer.state.getState().isOpen) {
        return session.closeBuffer();
      }
      view.offerHint('bufferSlide', 'pinchImport');
      return session.openBuffer();
    case 'importField':
      view.offerHint('pinchImport');
      return session.importField();
    case 'emoji':
    case 'statistics':
      return togglePanel(view, action);
    case 'scheme':
      return togglePanel(view, 'settings');
    case 'script':
      return storage.settings.updateSettings({
        script: script === 'simplified' ? 'traditional' : 'simplified',
      });
    case 'caretLeft':
    case 'caretRight':
      view.offerHint('spaceCaret');
      return session.moveCaret(action === 'caretLeft' ? -1 : 1);
    case 'oneHanded':
      return storage.settings.updateSettings({
        oneHandedSide: oneHandedSide === 'off' ? 'right' : 'off',
      });
    case 'hide':
      return services.host.hideKeyboard();
    default:
      return runTool(action, runtime, view);
  }
}
