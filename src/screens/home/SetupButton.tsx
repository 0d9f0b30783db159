import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSetupStatus } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { setupStrings } from '../../localization/setupStrings';

/** Leads to the next set-up step. */
export function SetupButton() {
  const { platform, systemSetup } = useAppServices();
  const strings = useStrings(setupStrings);
  const { keyboardEnabled } = useSetupStatus();
  const showToast = useToast();

  if (platform === 'android' && keyboardEnabled === 'on') {
    return (
      <Button
        label={strings.chooseKeyboard}
        onPress={() => systemSetup.showKeyboardPicker()}
      />
    );
  }
  const openSettings = () =>
    systemSetup
      .openKeyboardSettings()
      .catch(() =>
        showToast({ message: strings.openSettingsFailed, tone: 'error' }),
      );
  return <Button label={strings.openSettings} onPress={openSettings} />;
}
