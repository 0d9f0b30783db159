import { joiResolver } from '@hookform/resolvers/joi';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { checkChordKeys } from '../../../engine/chord/checkChordKeys';
import {
  formatChordOutput,
  parseChordOutput,
} from '../../../engine/chord/chordOutput';
import type { ChordTable } from '../../../engine/chord/ChordTable';
import { createChordSchema } from '../../../engine/chord/createChordSchema';
import type { Chord } from '../../../engine/chord/listSchemeChords';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStrings } from '../../../hooks/useStrings';
import { chordStrings } from '../../../localization/chordStrings';
import { commonStrings } from '../../../localization/commonStrings';
import { ChordKeyPicker } from './ChordKeyPicker';

interface ChordSheetProps {
  isOpen: boolean;
  /** Read when the component mounts. Without keys for a new chord. */
  chord: Chord;
  /** The user's other chords. */
  otherChords: readonly Chord[];
  /** The scheme's own chords, which a saved one may replace. */
  schemeTable: ChordTable;
  onSave(chord: Chord): void;
  onClose(): void;
}

export function ChordSheet({
  isOpen,
  chord,
  otherChords,
  schemeTable,
  onSave,
  onClose,
}: ChordSheetProps) {
  const strings = useStrings(chordStrings);
  const { save } = useStrings(commonStrings);
  const errorMessages: Record<string, string> = strings.errors;
  const {
    control,
    formState: { isDirty, isSubmitted },
    handleSubmit,
  } = useForm<Chord>({
    defaultValues: {
      keys: chord.keys,
      output: formatChordOutput(chord.output),
    },
    resolver: joiResolver(createChordSchema(otherChords)),
  });
  const { field: keysField } = useController({ control, name: 'keys' });
  const keysError = checkChordKeys(keysField.value, otherChords);
  // A conflict shows at once; too few keys are an error only when the user saves.
  const showsKeysError =
    keysError !== null && (isSubmitted || keysError !== 'tooFewKeys');
  useAnnouncement(showsKeysError ? strings.errors[keysError] : undefined);
  const replacedOutput = schemeTable.resolveChord(keysField.value);
  return (
    <Sheet
      isOpen={isOpen}
      title={chord.keys.length === 0 ? strings.addMapping : strings.editMapping}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <View style={styles.field}>
        <AppText variant="label" tone="secondary">
          {strings.keys}
        </AppText>
        <ChordKeyPicker keys={keysField.value} onChange={keysField.onChange} />
        <AppText
          role={showsKeysError ? 'alert' : undefined}
          variant="caption"
          tone={showsKeysError ? 'error' : 'secondary'}
        >
          {showsKeysError ? strings.errors[keysError] : strings.keysHint}
        </AppText>
      </View>
      <TextField
        control={control}
        name="output"
        label={strings.output}
        hint={strings.outputHint}
        autoCapitalize="none"
        autoCorrect={false}
        formatError={code => errorMessages[code]}
      />
      {keysError === null && replacedOutput !== null && (
        <Notice
          tone="warning"
          message={strings.overrideWarning(formatChordOutput(replacedOutput))}
        />
      )}
      <Button
        label={save}
        onPress={handleSubmit(({ keys, output }) =>
          onSave({ keys, output: parseChordOutput(output) }),
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
