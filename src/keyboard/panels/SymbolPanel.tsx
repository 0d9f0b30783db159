import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import symbolsByCategory from '../../../keyboards/symbols.json';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { panelStrings } from '../../localization/panelStrings';
import { CONTROL_RADIUS, PANEL_MARGIN } from '../../styles/keyboardMetrics';
import { DeleteButton } from '../components/DeleteButton';
import { EdgeFade } from '../components/EdgeFade';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { PanelFrame } from '../components/PanelFrame';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { getPunctuationOffset } from '../layout/textMetrics';
import { useMode, useSurface } from '../Surface';
import { isPair, typeSymbol } from '../typeSymbol';
import { useFeedback } from '../useFeedback';
import { usePalette } from '../usePalette';

type CategoryId = 'recent' | keyof typeof symbolsByCategory;

const CATEGORY_IDS = [
  'recent',
  ...Object.keys(symbolsByCategory),
] as CategoryId[];
const MAX_RECENT_COUNT = 28;
const MIN_CELL_WIDTH = 50;
const GRID_PADDING = 4;

export function SymbolPanel() {
  const { session, storage, services } = useKeyboardRuntime();
  const { view } = useSurface();
  const palette = usePalette();
  const feedback = useFeedback();
  const strings = useStrings(panelStrings);
  const width = useStore(services.host, state => state.width);
  const isEnglish = useMode(mode => mode.scheme.kind === 'english');
  const isSecure = useMode(mode => mode.field.isSecure);
  const remembersSymbols =
    useMode(mode => mode.field.allowsLearning) && !isSecure;
  // A snapshot, so that the grid does not reorder under the finger.
  const [recentSymbols] = useState(storage.settings.getState().recentSymbols);
  const [categoryId, setCategoryId] = useState<CategoryId>(
    isEnglish ? 'english' : 'chinese',
  );
  const symbols =
    categoryId === 'recent'
      ? recentSymbols
      : symbolsByCategory[categoryId].split(' ');
  const gridWidth = width - 2 * (PANEL_MARGIN + GRID_PADDING);
  const cellWidth = Math.floor(
    gridWidth / Math.floor(gridWidth / MIN_CELL_WIDTH),
  );

  function selectSymbol(symbol: string) {
    feedback.playKeyPress('character');
    typeSymbol(session, symbol);
    if (remembersSymbols) {
      const others = storage.settings
        .getState()
        .recentSymbols.filter(other => other !== symbol);
      storage.settings.updateSettings({
        recentSymbols: [symbol, ...others].slice(0, MAX_RECENT_COUNT),
      });
    }
    if (isPair(symbol)) {
      view.closePanel();
      view.showPage('letters');
    }
  }

  const header = (
    <>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.categories}
        contentContainerStyle={styles.categoryRow}
      >
        {CATEGORY_IDS.map(id => (
          <KeyboardButton
            key={id}
            testID={`symbol-category-${id}`}
            role="tab"
            label={strings.symbolCategories[id]}
            variant={id === categoryId ? 'tinted' : 'plain'}
            isSelected={id === categoryId}
            style={styles.category}
            onPress={() => setCategoryId(id)}
          />
        ))}
      </ScrollView>
      <EdgeFade color={palette.panel} />
      <DeleteButton style={styles.delete} />
    </>
  );

  return (
    <PanelFrame
      testID="symbol-panel"
      headerContent={header}
      onClose={() => view.closePanel()}
    >
      {symbols.length === 0 ? (
        <PanelMessage
          icon="time-outline"
          title={strings.noRecentSymbols}
          detail={strings.noRecentSymbolsDetail}
        />
      ) : (
        <ScrollView
          key={categoryId}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.grid}
        >
          {symbols.map(symbol => {
            const size = symbol.length > 2 ? 14 : 19;
            return (
              <Pressable
                android_disableSound
                key={symbol}
                testID={`symbol-${symbol}`}
                role="button"
                aria-label={symbol}
                onPress={() => selectSymbol(symbol)}
                style={({ pressed }) => [
                  styles.cell,
                  {
                    width: cellWidth,
                    borderColor: palette.panel,
                    backgroundColor: pressed
                      ? palette.accentTint
                      : palette.panelFill,
                  },
                ]}
              >
                <KeyboardText
                  size={size}
                  numberOfLines={1}
                  style={{ left: getPunctuationOffset(symbol, size) }}
                >
                  {symbol}
                </KeyboardText>
              </Pressable>
            );
          })}
        </ScrollView>
      )}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  categories: { flex: 1 },
  categoryRow: { paddingRight: 12 },
  category: { paddingHorizontal: 0 },
  delete: { width: 54 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: GRID_PADDING,
    paddingBottom: GRID_PADDING,
  },
  // The border is the gap, so that it belongs to the target.
  cell: {
    height: 47,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
  },
});
