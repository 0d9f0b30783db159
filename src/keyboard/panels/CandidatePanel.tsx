import { useEffect, useMemo, useRef, type ComponentRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore, useStoreState } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { keyStrings } from '../../localization/keyStrings';
import { PANEL_MARGIN } from '../../styles/keyboardMetrics';
import {
  CandidateButton,
  estimateCandidateWidth,
} from '../bar/CandidateButton';
import { DeleteButton } from '../components/DeleteButton';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelFrame } from '../components/PanelFrame';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { SpellingColumn } from '../keys/SpellingColumn';
import { useMetrics } from '../useMetrics';
import { usePalette } from '../usePalette';
import { packRows, type PackedItem } from './packRows';

const PAGE_SIZE = 60;
/** A two-character word fills one column. */
const COLUMN_SAMPLE = { text: '词语', comment: '', isLearned: false };
const SPELLING_COLUMN_WIDTH = 56;
const SIDE_COLUMN_WIDTH = 68;
const LIST_PADDING = 4;

/** Every candidate of the composition, loaded a page at a time. */
export function CandidatePanel() {
  const { session, services } = useKeyboardRuntime();
  const palette = usePalette();
  const strings = useStrings(keyStrings);
  const { candidateSize } = useMetrics();
  const width = useStore(services.host, state => state.width);
  const { candidates, keyLabels, spellingChoices } = useStoreState(
    session.composition,
  );
  const listRef = useRef<ComponentRef<typeof FlatList<PackedItem[]>>>(null);
  const hasSpellings = spellingChoices.length > 0;
  const rowWidth =
    width -
    2 * (PANEL_MARGIN + LIST_PADDING) -
    SIDE_COLUMN_WIDTH -
    (hasSpellings ? SPELLING_COLUMN_WIDTH : 0);
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / estimateCandidateWidth(COLUMN_SAMPLE, candidateSize)),
  );
  const rows = useMemo(
    () =>
      packRows(
        candidates.map(candidate =>
          estimateCandidateWidth(candidate, candidateSize),
        ),
        rowWidth,
        columnCount,
      ),
    [candidates, candidateSize, rowWidth, columnCount],
  );

  useEffect(() => {
    session.loadCandidates(PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [session, keyLabels]);

  function renderRow(row: PackedItem[], isLast: boolean) {
    // The candidates of a full row share its free columns.
    const usedColumnCount = isLast
      ? columnCount
      : row.reduce((sum, item) => sum + item.span, 0);
    return (
      <View style={[styles.row, { borderBottomColor: palette.separator }]}>
        {row.map(({ index, span }) => (
          <CandidateButton
            key={index}
            fittingWidth={rowWidth}
            index={index}
            size={candidateSize}
            highlightColor={palette.accentTint}
            style={[
              styles.cell,
              { width: (rowWidth * span) / usedColumnCount },
            ]}
          />
        ))}
      </View>
    );
  }

  return (
    <PanelFrame testID="candidate-panel">
      <View style={styles.columns}>
        {hasSpellings && <SpellingColumn style={styles.spellings} />}
        <FlatList
          ref={listRef}
          data={rows}

          renderItem={({ item, index }) =>
            renderRow(item, index === rows.length - 1)
          }
          initialNumToRender={6}
          windowSize={5}
          keyboardShouldPersistTaps="always"
          onEndReached={() =>
            session.loadCandidates(candidates.length + PAGE_SIZE)
          }
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
        <View style={styles.controls}>
          <DeleteButton style={styles.control} />
          <KeyboardButton
            testID="candidates-clear"
            label={strings.clear}
            variant="fill"
            style={styles.control}
            onPress={() => session.clearComposition()}
          />
        </View>
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  spellings: {
    width: SPELLING_COLUMN_WIDTH - PANEL_MARGIN,
    marginLeft: PANEL_MARGIN,
    marginVertical: PANEL_MARGIN,
  },
  list: { flex: 1 },
  listContent: { paddingHorizontal: LIST_PADDING },
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  cell: { minHeight: 46, paddingVertical: 4 },
  controls: { width: SIDE_COLUMN_WIDTH, paddingVertical: 2, paddingRight: 3 },
  control: { flexGrow: 1 },
});
