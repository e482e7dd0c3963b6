import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, CardLink } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useOrderProduction } from '@/hooks/production/useProduction';
import { useAccount } from '@/hooks/useAccount';
import { formatDate } from '@/lib/dates';
import { listOrderCommands, selectBarCommands } from '@/lib/order-commands';
import { joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

import { ProcessBars } from './ProcessBars';

/** A confirmed order's output by process. */
export function OrderProductionCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const query = useOrderProduction(order.id);
  const { role } = useAccount().user;
  const isInActionBar = selectBarCommands(listOrderCommands(order, role)).primary === 'record_output';
  const detailsLink = (
    <CardLink label={t('production.details')} onPress={() => router.push(`/production?orderId=${order.id}`)} />
  );
  return (
    <>
      <QueryView query={query} isInline>
        {({ processes, finishedQty, lastOutputDate, canRecord, endedDate }) => (
          <Card title={t('production.title')} accessory={detailsLink}>
            {lastOutputDate ? (
              <>
                <ProcessBars processes={processes} />
                <Text variant="caption">
                  {joinDetails(
                    t('production.finishedOf', { qty: finishedQty, orderQty: order.totalQty }),
                    t('production.lastOutput', { date: formatDate(lastOutputDate) }),
                  )}
                </Text>
              </>
            ) : (
              <Text variant="secondary">{t('production.noOutput')}</Text>
            )}
            {canRecord && !isInActionBar && (
              <Button
                compact
                variant="outline"
                icon="plus"
                label={t(endedDate ? 'production.recordLate' : 'production.record')}
                onPress={() => router.push(`/production/new?orderId=${order.id}`)}
              />
            )}
          </Card>
        )}
      </QueryView>
      <PendingRecords operations={['createProductionRecord']} referencedId={order.id} />
    </>
  );
}
