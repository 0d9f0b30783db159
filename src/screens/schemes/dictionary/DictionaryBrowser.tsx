import { useMemo, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { LoadingState } from '../../../components/LoadingState';
import { ScreenInset } from '../../../components/ScreenInset';
import { SearchField } from '../../../components/SearchField';
import { useStrings } from '../../../hooks/useStrings';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { dictionaryStrings } from '../../../localization/dictionaryStrings';
import { importStrings } from '../../../localization/importStrings';
import { EntryList } from './EntryList';
import { LetterBar } from './LetterBar';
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
  const [currentLetter, setCurrentLetter] = useState<string>();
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
        <LetterBar
          sections={sections}
          currentLetter={currentLetter}
          onSelect={({ firstEntryIndex }) =>
            setJump({ row: firstEntryIndex, number: jump.number + 1 })
          }
        />
      )}
      {query === '' && (
        <EntryList
          key={`jump ${jump.number}`}
          lexicon={lexicon}
          entryIndexes={null}
          initialRow={jump.row}
          onTopRowChange={row =>
            setCurrentLetter(
              sections
                .filter(({ firstEntryIndex }) => firstEntryIndex <= row)
                .at(-1)?.letter,
            )
          }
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
