import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { keyStrings } from '../../localization/keyStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSetting } from '../useSetting';

/** Moves the keys to the one-handed side and fills the other side with the controls that undo it. */
export function KeysArea({ children }: { children: ReactNode }) {
  const { settings } = useKeyboardRuntime().storage;
  const strings = useStrings(keyStrings);
  const side = useSetting('oneHandedSide');
  const isRight = side === 'right';
  return (
    <View style={isRight ? styles.rightHanded : styles.leftHanded}>
      {children}
      {side !== 'off' && (
        <View style={styles.controls}>
          <KeyboardButton
            testID="one-handed-switch"
            label={strings.switchSide}
            icon={isRight ? 'chevron-back' : 'chevron-forward'}
            isIconOnly
            onPress={() =>
              settings.updateSettings({
                oneHandedSide: isRight ? 'left' : 'right',
              })
            }
          />
          <KeyboardButton
            testID="one-handed-off"
            label={strings.fullWidth}
            icon="expand-outline"
            isIconOnly
            onPress={() => settings.updateSettings({ oneHandedSide: 'off' })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leftHanded: { flexDirection: 'row' },
  rightHanded: { flexDirection: 'row-reverse' },
  controls: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
