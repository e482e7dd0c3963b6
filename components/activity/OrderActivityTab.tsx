import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useOrderActivity } from '@/hooks/activity/useOrderActivity';
import type { ActivityScope, OrderRead } from '@/services/generated';

import { ActivityRow } from './ActivityRow';
import { CommentBar } from './CommentBar';

const SCOPES: ActivityScope[] = ['highlights', 'comments', 'all'];

export function OrderActivityTab({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ActivityScope>('highlights');
  const query = useOrderActivity(order.id, scope);
  const options = SCOPES.map((value) => ({ value, label: t(`activity.scopes.${value}`) }));
  return (
    <>
      <Column flex>
        <PagedList
          query={query}
          layout="rows"
          header={
            <>
              <SegmentedControl options={options} value={scope} onChange={setScope} />
              <PendingRecords operations={['createOrderComment']} referencedId={order.id} />
            </>
          }
          renderItem={(entry) => <ActivityRow entry={entry} />}
          empty={{ icon: 'comment-text-outline', title: t('activity.emptyTitle'), message: t('activity.emptyMessage') }}
        />
      </Column>
      <CommentBar orderId={order.id} />
    </>
  );
}
