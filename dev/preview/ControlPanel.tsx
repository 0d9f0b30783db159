import { HTTP_MODES } from '../standIns/FakeHttpTransport';
import { TRANSLATOR_MODES } from '../standIns/FakeTranslator';
import type { PreviewControls, SystemEvent } from './controls';

export const SCREEN_SIZES = {
  '390 × 844': [390, 844],
  '320 × 568': [320, 568],
  '430 × 932': [430, 932],
  '820 × 1180 (tablet)': [820, 1180],
} as const;

export interface PanelState extends PreviewControls {
  screenSize: keyof typeof SCREEN_SIZES;
  orientation: 'portrait' | 'landscape';
}

interface ControlDefinition {
  name: keyof PanelState;
  label: string;
  options?: readonly string[];
}

const CONTROL_SECTIONS: Record<string, ControlDefinition[]> = {
  Phone: [
    { name: 'platform', label: 'Platform', options: ['ios', 'android'] },
    { name: 'colorScheme', label: 'Appearance', options: ['light', 'dark'] },
    {
      name: 'language',
      label: 'Language',
      options: ['en', 'zh-Hans', 'zh-Hant'],
    },
    { name: 'screenSize', label: 'Size', options: Object.keys(SCREEN_SIZES) },
    {
      name: 'orientation',
      label: 'Orientation',
      options: ['portrait', 'landscape'],
    },
    { name: 'needsGlobeKey', label: 'Globe key' },
    { name: 'prefersReducedMotion', label: 'Reduce Motion' },
  ],
  Permissions: [
    {
      name: 'keyboardEnabled',
      label: 'Keyboard added',
      options: ['on', 'off', 'unconfirmed'],
    },
    { name: 'hasFullAccess', label: 'Full Access' },
    { name: 'hasPhotoPermission', label: 'Add to Photos' },
  ],
  'Stand-ins': [
    { name: 'translatorMode', label: 'Translation', options: TRANSLATOR_MODES },
    { name: 'httpMode', label: 'AI provider reply', options: HTTP_MODES },
    { name: 'clipboardText', label: 'System clipboard' },
  ],
};

const APP_LABELS = {
  host: 'Sample chat app',
  companion: 'Tuiqiao app',
} as const;

interface ControlPanelProps {
  state: PanelState;
  lastEvent: SystemEvent | undefined;
  onChange(patch: Partial<PanelState>): void;
  onClearData(): void;
}

function Control({
  name,
  options,
  state,
  onChange,
}: ControlDefinition & Pick<ControlPanelProps, 'state' | 'onChange'>) {
  const value = state[name];
  if (typeof value === 'boolean') {
    return (
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange({ [name]: event.target.checked })}
      />
    );
  }
  if (options === undefined) {
    return (
      <input
        type="text"
        value={value}
        onChange={event => onChange({ [name]: event.target.value })}
      />
    );
  }
  return (
    <select
      value={value}
      onChange={event => onChange({ [name]: event.target.value })}
    >
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
}

export function ControlPanel({
  state,
  lastEvent,
  onChange,
  onClearData,
}: ControlPanelProps) {
  return (
    <aside>
      <h1>Tuiqiao 推敲输入法</h1>
      <p>
        Tap the keys or use your computer’s. Try <b>jintianwanshangchishenme</b>{' '}
        and Space.
      </p>
      <div className="app-switch">
        {(['host', 'companion'] as const).map(app => (
          <button
            key={app}
            aria-pressed={state.app === app}
            onClick={() => onChange({ app })}
          >
            {APP_LABELS[app]}
          </button>
        ))}
      </div>
      {Object.entries(CONTROL_SECTIONS).map(([title, definitions]) => (
        <section key={title}>
          <h2>{title}</h2>
          {definitions.map(definition => (
            <label key={definition.name}>
              {definition.label}
              <Control {...definition} state={state} onChange={onChange} />
            </label>
          ))}
        </section>
      ))}
      <section>
        <p>Last request to the system: {lastEvent ?? 'none'}</p>
        <button onClick={onClearData}>Erase the phone’s data</button>
      </section>
    </aside>
  );
}
