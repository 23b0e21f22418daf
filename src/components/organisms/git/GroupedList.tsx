import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { RowGroupItem } from '@/components/molecules/RowGroupItem';
import { createStyles } from '@/theme/createStyles';

type Group = {
  key: string;
  heading: ReactElement;
  rowKeys: string[];
  renderRow: (index: number) => ReactElement;
};

type Props = {
  groups: Group[];
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
};

/** The heading has no `rowIndex`. */
type Item = { group: Group; rowIndex?: number };

export function createGroup<Value>(
  key: string,
  heading: ReactElement,
  values: Value[],
  row: { getKey: (value: Value) => string; render: (value: Value) => ReactElement },
): Group {
  return {
    key,
    heading,
    rowKeys: values.map(row.getKey),
    renderRow: (index) => row.render(values[index] as Value),
  };
}

/** A virtualized list of headed row groups. A group without rows is left out. */
export function GroupedList({ groups, header, footer, onEndReached }: Props) {
  const styles = useStyles();
  const items = groups
    .filter(({ rowKeys }) => rowKeys.length > 0)
    .flatMap((group): Item[] => [{ group }, ...group.rowKeys.map((_, rowIndex) => ({ group, rowIndex }))]);

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ group, rowIndex }) =>
        rowIndex === undefined ? group.key : `${group.key}:${group.rowKeys[rowIndex] ?? ''}`
      }
      getItemType={({ rowIndex }) => (rowIndex === undefined ? 'heading' : 'row')}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // Otherwise a group that appears at the top, such as Staged, is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

function renderItem({ item: { group, rowIndex } }: { item: Item }) {
  if (rowIndex === undefined) return group.heading;
  return (
    <RowGroupItem isFirst={rowIndex === 0} isLast={rowIndex === group.rowKeys.length - 1}>
      {group.renderRow(rowIndex)}
    </RowGroupItem>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { paddingBottom: spacing.xl } }));
