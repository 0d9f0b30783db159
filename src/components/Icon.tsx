import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, color, size = 20 }: IconProps) {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}
