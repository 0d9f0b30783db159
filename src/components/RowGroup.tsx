import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/metrics';
import { Card } from './Card';
import { Footnote } from './Footnote';
import { SectionTitle } from './SectionTitle';
import { Separator } from './Separator';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card with a separator between its children. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
