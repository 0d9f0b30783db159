import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { emojiStrings } from '../../localization/emojiStrings';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { KeyboardButton } from '../components/KeyboardButton';
import type { IconName } from '../components/KeyboardIcon';
import type { EmojiSectionId } from './emojiRows';

const SECTION_ICONS: Record<EmojiSectionId, IconName> = {
  recent: 'time-outline',
  smileys: 'happy-outline',
  people: 'hand-left-outline',
  nature: 'paw-outline',
  food: 'fast-food-outline',
  travel: 'car-outline',
  activities: 'basketball-outline',
  objects: 'bulb-outline',
  symbols: 'shapes-outline',
  flags: 'flag-outline',
};

/** When the tabs overflow, this many stay visible before the selected one. */
const LEADING_TAB_COUNT = 4;

interface EmojiSectionTabsProps {
  sectionIds: readonly EmojiSectionId[];
  selectedId: EmojiSectionId;
  style: StyleProp<ViewStyle>;
  onSelect(sectionId: EmojiSectionId): void;
}

export function EmojiSectionTabs({
  sectionIds,
  selectedId,
  style,
  onSelect,
}: EmojiSectionTabsProps) {
  const strings = useStrings(emojiStrings);
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = sectionIds.indexOf(selectedId);
  useEffect(() => {
    const x = Math.max(0, selectedIndex - LEADING_TAB_COUNT) * MIN_TARGET_SIZE;
    scrollRef.current?.scrollTo({ x, animated: false });
  }, [selectedIndex]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={style}
      contentContainerStyle={styles.grown}
    >
      {sectionIds.map(id => (
        <KeyboardButton
          key={id}
          role="tab"
          label={strings.sections[id]}
          icon={SECTION_ICONS[id]}
          isIconOnly
          variant={id === selectedId ? 'tinted' : 'plain'}
          isSelected={id === selectedId}
          style={styles.grown}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grown: { flexGrow: 1 } });
