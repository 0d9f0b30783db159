import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../styles/metrics';
import { useToneColor, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: TextTone;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  tone = 'primary',
  size = 22,
  isDisabled,
  onPress,
}: IconButtonProps) {
  const color = useToneColor(tone);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
