import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { type PlanScope, usePlanOrders } from '@/hooks/sales-plan/useSalesPlan';
import { formatDate, formatPeriod } from '@/lib/dates';
import { formatNumber, sumIntegers } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { formatPieces, joinDetails } from '@/lib/units';
import type { PlanMonth } from '@/services/generated';

import { AchievedTag } from './AchievedTag';
import { PlanMetrics } from './PlanMetrics';

export function PlanMonthCard({ month, scope }: { month: PlanMonth; scope: PlanScope }) {
  const { t } = useTranslation();
  const orders = usePlanOrders(month.period, scope);
  return (
    <Card title={formatPeriod(month.period, 'month')} accessory={<AchievedTag figures={month} />}>
      <PlanMetrics figures={month} />
      {month.targetQty !== null && (
        <Text variant="caption">
          {t('salesPlan.piecesOfTarget', {
            booked: formatPieces(month.bookedQty),
            target: formatPieces(month.targetQty),
          })}
        </Text>
      )}
      <QueryView query={orders} isInline>
        {(items) =>
          items.length === 0 ? (
            <Text variant="secondary">{t('salesPlan.noOrders')}</Text>
          ) : (
            <Column gap="none" style={{ marginBottom: -spacing.md }}>
              {items.map((order) => (
                <Fragment key={order.id}>
                  <Divider />
                  <ListRow
                    title={order.customerName}
                    subtitle={joinDetails(order.orderNo, t('salesPlan.shipsOn', { date: formatDate(order.shipDate) }))}
                    trailing={
                      <Text weight="semibold" tabular>
                        {formatNumber(order.baseAmount, 0)}
                      </Text>
                    }
                    onPress={() => router.push(`/orders/${order.id}`)}
                  />
                </Fragment>
              ))}
              {sumIntegers(items.map((order) => order.totalQty)) < month.bookedQty && (
                <Button
                  variant="text"
                  label={t('salesPlan.showMore')}
                  isLoading={orders.isLoadingMore}
                  onPress={orders.loadMore}
                />
              )}
            </Column>
          )
        }
      </QueryView>
    </Card>
  );
}
