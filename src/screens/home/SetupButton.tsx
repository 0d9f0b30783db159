import { Button } from '../../components/Button';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSetupStatus } from '../../hooks/useAppState';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useStrings } from '../../hooks/useStrings';
import { setupStrings } from '../../localization/setupStrings';

/** Leads to the next set-up step. */
export function SetupButton() {
  const { platform, systemSetup } = useAppServices();
  const strings = useStrings(setupStrings);
  const { keyboardEnabled } = useSetupStatus();
  const openSettings = useOpenSettings('openKeyboardSettings');

  if (platform === 'android' && keyboardEnabled === 'on') {
    return (
      <Button
        label={strings.chooseKeyboard}
        onPress={() => systemSetup.showKeyboardPicker()}
      />
    );
  }
  return <Button label={strings.openSettings} onPress={openSettings} />;
}
