import { StyleSheet, View } from 'react-native';
import { PANEL_MARGIN, PANEL_RADIUS } from '../../styles/keyboardMetrics';
import { usePalette } from '../usePalette';
import { BlockList } from './BlockList';
import { BufferStatus } from './BufferStatus';
import { BufferToolbar } from './BufferToolbar';
import { EditBar } from './EditBar';
import { useBufferState } from './useBuffer';
import {
  BUFFER_PADDING,
  useBufferHeight,
  useBufferLayout,
} from './useBufferHeight';

const SIDE_CONTROLS_WIDTH = 356;

export function BufferPanel() {
  const palette = usePalette();
  const height = useBufferHeight();
  const isWide = useBufferLayout() === 'wide';
  const isEditing = useBufferState(state => state.isEditing);
  if (height === 0) {
    return null;
  }
  return (
    <View
      testID="buffer-panel"
      style={[
        styles.card,
        isWide && styles.wideCard,
        { height: height - PANEL_MARGIN, backgroundColor: palette.panel },
      ]}
    >
      <View style={styles.blocks}>
        <BlockList />
        {(!isWide || isEditing) && <BufferStatus />}
      </View>
      <View style={isWide && styles.sideControls}>
        {isEditing ? <EditBar /> : isWide && <BufferStatus />}
        <BufferToolbar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: PANEL_MARGIN,
    marginHorizontal: PANEL_MARGIN,
    paddingBottom: BUFFER_PADDING / 2,
    borderRadius: PANEL_RADIUS,
    overflow: 'hidden',
  },
  wideCard: { flexDirection: 'row' },
  blocks: { flex: 1, paddingTop: BUFFER_PADDING },
  sideControls: { width: SIDE_CONTROLS_WIDTH, justifyContent: 'flex-end' },
});
