import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { usePalette } from '../usePalette';

export type IconName = IoniconsIconName;

interface KeyboardIconProps {
  name: IconName;
  size?: number;
  /** Defaults to the palette's `text`. */
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function KeyboardIcon({ name, size = 20, color }: KeyboardIconProps) {
  const palette = usePalette();
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? palette.text}
      allowFontScaling={false}
      aria-hidden
    />
  );
}
