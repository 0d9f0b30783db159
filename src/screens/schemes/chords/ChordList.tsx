import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListCell } from '../../../components/ListCell';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenInset } from '../../../components/ScreenInset';
import { SearchField } from '../../../components/SearchField';
import { SectionTitle } from '../../../components/SectionTitle';
import { getChordId } from '../../../engine/chord/chordKeys';
import { formatChordOutput } from '../../../engine/chord/chordOutput';
import type { ChordScheme } from '../../../engine/chord/chordSchemes';
import {
  listSchemeChords,
  type Chord,
} from '../../../engine/chord/listSchemeChords';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useStrings } from '../../../hooks/useStrings';
import { chordStrings } from '../../../localization/chordStrings';
import type { ChordMapping } from '../../../storage/models';
import { SPACING } from '../../../styles/metrics';
import { ChordRow } from './ChordRow';
import { searchChords } from './searchChords';

interface ChordListProps {
  scheme: ChordScheme;
  mappings: readonly ChordMapping[];
  onAdd(): void;
  onEdit(chord: Chord): void;
  onDelete(mapping: ChordMapping): void;
}

function findChord<Entry extends Chord>(
  chords: readonly Entry[],
  keys: readonly string[],
): Entry | undefined {
  return chords.find(chord => getChordId(chord.keys) === getChordId(keys));
}

/** The user's chords above the scheme's own, with a search over both. */
export function ChordList({
  scheme,
  mappings,
  onAdd,
  onEdit,
  onDelete,
}: ChordListProps) {
  const strings = useStrings(chordStrings);
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const schemeChords = useMemo(() => listSchemeChords(scheme), [scheme]);
  const shownChords = searchChords(schemeChords, query);
  const shownMappings = searchChords(mappings, query);

  function renderMapping(mapping: ChordMapping) {
    const replacedChord = findChord(schemeChords, mapping.keys);
    return (
      <ChordRow
        key={mapping.id}
        chord={mapping}
        caption={
          replacedChord &&
          strings.replaces(formatChordOutput(replacedChord.output))
        }
        trailing={
          <IconButton
            icon="trash-outline"
            tone="secondary"
            label={strings.deleteMapping(formatChordOutput(mapping.output))}
            onPress={() => onDelete(mapping)}
          />
        }
        onPress={() => onEdit(mapping)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {shownMappings.length > 0 && (
        <RowGroup title={strings.yourMappings}>
          {shownMappings.map(renderMapping)}
        </RowGroup>
      )}
      {mappings.length === 0 && query === '' && (
        <RowGroup title={strings.yourMappings}>
          <Row
            icon="add"
            accent="violet"
            title={strings.noMappings}
            caption={strings.noMappingsCaption}
            onPress={onAdd}
          />
        </RowGroup>
      )}
      {shownChords.length > 0 && (
        <SectionTitle title={strings.schemeMappings} />
      )}
      {shownChords.length + shownMappings.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={strings.noResults}
          message={strings.noResultsMessage}
        />
      )}
    </View>
  );

  return (
    <>
      <ScreenInset>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={strings.searchPlaceholder}
        />
      </ScreenInset>
      <FlashList
        data={shownChords}
        keyExtractor={chord => chord.output}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => {
          const override = findChord(mappings, item.keys);
          return (
            <ListCell
              isFirst={index === 0}
              isLast={index === shownChords.length - 1}
            >
              <ChordRow
                chord={item}
                caption={override && strings.replaced}
                onPress={() => onEdit(override ?? item)}
              />
            </ListCell>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
