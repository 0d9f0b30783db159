import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { emojiStrings } from '../../localization/emojiStrings';
import { MIN_TARGET_SIZE, PANEL_MARGIN } from '../../styles/keyboardMetrics';
import { DeleteButton } from '../components/DeleteButton';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelFrame } from '../components/PanelFrame';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode } from '../Surface';
import { useFeedback } from '../useFeedback';
import { usePalette } from '../usePalette';
import { useSetting } from '../useSetting';
import { EmojiCell } from './EmojiCell';
import { EmojiGridRow } from './EmojiGridRow';
import {
  buildEmojiRows,
  findSectionAt,
  type EmojiRow,
  type EmojiSectionId,
} from './emojiRows';
import { EmojiSectionTabs } from './EmojiSectionTabs';
import { SkinTonePicker } from './SkinTonePicker';
import { useEmojiIndex, useEmojiInsertion } from './useEmojiInput';

const SKIN_TONE_SAMPLE = '👋';
const GRID_PADDING = 4;
/** From this width the header has room for the tabs, which leaves a short keyboard another row of emoji. */
const MIN_SINGLE_HEADER_WIDTH = 640;
const INITIAL_ROW_COUNT = 7;
/** In list heights. Few mounted rows keep the keyboard's memory low. */
const WINDOW_SIZE = 5;

interface SkinToneRequest {
  emoji: string;
  /** True after a long press on an emoji; the header's button only changes the setting. */
  insertsEmoji: boolean;
}

export function EmojiPanel({ onClose }: { onClose(): void }) {
  const { session, storage, services } = useKeyboardRuntime();
  const strings = useStrings(emojiStrings);
  const palette = usePalette();
  const feedback = useFeedback();
  const emojiIndex = useEmojiIndex();
  const insertEmoji = useEmojiInsertion();
  const skinTone = useSetting('emojiSkinTone');
  const isSecure = useMode(mode => mode.field.isSecure);
  const width = useStore(services.host, state => state.width);
  const gridWidth = width - 2 * (PANEL_MARGIN + GRID_PADDING);
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_TARGET_SIZE));
  const hasSingleHeader = width >= MIN_SINGLE_HEADER_WIDTH;
  // A snapshot, so that the grid does not reorder under the finger.
  const [recentEmoji] = useState(storage.settings.getState().recentEmoji);
  const rows = useMemo(
    () => buildEmojiRows(emojiIndex, recentEmoji, columnCount),
    [emojiIndex, recentEmoji, columnCount],
  );
  const headings = rows.filter(row => row.emoji.length === 0);
  const [sectionId, setSectionId] = useState(rows[0].sectionId);
  const [toneRequest, setToneRequest] = useState<SkinToneRequest | null>(null);
  const listRef = useRef<FlatList<EmojiRow>>(null);

  const requestSkinTone = useCallback(
    (emoji: string) => {
      feedback.playHaptic('selection');
      setToneRequest({ emoji, insertsEmoji: true });
    },
    [feedback],
  );

  function selectSkinTone(
    { emoji, insertsEmoji }: SkinToneRequest,
    emojiSkinTone: number,
  ) {
    storage.settings.updateSettings({ emojiSkinTone });
    setToneRequest(null);
    if (insertsEmoji) {
      insertEmoji(emojiIndex.applySkinTone(emoji, emojiSkinTone));
    }
  }

  function scrollToSection(id: EmojiSectionId) {
    const offset = headings.find(row => row.sectionId === id)?.offset ?? 0;
    listRef.current?.scrollToOffset({ offset, animated: false });
    setSectionId(id);
  }

  const tabs = (
    <EmojiSectionTabs
      sectionIds={headings.map(row => row.sectionId)}
      selectedId={sectionId}
      style={
        hasSingleHeader
          ? styles.fill
          : [styles.footer, { borderColor: palette.separator }]
      }
      onSelect={scrollToSection}
    />
  );
  const header = toneRequest ? (
    <SkinTonePicker
      emoji={toneRequest.emoji}
      emojiIndex={emojiIndex}
      onSelect={tone => selectSkinTone(toneRequest, tone)}
    />
  ) : (
    <>
      {hasSingleHeader && tabs}
      <KeyboardButton
        label={strings.searchEmoji}
        icon="search-outline"
        isIconOnly={hasSingleHeader}
        variant="fill"
        disabled={isSecure}
        style={!hasSingleHeader && styles.fill}
        onPress={() => session.startSearch()}
      />
      <EmojiCell
        aria-label={strings.skinTone}
        emoji={emojiIndex.applySkinTone(SKIN_TONE_SAMPLE, skinTone)}
        onPress={() =>
          setToneRequest({ emoji: SKIN_TONE_SAMPLE, insertsEmoji: false })
        }
      />
      <DeleteButton style={styles.delete} />
    </>
  );

  return (
    <PanelFrame
      testID="emoji-panel"
      headerContent={header}
      onClose={toneRequest ? () => setToneRequest(null) : onClose}
    >
      <View style={styles.fill}>
        <FlatList
          ref={listRef}
          testID="emoji-grid"
          data={rows}
          keyExtractor={row => String(row.offset)}
          getItemLayout={(_, index) => ({
            index,
            offset: rows[index].offset,
            length: rows[index].height,
          })}
          renderItem={({ item }) => (
            <EmojiGridRow
              row={item}
              emojiIndex={emojiIndex}
              cellWidth={gridWidth / columnCount}
              onChooseSkinTone={requestSkinTone}
            />
          )}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.grid}
          onScroll={event =>
            setSectionId(findSectionAt(rows, event.nativeEvent.contentOffset.y))
          }
        />
      </View>
      {!hasSingleHeader && tabs}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: { paddingHorizontal: GRID_PADDING },
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  delete: { width: 54 },
});
