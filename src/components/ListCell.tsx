import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS } from '../styles/metrics';
import { Separator } from './Separator';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list whose items together look like a `RowGroup`. */
export function ListCell({ isFirst, isLast, children }: ListCellProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card },
      ]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
});
