import { useEffect, useState } from 'react';
import { createScriptConverter } from '../../../engine/script/createScriptConverter';
import { useAppServices, useLexicons } from '../../../hooks/useAppRuntime';
import { ImportTask } from '../../../importer/ImportTask';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { searchLexicon } from './searchLexicon';

export interface SearchResult {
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
  const [result, setResult] = useState<SearchResult | null>(null);

  useEffect(() => {
    if (query === '') {
      setResult(null);
      return undefined;
    }
    // The dictionary may be in either script.
    const convertedForms = (['simplified', 'traditional'] as const).map(
      script =>
        createScriptConverter(lexicons, {
          script,
          traditionalRegion: 'taiwan',
        }).convertWord(query),
    );
    const task = ImportTask.start(scheduler);
    task
      .runSteps(searchLexicon(lexicon, query, [query, ...convertedForms]))
      .then(
        entryIndexes => setResult({ query, entryIndexes }),
        // Only the cancellation below rejects the search.
        () => {},
      );
    return () => task.cancel();
  }, [lexicon, lexicons, query, scheduler]);

  return query === '' ? null : result;
}
