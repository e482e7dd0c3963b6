import { useTranslation } from 'react-i18next';

import { PagedList, type PagedListProps } from '@/components/common/PagedList';
import { type PendingFilter, usePendingRecords } from '@/hooks/useQueuedRecords';

import { PendingRecords } from './PendingRecords';

interface ListWithPendingProps<Item> extends PagedListProps<Item> {
  pendingFilter: PendingFilter;
}

/** A `PagedList` with its queued records between its header and its items. */
export function ListWithPending<Item extends { id: string }>({
  pendingFilter,
  header,
  empty,
  ...listProps
}: ListWithPendingProps<Item>) {
  const { t } = useTranslation();
  if (usePendingRecords(pendingFilter).length === 0) return <PagedList {...listProps} header={header} empty={empty} />;
  return (
    <PagedList
      {...listProps}
      header={
        <>
          {header}
          <PendingRecords {...pendingFilter} />
        </>
      }
      empty={{ ...empty, title: t('sync.noneSynced'), message: undefined }}
    />
  );
}
