import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardMetrics } from '../../styles/keyboardMetrics';
import type { KeyboardPalette } from '../../styles/KeyboardPalette';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import type { Frame } from '../layout/keyGeometry';
import { estimateTextWidth, getPunctuationOffset } from '../layout/textMetrics';
import type { KeyAppearance } from './keyAppearance';

const LABEL_PADDING = 3;
const MIN_LABEL_SIZE = 9;
const WORD_LABEL_SCALE = 0.84;
const MIN_SUFFIX_WIDTH = 30;
/** A lower key has no room for the hint above its label. */
const MIN_STACKED_HEIGHT = 38;

interface KeyFaceProps {
  appearance: KeyAppearance;
  hint: string;
  frame: Frame;
  metrics: KeyboardMetrics;
  palette: KeyboardPalette;
}

function getLabelSize(
  { label = '', labelStyle }: KeyAppearance,
  metrics: KeyboardMetrics,
  width: number,
): number {
  const characterSize =
    metrics.labelSize * (label.length > 1 ? WORD_LABEL_SCALE : 1);
  const sizes = {
    character: characterSize,
    function: metrics.functionLabelSize,
    caption: metrics.functionLabelSize - 2,
  };
  const fittingSize = (width - 2 * LABEL_PADDING) / estimateTextWidth(label, 1);
  return Math.max(
    MIN_LABEL_SIZE,
    Math.min(sizes[labelStyle ?? 'function'], fittingSize),
  );
}

/** What is drawn on a key. It does not depend on the pressed state. */
export const KeyFace = memo(function KeyFaceView({
  appearance,
  hint,
  frame,
  metrics,
  palette,
}: KeyFaceProps) {
  const { fill, label, labelStyle, suffix, icon, isUnderlined } = appearance;
  const color = fill === 'accent' ? palette.onAccentFill : palette.text;
  const size = getLabelSize(appearance, metrics, frame.width);
  const hasCornerHint =
    frame.height < MIN_STACKED_HEIGHT && frame.width > frame.height;
  const labelOffset = {
    top: hint === '' || hasCornerHint ? 0 : metrics.hintSize / 2,
    left: getPunctuationOffset(label ?? '', size),
  };
  return (
    <>
      {hint !== '' && (
        <KeyboardText
          size={metrics.hintSize}
          color={fill === 'accent' ? color : palette.secondaryText}
          numberOfLines={1}
          style={[
            styles.hint,
            hasCornerHint && styles.cornerHint,
            { marginLeft: 2 * getPunctuationOffset(hint, metrics.hintSize) },
          ]}
        >
          {hint}
        </KeyboardText>
      )}
      {icon && (
        <KeyboardIcon name={icon} size={metrics.labelSize} color={color} />
      )}
      {isUnderlined && (
        <View style={[styles.underline, { backgroundColor: color }]} />
      )}
      {label !== undefined && (
        <KeyboardText
          size={size}
          color={labelStyle === 'caption' ? palette.secondaryText : color}
          weight={labelStyle === 'function' ? '500' : '400'}
          numberOfLines={1}
          style={labelOffset}
        >
          {label}
          {suffix !== undefined && frame.width >= MIN_SUFFIX_WIDTH && (
            <KeyboardText
              size={metrics.hintSize + 0.5}
              color={color}
              weight="400"
            >
              {suffix}
            </KeyboardText>
          )}
        </KeyboardText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 2,
    left: 0,
    right: 0,
    textAlign: 'center',
  },
  cornerHint: { right: 5, textAlign: 'right' },
  underline: { width: 12, height: 2, borderRadius: 1 },
});
