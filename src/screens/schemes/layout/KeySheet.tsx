import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useStrings } from '../../../hooks/useStrings';
import { componentStrings } from '../../../localization/componentStrings';
import { layoutEditorStrings } from '../../../localization/layoutEditorStrings';
import {
  KEY_LENGTH_LIMITS,
  keyContentSchema,
  type KeyContent,
} from '../../../storage/keyContentSchema';

const FIELD_NAMES = ['output', 'label', 'swipeOutput'] as const;

interface KeySheetProps {
  isOpen: boolean;
  /** Read when the component mounts. */
  content: KeyContent;
  defaultContent: KeyContent;
  onApply(content: KeyContent): void;
  onClose(): void;
}

export function KeySheet({
  isOpen,
  content,
  defaultContent,
  onApply,
  onClose,
}: KeySheetProps) {
  const strings = useStrings(layoutEditorStrings);
  const { requiredField } = useStrings(componentStrings);
  const {
    control,
    formState: { isDirty, isSubmitted, dirtyFields },
    handleSubmit,
    setValue,
  } = useForm<KeyContent>({
    defaultValues: content,
    resolver: joiResolver(keyContentSchema),
  });

  const formatError = (name: keyof KeyContent, code: string) => {
    const messages: Record<string, string> = {
      required: requiredField,
      tooLong: strings.tooLong(KEY_LENGTH_LIMITS[name]),
      lineBreak: strings.lineBreak,
    };
    return messages[code];
  };

  const copyOutputToLabel = (output: string) => {
    const followsOutput =
      content.label === content.output && !dirtyFields.label;
    if (followsOutput && output.length <= KEY_LENGTH_LIMITS.label) {
      setValue('label', output, { shouldValidate: isSubmitted });
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={strings.editKey(content.label)}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      {FIELD_NAMES.map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={strings[name]}
          hint={strings[`${name}Hint`]}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={name === 'output' ? copyOutputToLabel : undefined}
          formatError={code => formatError(name, code)}
        />
      ))}
      <Button label={strings.apply} onPress={handleSubmit(onApply)} />
      <Button
        label={strings.restoreKey}
        variant="plain"
        isCompact
        onPress={() => onApply(defaultContent)}
      />
    </Sheet>
  );
}
