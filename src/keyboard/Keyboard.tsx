import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { LayoutKey } from '../storage/models';
import { Bar } from './bar/Bar';
import {
  COMPOSITION_EDITOR_HEIGHT,
  CompositionEditor,
} from './bar/CompositionEditor';
import { NOTICE_HEIGHT, NoticeStrip, useNotice } from './bar/NoticeStrip';
import { BufferPanel } from './buffer/BufferPanel';
import { useBufferHeight } from './buffer/useBufferHeight';
import { EmojiPanel } from './emoji/EmojiPanel';
import {
  EMOJI_SEARCH_BAR_HEIGHT,
  EmojiSearchBar,
} from './emoji/EmojiSearchBar';
import { KeysArea } from './keys/KeysArea';
import { KeySurface } from './keys/KeySurface';
import { CandidatePanel } from './panels/CandidatePanel';
import { LearnedWordPanel } from './panels/LearnedWordPanel';
import { SettingsPanel } from './panels/SettingsPanel';
import { SymbolPanel } from './panels/SymbolPanel';
import { StatisticsPanel } from './statistics/StatisticsPanel';
import {
  SurfaceContext,
  useMode,
  useSurface,
  useSurfaceInstance,
  useViewState,
} from './Surface';
import { ToolPanel } from './tools/ToolPanel';
import { useHostUpdates } from './useHostUpdates';
import { useMetrics } from './useMetrics';
import { usePalette } from './usePalette';
import { useToolsState } from './useToolsState';
import type { PanelId } from './ViewController';

interface KeyboardProps {
  /** Shown instead of the stored custom keys, while the user edits them. */
  customKeys?: readonly LayoutKey[];
}

type VisiblePanel = PanelId | 'tool';

/** These have no use for the bar, so they take its row for their header. */
const PANELS_WITHOUT_BAR: readonly VisiblePanel[] = [
  'symbols',
  'settings',
  'emoji',
];

function useVisiblePanel(): VisiblePanel | null {
  const panel = useViewState(state => state.panel);
  const isSearching = useMode(mode => mode.searchText !== null);
  const hasToolPanel = useToolsState(state => state.panel !== null);
  if (hasToolPanel) {
    return 'tool';
  }
  return isSearching && panel === 'emoji' ? null : panel;
}

function Panel({ id }: { id: VisiblePanel }) {
  const { view } = useSurface();
  const showsLearnedWords = useViewState(state => state.showsLearnedWords);
  switch (id) {
    case 'tool':
      return <ToolPanel />;
    case 'candidates':
      return showsLearnedWords ? <LearnedWordPanel /> : <CandidatePanel />;
    case 'symbols':
      return <SymbolPanel />;
    case 'settings':
      return <SettingsPanel />;
    case 'emoji':
      return <EmojiPanel onClose={() => view.closePanel()} />;
    case 'statistics':
      return <StatisticsPanel onClose={() => view.closePanel()} />;
  }
}

/** Everything above the bar grows upward, so the keys keep their position on the screen. */
function KeyboardStack({ customKeys }: KeyboardProps) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const { background } = usePalette();
  const { barHeight, keysHeight } = useMetrics();
  const panel = useVisiblePanel();
  const notice = useNotice();
  const isSearching = useMode(mode => mode.searchText !== null);
  const isEditingComposition = useViewState(
    state => state.isEditingComposition && state.panel === null,
  );
  const height =
    (notice === null ? 0 : NOTICE_HEIGHT) +
    useBufferHeight() +
    (isSearching ? EMOJI_SEARCH_BAR_HEIGHT : 0) +
    (isEditingComposition ? COMPOSITION_EDITOR_HEIGHT : 0) +
    barHeight +
    keysHeight;
  const hasBar = panel === null || !PANELS_WITHOUT_BAR.includes(panel);

  useHostUpdates(height, background);

  return (
    <View
      testID="keyboard"
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={{ height, backgroundColor: background }}
    >
      {notice && <NoticeStrip {...notice} />}
      <BufferPanel />
      {isSearching && <EmojiSearchBar />}
      {isEditingComposition && <CompositionEditor />}
      {hasBar && <Bar showsSuggestions={panel === null} />}
      {panel === null ? (
        <KeysArea>
          <KeySurface customKeys={customKeys} keyboardFrame={frame} />
        </KeysArea>
      ) : (
        <View style={[styles.panel, !hasBar && styles.panelWithoutBar]}>
          <Panel id={panel} />
        </View>
      )}
    </View>
  );
}

export function Keyboard({ customKeys }: KeyboardProps) {
  return (
    <SurfaceContext value={useSurfaceInstance()}>
      <KeyboardStack customKeys={customKeys} />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  panelWithoutBar: { paddingTop: 4 },
});
