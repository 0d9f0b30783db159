import { useAppServices } from '../hooks/useAppRuntime';
import { useSetupStatus } from '../hooks/useAppState';
import { useOpenSettings } from '../hooks/useOpenSettings';
import { useStrings } from '../hooks/useStrings';
import { setupStrings } from '../localization/setupStrings';
import { Notice } from './Notice';

/** Says what a screen lacks while the keyboard may be without Full Access. Renders nothing otherwise. */
export function FullAccessNotice({ message }: { message: string }) {
  const { platform } = useAppServices();
  const { fullAccess } = useSetupStatus();
  const strings = useStrings(setupStrings);
  const openSettings = useOpenSettings('openKeyboardSettings');
  if (platform !== 'ios' || fullAccess === 'on') {
    return null;
  }
  return (
    <Notice
      tone={fullAccess === 'off' ? 'warning' : 'info'}
      title={strings.fullAccess[fullAccess]}
      message={message}
      action={{ label: strings.openSettings, onPress: openSettings }}
    />
  );
}
