import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useStrings } from '../../../hooks/useStrings';
import type { SchemaChoice } from '../../../importer/rime/listSchemas';
import { importStrings } from '../../../localization/importStrings';
import { SPACING } from '../../../styles/metrics';
import { SchemaChoiceRow } from './SchemaChoiceRow';

interface ChoiceFormProps {
  choices: readonly SchemaChoice[];
  onConfirm(ids: readonly string[]): void;
}

function ChoiceForm({ choices, onConfirm }: ChoiceFormProps) {
  const strings = useStrings(importStrings);
  const [selectedIds, setSelectedIds] = useState(() =>
    choices
      .filter(({ failure }) => failure === null)
      .slice(0, 1)
      .map(({ id }) => id),
  );
  const otherChoices = choices.filter(({ isListed }) => !isListed);
  const [showsOthers, setShowsOthers] = useState(
    otherChoices.some(({ id }) => selectedIds.includes(id)),
  );

  const toggleChoice = (id: string) =>
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter(each => each !== id)
        : [...selectedIds, id],
    );

  return (
    <>
      <AppText tone="secondary">{strings.chooseHint}</AppText>
      <View style={styles.list}>
        {choices
          .filter(({ isListed }) => isListed || showsOthers)
          .map(choice => (
            <SchemaChoiceRow
              key={choice.id}
              choice={choice}
              isSelected={selectedIds.includes(choice.id)}
              onPress={() => toggleChoice(choice.id)}
            />
          ))}
        {!showsOthers && otherChoices.length > 0 && (
          <Button
            isCompact
            variant="plain"
            label={strings.showOtherSchemas(otherChoices.length)}
            onPress={() => setShowsOthers(true)}
          />
        )}
      </View>
      <Button
        label={strings.importSelected(selectedIds.length)}
        isDisabled={selectedIds.length === 0}
        onPress={() =>
          onConfirm(
            choices.map(({ id }) => id).filter(id => selectedIds.includes(id)),
          )
        }
      />
    </>
  );
}

interface SchemaChoiceSheetProps {
  /** Null closes the sheet. */
  choices: readonly SchemaChoice[] | null;
  onConfirm(ids: readonly string[]): void;
  onClose(): void;
}

export function SchemaChoiceSheet({
  choices,
  onConfirm,
  onClose,
}: SchemaChoiceSheetProps) {
  const strings = useStrings(importStrings);
  // The closing sheet keeps its content until it has slid away.
  const [shownChoices, setShownChoices] = useState(choices);
  if (choices !== null && choices !== shownChoices) {
    setShownChoices(choices);
  }
  return (
    <Sheet
      isOpen={choices !== null}
      title={strings.chooseTitle}
      onClose={onClose}
    >
      {shownChoices && (
        <ChoiceForm choices={shownChoices} onConfirm={onConfirm} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
