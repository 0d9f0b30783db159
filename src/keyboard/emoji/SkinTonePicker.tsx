import { StyleSheet, View } from 'react-native';
import type { EmojiIndex } from '../../engine/emoji/EmojiIndex';
import { useStrings } from '../../hooks/useStrings';
import { emojiStrings } from '../../localization/emojiStrings';
import { useSetting } from '../useSetting';
import { EmojiCell } from './EmojiCell';

interface SkinTonePickerProps {
  emoji: string;
  emojiIndex: EmojiIndex;
  onSelect(skinTone: number): void;
}

export function SkinTonePicker({
  emoji,
  emojiIndex,
  onSelect,
}: SkinTonePickerProps) {
  const strings = useStrings(emojiStrings);
  const selectedTone = useSetting('emojiSkinTone');
  return (
    <View role="radiogroup" aria-label={strings.skinTone} style={styles.picker}>
      {strings.skinTones.map((name, skinTone) => (
        <EmojiCell
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={skinTone === selectedTone}
          emoji={emojiIndex.applySkinTone(emoji, skinTone)}
          isSelected={skinTone === selectedTone}
          onPress={() => onSelect(skinTone)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    maxWidth: 380,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
