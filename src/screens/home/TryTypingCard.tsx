import { useState } from 'react';
import { Card } from '../../components/Card';
import { InputBox } from '../../components/InputBox';
import { Notice } from '../../components/Notice';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSetupStatus } from '../../hooks/useAppState';
import { useReloadStoredData } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { homeStrings } from '../../localization/homeStrings';
import { useAppDispatch } from '../../store/createAppStore';
import { refreshSetupStatus } from '../../store/setupSlice';

export function TryTypingCard() {
  const { platform } = useAppServices();
  const strings = useStrings(homeStrings);
  const dispatch = useAppDispatch();
  const reloadStoredData = useReloadStoredData();
  const { keyboardSelected } = useSetupStatus();
  const [isFocused, setIsFocused] = useState(false);
  // iOS names the current keyboard only while a field has the focus.
  const refreshStatus = () => dispatch(refreshSetupStatus());
  return (
    <Card>
      <InputBox
        icon="create-outline"
        aria-label={strings.tryTyping}
        placeholder={strings.tryTyping}
        onChangeText={keyboardSelected === 'on' ? undefined : refreshStatus}
        onFocus={() => {
          setIsFocused(true);
          refreshStatus();
        }}
        onBlur={() => {
          setIsFocused(false);
          reloadStoredData();
        }}
      />
      {isFocused &&
        (keyboardSelected === 'on' ? (
          <Notice tone="success" message={strings.tryTypingSuccess} />
        ) : (
          <Notice tone="info" message={strings.tryTypingSwitch[platform]} />
        ))}
    </Card>
  );
}
