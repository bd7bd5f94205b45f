import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RowCard } from '@/ui/Card';
import { SPACING } from '@/ui/theme';

import { StorageBanners } from './StorageBanners';

interface CardListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  bottomInset: number;
}

/** A virtualized screen of rows, each on its own card. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { items, renderRow, emptyState, bottomInset } = props;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <RowCard>{renderRow(item)}</RowCard>}
      ListHeaderComponent={StorageBanners}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
