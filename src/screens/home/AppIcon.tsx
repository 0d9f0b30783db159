import { Image } from 'react-native';

/** The ratio of the corner radius to the size in iOS's icon mask. */
const CORNER_RATIO = 0.2237;

export function AppIcon({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
