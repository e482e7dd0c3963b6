import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { radius, spacing } from '@/lib/tokens';

import { Divider } from './Card';
import { QueryView } from './QueryView';
import { useContentPadding, useRefreshControl } from './ScrollContent';
import { Column } from './Stack';
import { EmptyListView, type EmptyListViewProps, NoResultsView } from './StateViews';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so keep state such as selection outside them. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** `cards` spaces the items apart; `rows` joins `ListRow`s into one card. */
  layout?: 'cards' | 'rows';
  empty: EmptyListViewProps;
  /** Pass it while a search or filter is active: an empty list then shows "No results". */
  onClearFilters?: (() => void) | false;
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A list with its loading, error, empty and no-results states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, layout = 'cards', empty, onClearFilters, header, hasFloatingButton } = props;
  const colors = useColors();
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding(hasFloatingButton);
  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) =>
            layout === 'cards' ? (
              <View style={styles.card}>{renderItem(item, index)}</View>
            ) : (
              <View
                style={[
                  styles.row,
                  { backgroundColor: colors.card },
                  index === 0 && styles.firstRow,
                  index === items.length - 1 && styles.lastRow,
                ]}
              >
                {index > 0 && <Divider />}
                {renderItem(item, index)}
              </View>
            )
          }
          ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
          ListEmptyComponent={
            onClearFilters ? <NoResultsView onClearFilters={onClearFilters} /> : <EmptyListView {...empty} />
          }
          ListFooterComponent={
            query.isLoadingMore ? <ActivityIndicator color={colors.secondary} style={styles.spinner} /> : null
          }
          onEndReached={query.loadMore}
          // Otherwise a record that is added at the top appears above the visible area.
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
  header: { paddingBottom: spacing.md },
  card: { paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  spinner: { padding: spacing.lg },
});
