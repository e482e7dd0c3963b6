import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueryState } from '@/hooks/usePagedQuery';
import { formatTimestamp } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import { useConnectivityStore } from '@/stores/connectivity';

import { Notice } from './Notice';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { ErrorView } from './StateViews';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** For a query that fills one card among others. */
  isInline?: boolean;
  /** Shows the skeleton of a list in place of that of a document. */
  isList?: boolean;
  children: (data: Data) => ReactNode;
}

function PendingView({ query, isInline, isList }: Omit<QueryViewProps<unknown>, 'children'>) {
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  if (isInline) return <Skeleton layout="card" />;
  return <Skeleton layout={isList ? 'list' : 'detail'} />;
}

/** Renders a skeleton, an error with a retry, or `children` with the data. Cached data outlives a failed refresh. */
export function QueryView<Data>({ query, isInline, isList, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  if (query.data === undefined) return <PendingView query={query} isInline={isInline} isList={isList} />;
  return (
    <>
      {query.error && isOnline && !isInline ? (
        <View style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.md }}>
          <Notice
            tone="warning"
            icon="refresh"
            title={t('common.refreshFailed', { time: formatTimestamp(new Date(query.dataUpdatedAt).toISOString()) })}
            onPress={query.refetch}
          />
        </View>
      ) : null}
      {children(query.data)}
    </>
  );
}

/** For `children` that render their own `Screen` or `FormScreen`: shows a screen called `title` until data arrives. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: Pick<QueryViewProps<Data>, 'query' | 'children'> & { title: string }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <PendingView query={query} />
    </Screen>
  );
}
