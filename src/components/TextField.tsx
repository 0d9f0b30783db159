import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStrings } from '../hooks/useStrings';
import { componentStrings } from '../localization/componentStrings';
import { SPACING } from '../styles/metrics';
import { countGraphemes } from '../text/graphemes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface TextFieldProps<Values extends FieldValues> extends Omit<
  TextInputProps,
  'value'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown under the input while it has no error. */
  hint?: string;
  /** Masks the text, with a button that reveals it. */
  isSecret?: boolean;
  /** Shows a character counter. The form's schema enforces the limit, so that a paste is never cut silently. */
  maxCount?: number;
  /** Turns the resolver's message, such as an error code, into the user's words. */
  formatError?(message: string): string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isSecret = false,
  maxCount,
  formatError = message => message,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>) {
  const strings = useStrings(componentStrings);
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const errorCode = fieldState.error?.message;
  const errorMessage =
    errorCode === undefined ? undefined : formatError(errorCode);
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  const characterCount =
    maxCount === undefined ? 0 : countGraphemes(field.value);
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="label" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        {maxCount !== undefined && (
          <AppText
            variant="caption"
            tone={characterCount > maxCount ? 'error' : 'secondary'}
          >
            {characterCount} / {maxCount}
          </AppText>
        )}
      </View>
      <InputBox
        aria-label={label}
        secureTextEntry={isSecret && !isRevealed}
        {...inputProps}
        inputRef={field.ref}
        value={field.value}
        hasError={fieldState.invalid}
        onBlur={field.onBlur}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        trailing={
          isSecret && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? strings.hideSecret : strings.showSecret}
              tone="secondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" tone="error">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
