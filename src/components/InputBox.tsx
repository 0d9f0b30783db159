import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../hooks/useColors';
import { FocusedInputContext } from '../hooks/useFocusedInputScroll';
import { RADIUS, SPACING } from '../styles/metrics';
import { Icon, type IconName } from './Icon';

interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  /** True when the box lies on the page instead of a card. */
  isOnPage?: boolean;
  inputRef?: Ref<TextInput>;
}

/** The frame and text style that every text input shares. */
export function InputBox({
  icon,
  trailing,
  hasError = false,
  isOnPage = false,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const sheet = useBottomSheetInternal(true);
  const focusedInputRef = useContext(FocusedInputContext);
  const boxRef = useRef<View>(null);

  // The enclosing screen or sheet keeps the focused input above the system keyboard.
  const reportFocus = (target: number | undefined) => {
    setIsFocused(target !== undefined);
    sheet?.animatedKeyboardState.set(state => ({ ...state, target }));
    if (focusedInputRef) {
      focusedInputRef.current = target === undefined ? null : boxRef.current;
    }
  };

  const backgroundColor = isOnPage ? colors.card : colors.controlFill;
  const focusColor = isFocused ? colors.primaryText : backgroundColor;
  return (
    <View
      ref={boxRef}
      style={[
        styles.box,
        {
          backgroundColor,
          borderColor: hasError ? colors.errorText : focusColor,
        },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={colors.secondaryText} />}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        ref={inputRef}
        onFocus={event => {
          reportFocus(event.nativeEvent.target);
          onFocus?.(event);
        }}
        onBlur={event => {
          reportFocus(undefined);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    fontSize: 16,
  },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
});
