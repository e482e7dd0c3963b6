import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { radius, spacing } from '@/lib/tokens';

import { Divider, SectionLabel } from './Card';
import { QueryView } from './QueryView';
import { useContentPadding, useRefreshControl } from './ScrollContent';
import { Column } from './Stack';
import { EmptyListView, type EmptyListViewProps, NoResultsView } from './StateViews';

interface SectionedListProps<Item> {
  query: PagedQuery<Item>;
  /** Consecutive items with the same label share one card. */
  getSectionLabel: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyListViewProps;
  /** Pass it while a search or filter is active: an empty list then shows "No results". */
  onClearFilters?: (() => void) | false;
  header?: ReactNode;
  footer?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A `PagedList` whose rows are grouped into labelled cards. */
export function SectionedList<Item extends { id: string }>(props: SectionedListProps<Item>) {
  const { query, getSectionLabel, renderItem, empty, onClearFilters, header, footer, hasFloatingButton } = props;
  const colors = useColors();
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding(hasFloatingButton);

  function buildRows(items: Item[]) {
    const labels = items.map(getSectionLabel);
    return items.map((item, index) => ({
      item,
      label: getSectionLabel(item),
      isFirst: labels[index - 1] !== labels[index],
      isLast: labels[index + 1] !== labels[index],
    }));
  }

  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
          data={buildRows(items)}
          keyExtractor={(row) => row.item.id}
          renderItem={({ item: { item, label, isFirst, isLast } }) => (
            <Column style={isLast && styles.sectionEnd}>
              {isFirst && <SectionLabel label={label} />}
              <View
                style={[
                  styles.row,
                  { backgroundColor: colors.card },
                  isFirst && styles.firstRow,
                  isLast && styles.lastRow,
                ]}
              >
                {!isFirst && <Divider />}
                {renderItem(item)}
              </View>
            </Column>
          )}
          ListHeaderComponent={header ? <Column style={styles.sectionEnd}>{header}</Column> : null}
          ListEmptyComponent={
            onClearFilters ? <NoResultsView onClearFilters={onClearFilters} /> : <EmptyListView {...empty} />
          }
          ListFooterComponent={
            query.isLoadingMore ? (
              <ActivityIndicator color={colors.secondary} style={styles.spinner} />
            ) : (
              <Column>{footer}</Column>
            )
          }
          onEndReached={query.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentPadding}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  spinner: { padding: spacing.lg },
});
