import { Fragment, useCallback, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { Caret, Draft } from '../../buffer/draft/blocks';
import { isClauseComplete } from '../../buffer/draft/segmentation';
import { usesSelection } from '../../buffer/tools/toolState';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { usePalette } from '../usePalette';
import { useToolsState } from '../useToolsState';
import { BlockDrag } from './BlockDrag';
import { CARET_HEIGHT } from './BlockText';
import { EditableBlock } from './EditableBlock';
import { InsertableBlock } from './InsertableBlock';
import { SelectableBlock } from './SelectableBlock';
import type { Fragment as TextFragment } from './textWindow';
import { useBufferAction, useBufferState } from './useBuffer';
import { BLOCK_ROW_HEIGHT, BUFFER_PADDING } from './useBufferHeight';
import { useTextWindow } from './useTextWindow';

/** After a clause's punctuation the caret is drawn past the block, where the next letter will go. */
function getDrawnCaret({ blocks, caret }: Draft): Caret {
  const block = blocks[caret.blockIndex];
  const isPastClause =
    caret.offset !== null &&
    caret.offset === block.text.length &&
    block.origin === 'typed' &&
    isClauseComplete(block.text);
  return isPastClause
    ? { blockIndex: caret.blockIndex + 1, offset: null }
    : caret;
}

export function BlockList() {
  const { buffer } = useKeyboardRuntime().session;
  const palette = usePalette();
  const strings = useStrings(bufferStrings);
  const runAction = useBufferAction();
  const currentDraft = useBufferState(state => state.draft);
  const hasHistory = useBufferState(state => state.canUndo || state.canRedo);
  const isEditing = useBufferState(state => state.isEditing);
  const isSelecting = useToolsState(state => usesSelection(state.panel));

  // A view that unmounts under a finger never gets its release, so the inserted blocks stay, faded, until then.
  const [heldDraft, setHeldDraft] = useState<Draft | null>(null);
  const handleHeldChange = useCallback(
    (isHeld: boolean) =>
      setHeldDraft(isHeld ? buffer.state.getState().draft : null),
    [buffer],
  );
  const draft = heldDraft ?? currentDraft;
  const textWindow = useTextWindow(draft, hasHistory);
  const { caretRef, viewport } = textWindow;
  const [drag] = useState(() => new BlockDrag(viewport));
  const isDragging = useStore(drag.state, state => state.sourceIndex !== null);
  const caret = isEditing ? draft.caret : getDrawnCaret(draft);

  function renderBlock(fragment: TextFragment) {
    const caretOffset =
      caret.blockIndex === fragment.index ? caret.offset : null;
    const props = { ...fragment, caretOffset, caretRef };
    if (isSelecting) {
      return <SelectableBlock {...props} />;
    }
    return isEditing ? (
      <EditableBlock {...props} drag={drag} />
    ) : (
      <InsertableBlock {...props} onHeldChange={handleHeldChange} />
    );
  }

  function renderCaretBefore(index: number) {
    const isDrawn =
      !isSelecting && caret.offset === null && caret.blockIndex === index;
    return (
      isDrawn && (
        <View style={styles.caretSlot}>
          <View
            ref={caretRef}
            style={[styles.caret, { backgroundColor: palette.accentText }]}
          />
        </View>
      )
    );
  }

  const isEmpty = draft.blocks.length === 0;
  return (
    <ScrollView
      ref={viewport.scrollRef}
      testID="buffer-blocks"
      scrollEnabled={!isDragging}
      contentContainerStyle={styles.content}
      {...textWindow.scrollProps}
    >
      <View
        ref={viewport.contentRef}
        collapsable={false}
        style={[
          styles.flow,
          isEmpty && styles.emptyFlow,
          draft !== currentDraft && styles.inserted,
        ]}
      >
        {textWindow.hasEarlierText && (
          <KeyboardButton
            testID="buffer-earlier"
            label={strings.showEarlier}
            icon="chevron-up"
            variant="tinted"
            onPress={textWindow.showEarlierText}
          />
        )}
        {textWindow.fragments.map(fragment => (
          <Fragment key={fragment.block.id}>
            {renderCaretBefore(fragment.index)}
            {renderBlock(fragment)}
          </Fragment>
        ))}
        {textWindow.hasLaterText ? (
          <KeyboardButton
            testID="buffer-later"
            label={strings.showLater}
            icon="chevron-down"
            variant="tinted"
            onPress={textWindow.showLaterText}
          />
        ) : (
          renderCaretBefore(draft.blocks.length)
        )}
        {isEmpty && (
          <KeyboardText
            size={16}
            color={palette.secondaryText}
            style={styles.placeholder}
          >
            {strings.emptyTitle}
          </KeyboardText>
        )}
        <Pressable
          android_disableSound
          accessible={false}
          disabled={isSelecting}
          style={styles.remainder}
          onPress={() => runAction(({ editor }) => editor.moveCaretToEnd())}
        />
      </View>
      {(isEmpty || isEditing) && !isSelecting && (
        <KeyboardText
          size={12}
          color={palette.secondaryText}
          style={styles.hint}
        >
          {isEmpty ? strings.emptyHint : strings.editHint}
        </KeyboardText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: BUFFER_PADDING },
  flow: { flexDirection: 'row', flexWrap: 'wrap' },
  emptyFlow: { paddingLeft: 10 },
  inserted: { opacity: 0.25 },
  // Without a width, the caret never wraps onto a row of its own.
  caretSlot: {
    width: 0,
    height: BLOCK_ROW_HEIGHT,
    alignSelf: 'flex-end',
    justifyContent: 'center',
  },
  caret: { width: 2, height: CARET_HEIGHT, borderRadius: 1 },
  placeholder: { marginLeft: 5, lineHeight: BLOCK_ROW_HEIGHT },
  remainder: { flexGrow: 1 },
  hint: { marginHorizontal: 10, marginVertical: 3 },
});
