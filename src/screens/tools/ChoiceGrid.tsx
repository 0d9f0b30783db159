import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../hooks/useColors';
import { SPACING } from '../../styles/metrics';

const RING_WIDTH = 2;

interface ChoiceGridProps<Id extends string> {
  title: string;
  caption: string;
  ids: readonly Id[];
  names: Record<Id, string>;
  selectedId: Id;
  columnCount: number;
  /** A round picture keeps its size; any other fills its column. */
  isRound?: boolean;
  renderPicture(id: Id): ReactNode;
  onSelect(id: Id): void;
}

/** A card of labelled pictures, of which one is selected. */
export function ChoiceGrid<Id extends string>({
  title,
  caption,
  ids,
  names,
  selectedId,
  columnCount,
  isRound = false,
  renderPicture,
  onSelect,
}: ChoiceGridProps<Id>) {
  const colors = useColors();
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {ids.map(id => {
          const isSelected = id === selectedId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={names[id]}
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={[
                styles.choice,
                { width: `${Math.floor(1000 / columnCount) / 10}%` },
              ]}
            >
              <View
                aria-hidden
                style={[
                  styles.ring,
                  isRound && styles.round,
                  {
                    borderColor: isSelected ? colors.primaryText : colors.card,
                  },
                ]}
              >
                {renderPicture(id)}
              </View>
              <AppText
                variant={isSelected ? 'label' : 'caption'}
                tone={isSelected ? 'primary' : 'secondary'}
                isCentered
              >
                {names[id]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    margin: -SPACING.xs,
    marginHorizontal: -6,
  },
  choice: { gap: 2, paddingHorizontal: 2 },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: 14 },
  round: { alignSelf: 'center', borderRadius: 999 },
});
