import { Text, type TextProps } from 'react-native';
import { usePalette } from '../usePalette';

interface KeyboardTextProps extends Omit<TextProps, 'allowFontScaling'> {
  size?: number;
  /** Defaults to the palette's `text`. */
  color?: string;
  weight?: '400' | '500' | '600' | '700' | '800';
}

/** In an iOS extension the font multiplier is 0, so scaled text is invisible. */
export function KeyboardText({
  size = 15,
  color,
  weight,
  style,
  ...textProps
}: KeyboardTextProps) {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        { fontSize: size, color: color ?? palette.text, fontWeight: weight },
        style,
      ]}
    />
  );
}
