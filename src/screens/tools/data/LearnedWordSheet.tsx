import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useLexicons } from '../../../hooks/useAppRuntime';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../localization/commonStrings';
import { userWordStrings } from '../../../localization/userWordStrings';
import { spellPinyin, spellWubi } from './suggestCodes';
import {
  learnedWordSchema,
  type LearnedWordForm,
  type WordFormError,
} from './wordForms';

interface LearnedWordSheetProps {
  isOpen: boolean;
  onSave(word: LearnedWordForm): void;
  onClose(): void;
}

export function LearnedWordSheet({
  isOpen,
  onSave,
  onClose,
}: LearnedWordSheetProps) {
  const strings = useStrings(userWordStrings);
  const common = useStrings(commonStrings);
  const lexicons = useLexicons();
  const { control, formState, getValues, handleSubmit, setValue, trigger } =
    useForm<LearnedWordForm>({
      defaultValues: { codeSpace: 'pinyin', text: '', code: '' },
      resolver: joiResolver(learnedWordSchema),
    });
  const codeSpace = useWatch({ control, name: 'codeSpace' });
  const { isDirty, isSubmitted } = formState;
  const formatError = (error: string) => strings.errors[error as WordFormError];

  function fillCode(): void {
    const form = getValues();
    setValue(
      'code',
      form.codeSpace === 'wubi86'
        ? spellWubi(lexicons, form.text)
        : spellPinyin(lexicons, form.text).join(' '),
    );
    if (isSubmitted) {
      trigger();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={strings.addWord}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label={strings.word}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={fillCode}
        formatError={formatError}
      />
      <SegmentedControl
        label={strings.codeSpace}
        isFullWidth
        options={Object.entries(strings.codeSpaces).map(([value, label]) => ({
          value,
          label,
        }))}
        value={codeSpace}
        onChange={value => {
          setValue('codeSpace', value);
          fillCode();
        }}
      />
      {codeSpace !== 'english' && (
        <TextField
          control={control}
          name="code"
          label={strings.code}
          hint={
            codeSpace === 'pinyin'
              ? strings.pinyinCodeHint
              : strings.wubiCodeHint
          }
          keyboardType="ascii-capable"
          autoCapitalize="none"
          autoCorrect={false}
          formatError={formatError}
        />
      )}
      <Button label={common.save} onPress={handleSubmit(onSave)} />
    </Sheet>
  );
}
