import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { EmptyState } from '../../../components/EmptyState';
import { FullAccessNotice } from '../../../components/FullAccessNotice';
import { IconButton } from '../../../components/IconButton';
import { PushedScreen } from '../../../components/PushedScreen';
import { ScreenInset } from '../../../components/ScreenInset';
import { SearchField } from '../../../components/SearchField';
import { useToast } from '../../../components/ToastProvider';
import { useSchemes } from '../../../hooks/useAppState';
import { useStorageWrite, useStoredData } from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import { userWordStrings } from '../../../localization/userWordStrings';
import type { LearnedWord } from '../../../storage/models';
import type { AppStorage } from '../../../storage/repositories';
import { SPACING } from '../../../styles/metrics';
import { DeletableList } from './DeletableList';
import { LearnedWordSheet } from './LearnedWordSheet';
import { NoMatches } from './NoMatches';
import { useItemSheet } from './useItemSheet';
import type { LearnedWordForm } from './wordForms';

const FIRST_PAGE_SIZE = 100;

const countWords = (storage: AppStorage) => storage.learnedWords.countWords();

/** Each further page doubles the limit, so scrolling through all rows reads each about twice. */
function useWordSearch(searchText: string) {
  const query = useDeferredValue(searchText.trim());
  const [page, setPage] = useState({ query, limit: FIRST_PAGE_SIZE });
  const limit = page.query === query ? page.limit : FIRST_PAGE_SIZE;
  const words = useStoredData(
    useCallback(
      (storage: AppStorage) => storage.learnedWords.searchWords(query, limit),
      [limit, query],
    ),
  );
  const loadNextPage = () => {
    if (words.length === limit) {
      setPage({ query, limit: limit * 2 });
    }
  };
  return { words, loadNextPage };
}

export function LearnedWordsScreen() {
  const strings = useStrings(userWordStrings);
  const schemes = useSchemes();
  const wordCount = useStoredData(countWords);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { sheet, openSheet, closeSheet } = useItemSheet<null>();
  const [searchText, setSearchText] = useState('');
  const { words, loadNextPage } = useWordSearch(
    wordCount > 0 ? searchText : '',
  );

  function getCaption({ codeSpace, code, count }: LearnedWord): string {
    const sourceName =
      Object.entries(strings.codeSpaces).find(
        ([id]) => id === codeSpace,
      )?.[1] ??
      schemes.find(scheme => scheme.importDetails?.dictionaryId === codeSpace)
        ?.name;
    return [
      sourceName,
      codeSpace !== 'english' && code,
      strings.useCount(count),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function saveWord(word: LearnedWordForm): void {
    if (writeStorage(storage => storage.learnedWords.addWord(word))) {
      closeSheet();
      setSearchText('');
    }
  }

  async function forgetWord({ text }: LearnedWord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: strings.forgetTitle(text),
      message: strings.forgetMessage,
      confirmLabel: strings.forget,
      isDestructive: true,
    });
    if (isConfirmed) {
      writeStorage(storage => storage.learnedWords.deleteWord(text));
    }
  }

  async function clearWords(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: strings.clearTitle,
      message: strings.clearMessage,
      confirmLabel: strings.clearConfirm,
      isDestructive: true,
    });
    if (
      isConfirmed &&
      writeStorage(storage => storage.learnedWords.clearWords())
    ) {
      showToast({ message: strings.cleared });
    }
  }

  // Clearing is offered with no words listed too: it also reaches the words that only the keyboard holds.
  const header = (
    <View>
      <FullAccessNotice message={strings.waitingForFullAccess} />
      <View style={styles.summary}>
        <AppText variant="label" tone="secondary" style={styles.count}>
          {wordCount > 0 && strings.wordCount(wordCount)}
        </AppText>
        <Button
          label={strings.clearAll}
          variant="plain"
          isCompact
          onPress={clearWords}
        />
      </View>
    </View>
  );

  return (
    <PushedScreen
      title={strings.wordsTitle}
      isScrollable={false}
      action={
        <IconButton
          icon="add"
          size={26}
          label={strings.addWord}
          onPress={() => openSheet(null)}
        />
      }
    >
      {wordCount > 0 && (
        <ScreenInset>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={strings.searchPlaceholder}
          />
        </ScreenInset>
      )}
      <DeletableList
        items={words}
        getKey={({ codeSpace, code, text }) => `${codeSpace}\t${code}\t${text}`}
        getRowProps={word => ({ title: word.text, caption: getCaption(word) })}
        onDelete={forgetWord}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListEmptyComponent={
          wordCount > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="school-outline"
              accent="violet"
              title={strings.noWordsTitle}
              message={strings.noWordsMessage}
              action={{
                label: strings.addWord,
                onPress: () => openSheet(null),
              }}
            />
          )
        }
      />
      {sheet && (
        <LearnedWordSheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          onSave={saveWord}
          onClose={closeSheet}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  count: { flex: 1 },
});
