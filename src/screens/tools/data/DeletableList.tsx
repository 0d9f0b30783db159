import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListCell } from '../../../components/ListCell';
import { Row, type RowProps } from '../../../components/Row';
import { SwipeToDeleteRow } from '../../../components/SwipeToDeleteRow';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../localization/commonStrings';
import { SPACING } from '../../../styles/metrics';

/** Enough of the title for a screen reader to tell the delete buttons apart. */
const SPOKEN_TITLE_LENGTH = 30;

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
>;

interface DeletableListProps<Item> extends ListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  getRowProps(item: Item): RowProps;
  onDelete(item: Item): void;
}

/** A list whose rows are deleted by a swipe or by their button. */
export function DeletableList<Item>({
  items,
  getKey,
  getRowProps,
  onDelete,
  ...listProps
}: DeletableListProps<Item>) {
  const strings = useStrings(commonStrings);
  const contentStyle = useListContentStyle();

  function renderItem({ item, index }: { item: Item; index: number }) {
    const rowProps = getRowProps(item);
    const spokenTitle = Array.from(rowProps.title)
      .slice(0, SPOKEN_TITLE_LENGTH)
      .join('');
    return (
      <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
        <SwipeToDeleteRow
          key={getKey(item)}
          deleteLabel={strings.delete}
          onDelete={() => onDelete(item)}
        >
          <Row
            titleLineCount={3}
            {...rowProps}
            trailing={
              <IconButton
                icon="trash-outline"
                size={19}
                tone="secondary"
                label={`${strings.delete} ${spokenTitle}`}
                onPress={() => onDelete(item)}
              />
            }
          />
        </SwipeToDeleteRow>
      </ListCell>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a row added at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
