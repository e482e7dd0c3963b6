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

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so keep state such as selection outside them. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** `cards` spaces the items apart; `rows` joins `ListRow`s into one card; `custom` adds nothing. */
  layout?: 'cards' | 'rows' | 'custom';
  /** For items of different shapes, so that a row is recycled only for an item of its own type. */
  getItemType?: (item: Item) => string;
  empty: EmptyListViewProps;
  /** Pass it while a search or filter is active: an empty list then shows "No results". */
  onClearFilters?: (() => void) | false;
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  footer?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A list with its loading, error, empty and no-results states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, layout = 'cards', empty, onClearFilters, header, footer, hasFloatingButton } = props;
  const colors = useColors();
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding(hasFloatingButton);

  function renderRow(item: Item, index: number, itemCount: number): ReactElement {
    const content = renderItem(item, index);
    if (layout === 'custom') return content;
    if (layout === 'cards') return <View style={styles.card}>{content}</View>;
    return (
      <CardRow isFirst={index === 0} isLast={index === itemCount - 1}>
        {content}
      </CardRow>
    );
  }

  return (
    <QueryView query={query} isList>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          getItemType={props.getItemType}
          renderItem={({ item, index }) => renderRow(item, index, items.length)}
          ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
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

/** One row of a card that a virtualized list draws row by row. */
export function CardRow({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const backgroundColor = useColors().card;
  return (
    <View style={[styles.row, { backgroundColor }, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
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
