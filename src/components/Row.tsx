import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { IconTile, type TileAppearance } from './IconTile';
import { Touchable } from './Touchable';

export interface RowProps extends TileAppearance {
  title: string;
  caption?: string;
  badge?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  /** A control beside the pressable area. It replaces the chevron. */
  trailing?: ReactNode;
  titleLineCount?: number;
  captionLineCount?: number;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  caption,
  badge,
  value,
  trailing,
  icon,
  glyph,
  accent,
  titleLineCount,
  captionLineCount,
  isDisabled,
  isDestructive = false,
  onPress,
}: RowProps) {
  const colors = useColors();
  const content = (
    <>
      {(icon ?? glyph) !== undefined && (
        <IconTile
          icon={icon}
          glyph={glyph}
          accent={isDestructive ? 'red' : accent}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="body"
            tone={isDestructive ? 'error' : 'text'}
            numberOfLines={titleLineCount}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge !== undefined && <Badge label={badge} />}
        </View>
        {caption !== undefined && (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={captionLineCount}
          >
            {caption}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {onPress && !trailing && !isDestructive && (
        <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1 },
  value: { maxWidth: '40%' },
});
