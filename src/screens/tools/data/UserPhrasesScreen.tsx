import { useMemo, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { IconButton } from '../../../components/IconButton';
import { PushedScreen } from '../../../components/PushedScreen';
import { ScreenInset } from '../../../components/ScreenInset';
import { SearchField } from '../../../components/SearchField';
import { useToast } from '../../../components/ToastProvider';
import { useStorageWrite, useStoredData } from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import { userWordStrings } from '../../../localization/userWordStrings';
import { createId } from '../../../storage/createId';
import type { UserPhrase } from '../../../storage/models';
import type { AppStorage } from '../../../storage/repositories';
import { DeletableList } from './DeletableList';
import { NoMatches } from './NoMatches';
import { PhraseSheet } from './PhraseSheet';
import { useItemSheet } from './useItemSheet';

const listPhrases = (storage: AppStorage) => storage.userPhrases.listPhrases();

export function UserPhrasesScreen() {
  const strings = useStrings(userWordStrings);
  const phrases = useStoredData(listPhrases);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const { sheet, openSheet, closeSheet } = useItemSheet<UserPhrase>();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => {
    const query = searchText.trim().toLowerCase();
    return phrases.filter(
      ({ code, text }) =>
        code.startsWith(query) || text.toLowerCase().includes(query),
    );
  }, [phrases, searchText]);
  const hasPhrases = phrases.length > 0;

  const addPhrase = () => openSheet({ id: createId(), code: '', text: '' });
  const writePhrase = (phrase: UserPhrase) =>
    writeStorage(storage => storage.userPhrases.savePhrase(phrase));

  function savePhrase(phrase: UserPhrase): void {
    if (writePhrase(phrase)) {
      closeSheet();
      setSearchText('');
    }
  }

  function deletePhrase(phrase: UserPhrase): void {
    if (writeStorage(storage => storage.userPhrases.deletePhrase(phrase.id))) {
      showToast({
        message: strings.phraseDeleted,
        onUndo: () => writePhrase(phrase),
      });
    }
  }

  const emptyState = hasPhrases ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon="chatbox-ellipses-outline"
      accent="blue"
      title={strings.noPhrasesTitle}
      message={strings.noPhrasesMessage}
      action={{ label: strings.addPhrase, onPress: addPhrase }}
    />
  );

  return (
    <PushedScreen
      title={strings.phrasesTitle}
      isScrollable={false}
      action={
        hasPhrases && (
          <IconButton
            icon="add"
            size={26}
            label={strings.addPhrase}
            onPress={addPhrase}
          />
        )
      }
    >
      {hasPhrases && (
        <ScreenInset>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={strings.searchPlaceholder}
          />
        </ScreenInset>
      )}
      <DeletableList
        items={matches}
        getKey={phrase => phrase.id}
        getRowProps={phrase => ({
          title: phrase.text,
          caption: phrase.code,
          onPress: () => openSheet(phrase),
        })}
        onDelete={deletePhrase}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          matches.length > 0 ? (
            <Footnote isCentered>{strings.phrasesFootnote}</Footnote>
          ) : null
        }
      />
      {sheet && (
        <PhraseSheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          phrase={sheet.item}
          otherPhrases={phrases.filter(({ id }) => id !== sheet.item.id)}
          onSave={savePhrase}
          onClose={closeSheet}
        />
      )}
    </PushedScreen>
  );
}
