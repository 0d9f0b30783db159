import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { LoadingState } from '../../../components/LoadingState';
import { ScreenInset } from '../../../components/ScreenInset';
import { SearchField } from '../../../components/SearchField';
import { useStrings } from '../../../hooks/useStrings';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { dictionaryStrings } from '../../../localization/dictionaryStrings';
import { importStrings } from '../../../localization/importStrings';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/metrics';
import { EntryList } from './EntryList';
import { MAX_MATCH_COUNT, listLetterSections } from './searchLexicon';
import { useDictionarySearch } from './useDictionarySearch';

/** A shorter dictionary is quicker to scroll than to jump through. */
const MIN_INDEXED_ENTRY_COUNT = 100;

interface DictionaryBrowserProps {
  lexicon: Lexicon;
  schemeName: string;
}

export function DictionaryBrowser({
  lexicon,
  schemeName,
}: DictionaryBrowserProps) {
  const strings = useStrings(dictionaryStrings);
  const { entryCount } = useStrings(importStrings);
  const [searchText, setSearchText] = useState('');
  // Each jump has its own number, so that the same letter leads back to its start.
  const [jump, setJump] = useState({ row: 0, number: 0 });
  const sections = useMemo(() => listLetterSections(lexicon), [lexicon]);
  const query = searchText.trim();
  const result = useDictionarySearch(lexicon, query);
  const matchCount = result?.entryIndexes.length ?? 0;
  const matchSummary =
    matchCount === MAX_MATCH_COUNT
      ? strings.firstMatches(matchCount)
      : strings.matchCount(matchCount);

  return (
    <>
      <ScreenInset>
        <SearchField
          value={searchText}
          placeholder={strings.searchPlaceholder}
          onChangeText={setSearchText}
        />
        {query === '' && (
          <Footnote>{`${schemeName} · ${entryCount(lexicon.entryCount)}`}</Footnote>
        )}
        {query !== '' && result === null && (
          <LoadingState label={strings.searching} />
        )}
        {matchCount > 0 && <Footnote>{matchSummary}</Footnote>}
        {result !== null && matchCount === 0 && (
          <EmptyState
            icon="search-outline"
            title={strings.noMatchTitle}
            message={strings.noMatchMessage}
          />
        )}
      </ScreenInset>
      {query === '' && lexicon.entryCount >= MIN_INDEXED_ENTRY_COUNT && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.letterBar}
          contentContainerStyle={styles.letters}
        >
          {sections.map(({ letter, firstEntryIndex }) => (
            <Button
              key={letter}
              isCompact
              variant="plain"
              label={letter.toUpperCase()}
              style={styles.letter}
              onPress={() =>
                setJump({ row: firstEntryIndex, number: jump.number + 1 })
              }
            />
          ))}
        </ScrollView>
      )}
      {query === '' && (
        <EntryList
          key={`jump ${jump.number}`}
          lexicon={lexicon}
          entryIndexes={null}
          initialRow={jump.row}
        />
      )}
      {result !== null && matchCount > 0 && (
        <EntryList
          key={`query ${result.query}`}
          lexicon={lexicon}
          entryIndexes={result.entryIndexes}
          initialRow={0}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  letterBar: { flexGrow: 0, flexShrink: 0, marginTop: -SPACING.sm },
  letters: { paddingHorizontal: SPACING.md },
  letter: { minWidth: MIN_TARGET_SIZE },
});
