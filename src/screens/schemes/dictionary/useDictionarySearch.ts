import { useEffect, useMemo, useState } from 'react';

import { useAppServices, useLexicons } from '../../../hooks/useAppRuntime';
import { BuiltinWords } from '../../../importer/BuiltinWords';
import { ImportTask } from '../../../importer/ImportTask';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { searchLexicon } from './searchLexicon';

interface SearchResult {
  query: string;
  entryIndexes: readonly number[];
}

/** The result of the latest finished search, which may be for an earlier `query`. Null while `query` is empty. */
export function useDictionarySearch(
  lexicon: Lexicon,
  query: string,
): SearchResult | null {
  const { scheduler } = useAppServices();
  const lexicons = useLexicons();
  const words = useMemo(() => new BuiltinWords(lexicons), [lexicons]);
  const [result, setResult] = useState<SearchResult | null>(null);

  useEffect(() => {
    if (query === '') {
      setResult(null);
      return undefined;
    }
    // The dictionary may be in either script.
    const textForms = [
      query,
      words.convertToSimplified(query),
      words.convertToTraditional(query),
    ];
    const task = ImportTask.start(scheduler);
    task.runSteps(searchLexicon(lexicon, query, textForms)).then(
      entryIndexes => setResult({ query, entryIndexes }),
      // Only the cancellation below rejects the search.
      () => {},
    );
    return () => task.cancel();
  }, [lexicon, query, scheduler, words]);

  return query === '' ? null : result;
}
