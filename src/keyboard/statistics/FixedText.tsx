import { Text, type TextProps, type TextStyle } from 'react-native';

interface FixedTextProps extends TextProps {
  size: number;
  color: string;
  weight?: TextStyle['fontWeight'];
}

/** One unscaled line, like `KeyboardText`, for the views that the app also draws outside a keyboard runtime. */
export function FixedText({
  size,
  color,
  weight,
  style,
  ...textProps
}: FixedTextProps) {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: size, color, fontWeight: weight }, style]}
    />
  );
}
