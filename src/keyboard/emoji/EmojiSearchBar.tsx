import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import { emojiStrings } from '../../localization/emojiStrings';
import {
  CONTROL_RADIUS,
  PANEL_MARGIN,
  PANEL_RADIUS,
} from '../../styles/keyboardMetrics';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode } from '../Surface';
import { usePalette } from '../usePalette';
import { useSetting } from '../useSetting';
import { EmojiCell } from './EmojiCell';
import { useEmojiIndex, useEmojiInsertion } from './useEmojiInput';

export const EMOJI_SEARCH_BAR_HEIGHT = 52;
const TOP_MARGIN = 6;
const MAX_RESULT_COUNT = 48;
const INITIAL_RESULT_COUNT = 8;

/** The query and its results, in one row. Before the first letter it offers the recent emoji. */
export function EmojiSearchBar() {
  const { session, storage } = useKeyboardRuntime();
  const strings = useStrings(emojiStrings);
  const palette = usePalette();
  const emojiIndex = useEmojiIndex();
  const insertEmoji = useEmojiInsertion();
  const skinTone = useSetting('emojiSkinTone');
  const query = useMode(mode => mode.searchText ?? '');
  const hasQuery = query.trim() !== '';
  const [recentEmoji] = useState(storage.settings.getState().recentEmoji);
  const results = useMemo(
    () =>
      hasQuery
        ? emojiIndex
            .searchEmoji(query, MAX_RESULT_COUNT)
            .map(emoji => emojiIndex.applySkinTone(emoji, skinTone))
        : recentEmoji,
    [emojiIndex, hasQuery, query, recentEmoji, skinTone],
  );
  useAnnouncement(
    hasQuery && results.length === 0 ? strings.noResults : undefined,
  );
  return (
    <View
      testID="emoji-search"
      style={[styles.bar, { backgroundColor: palette.panel }]}
    >
      <KeyboardButton
        label={strings.endSearch}
        icon="chevron-back"
        isIconOnly
        onPress={() => session.endSearch()}
      />
      <View
        accessible
        aria-label={`${strings.searchEmoji} ${query}`}
        style={[styles.query, { backgroundColor: palette.panelFill }]}
      >
        <KeyboardIcon
          name="search-outline"
          size={15}
          color={palette.secondaryText}
        />
        <KeyboardText
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.queryText}
        >
          {query}
        </KeyboardText>
        <View style={[styles.caret, { backgroundColor: palette.accentText }]} />
      </View>
      {results.length === 0 ? (
        <KeyboardText
          size={13}
          color={palette.secondaryText}
          numberOfLines={2}
          style={styles.message}
        >
          {hasQuery ? strings.noResults : strings.searchHint}
        </KeyboardText>
      ) : (
        <FlatList
          // A new list for each query starts at its first result.
          key={query}
          horizontal
          data={results}
          keyExtractor={emoji => emoji}
          renderItem={({ item }) => (
            <EmojiCell emoji={item} onPress={() => insertEmoji(item)} />
          )}
          initialNumToRender={INITIAL_RESULT_COUNT}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.results}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: EMOJI_SEARCH_BAR_HEIGHT - TOP_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: TOP_MARGIN,
    marginHorizontal: PANEL_MARGIN,
    borderRadius: PANEL_RADIUS,
    overflow: 'hidden',
  },
  query: {
    minWidth: 76,
    maxWidth: '40%',
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    marginRight: 4,
    borderRadius: CONTROL_RADIUS,
  },
  queryText: { flexShrink: 1, marginLeft: 4 },
  caret: { width: 2, height: 18, marginLeft: 1, borderRadius: 1 },
  message: { flex: 1, paddingHorizontal: 6 },
  results: { flex: 1 },
});
