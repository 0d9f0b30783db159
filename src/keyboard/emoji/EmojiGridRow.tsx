import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmojiIndex } from '../../engine/emoji/EmojiIndex';
import { useStrings } from '../../hooks/useStrings';
import { emojiStrings } from '../../localization/emojiStrings';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';
import { useSetting } from '../useSetting';
import { EmojiCell } from './EmojiCell';
import { HEADING_HEIGHT, type EmojiRow } from './emojiRows';
import { useEmojiInsertion } from './useEmojiInput';

interface EmojiGridRowProps {
  row: EmojiRow;
  emojiIndex: EmojiIndex;
  cellWidth: number;
  onChooseSkinTone(emoji: string): void;
}

function GridRow({
  row,
  emojiIndex,
  cellWidth,
  onChooseSkinTone,
}: EmojiGridRowProps) {
  const strings = useStrings(emojiStrings);
  const palette = usePalette();
  const skinTone = useSetting('emojiSkinTone');
  const insertEmoji = useEmojiInsertion();
  if (row.emoji.length === 0) {
    return (
      <KeyboardText
        role="heading"
        size={12}
        weight="600"
        color={palette.secondaryText}
        numberOfLines={1}
        style={styles.heading}
      >
        {strings.sections[row.sectionId]}
      </KeyboardText>
    );
  }
  return (
    <View style={styles.row}>
      {row.emoji.map(emoji => {
        // A recent emoji keeps the tone that it was typed with.
        const shownEmoji =
          row.sectionId === 'recent'
            ? emoji
            : emojiIndex.applySkinTone(emoji, skinTone);
        const skinToneProps = emojiIndex.hasSkinTones(emoji) && {
          accessibilityActions: [
            { name: 'longpress', label: strings.chooseSkinTone },
          ],
          onAccessibilityAction: () => onChooseSkinTone(emoji),
          onLongPress: () => onChooseSkinTone(emoji),
        };
        return (
          <EmojiCell
            key={emoji}
            emoji={shownEmoji}
            width={cellWidth}
            onPress={() => insertEmoji(shownEmoji)}
            {...skinToneProps}
          />
        );
      })}
    </View>
  );
}

export const EmojiGridRow = memo(GridRow);

const styles = StyleSheet.create({
  heading: {
    height: HEADING_HEIGHT,
    lineHeight: HEADING_HEIGHT,
    paddingHorizontal: 8,
  },
  row: { flexDirection: 'row' },
});
