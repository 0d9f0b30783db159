import { useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import type { CancelTimer } from '../../services/Scheduler';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { startDeleteRepeat } from '../touch/deleteRepeat';
import { KeyboardButton } from './KeyboardButton';

/** The Delete key of a panel. It repeats while held. */
export function DeleteButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { session, services } = useKeyboardRuntime();
  const strings = useStrings(commonStrings);
  const cancelRepeat = useRef<CancelTimer>(undefined);
  const hasRepeated = useRef(false);
  useEffect(() => () => cancelRepeat.current?.(), []);

  function handlePressIn() {
    cancelRepeat.current?.();
    hasRepeated.current = false;
    cancelRepeat.current = startDeleteRepeat(services.scheduler, () => {
      session.deleteBackward({ isRepeat: hasRepeated.current });
      hasRepeated.current = true;
    });
  }

  function handlePress() {
    cancelRepeat.current?.();
    if (!hasRepeated.current) {
      session.deleteBackward();
    }
    hasRepeated.current = false;
  }

  return (
    <KeyboardButton
      testID="panel-delete"
      label={strings.delete}
      icon="backspace-outline"
      isIconOnly
      variant="fill"
      style={style}
      onPressIn={handlePressIn}
      onPressOut={() => cancelRepeat.current?.()}
      onPress={handlePress}
    />
  );
}
