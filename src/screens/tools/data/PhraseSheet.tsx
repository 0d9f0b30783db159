import { joiResolver } from '@hookform/resolvers/joi';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useLexicons } from '../../../hooks/useAppRuntime';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../localization/commonStrings';
import { userWordStrings } from '../../../localization/userWordStrings';
import { MAX_PHRASE_TEXT_LENGTH } from '../../../storage/limits';
import type { UserPhrase } from '../../../storage/models';
import { SPACING } from '../../../styles/metrics';
import { suggestCodes } from './suggestCodes';
import {
  createPhraseSchema,
  type PhraseForm,
  type WordFormError,
} from './wordForms';

interface PhraseSheetProps {
  isOpen: boolean;
  /** Read when the component mounts. A new phrase has empty text. */
  phrase: UserPhrase;
  otherPhrases: readonly UserPhrase[];
  onSave(phrase: UserPhrase): void;
  onClose(): void;
}

export function PhraseSheet({
  isOpen,
  phrase,
  otherPhrases,
  onSave,
  onClose,
}: PhraseSheetProps) {
  const strings = useStrings(userWordStrings);
  const common = useStrings(commonStrings);
  const lexicons = useLexicons();
  const { control, formState, handleSubmit, setValue } = useForm<PhraseForm>({
    defaultValues: { text: phrase.text, code: phrase.code },
    resolver: joiResolver(createPhraseSchema(otherPhrases)),
  });
  const [text, code] = useWatch({ control, name: ['text', 'code'] });
  const suggestions = useMemo(
    () => suggestCodes(lexicons, text),
    [lexicons, text],
  );
  const formatError = (error: string) => strings.errors[error as WordFormError];

  return (
    <Sheet
      isOpen={isOpen}
      title={phrase.text === '' ? strings.addPhrase : strings.editPhrase}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label={strings.phrase}
        placeholder={strings.phrasePlaceholder}
        maxCount={MAX_PHRASE_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="none"
        formatError={formatError}
      />
      <TextField
        control={control}
        name="code"
        label={strings.code}
        hint={strings.phraseCodeHint}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoCorrect={false}
        formatError={formatError}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.kind}
              label={`${strings.codeKinds[suggestion.kind]} · ${suggestion.code}`}
              isSelected={suggestion.code === code}
              onPress={() =>
                setValue('code', suggestion.code, {
                  shouldDirty: true,
                  shouldValidate: formState.isSubmitted,
                })
              }
            />
          ))}
        </View>
      )}
      <Button
        label={common.save}
        onPress={handleSubmit(form => onSave({ ...form, id: phrase.id }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
});
