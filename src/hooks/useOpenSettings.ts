import { useToast } from '../components/ToastProvider';
import { setupStrings } from '../localization/setupStrings';
import { useAppServices } from './useAppRuntime';
import { useStrings } from './useStrings';

/** The returned function opens a page of the system settings, and tells the user when that fails. */
export function useOpenSettings(
  methodName: 'openKeyboardSettings' | 'openAppSettings',
): () => Promise<void> {
  const { systemSetup } = useAppServices();
  const { openSettingsFailed } = useStrings(setupStrings);
  const showToast = useToast();
  return () =>
    systemSetup[methodName]().catch(() =>
      showToast({ message: openSettingsFailed, tone: 'error' }),
    );
}
