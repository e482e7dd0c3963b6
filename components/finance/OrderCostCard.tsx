import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, CardLink } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useCostSheet } from '@/hooks/finance/useCosts';
import { useHasRole } from '@/hooks/useAccount';
import type { OrderRead } from '@/services/generated';

import { CostBreakdown } from './CostBreakdown';
import { DocumentLedgerCard } from './DocumentLedgerCard';

/** An order's unit cost and profit. Sales sees the totals; admin and finance also get their sources and its payments. */
export function OrderCostCard({ order }: { order: OrderRead }) {
  const canReadCosts = useHasRole('sales', 'finance');
  const isConfirmed = order.stage !== 'draft' && order.stage !== 'pending_approval';
  if (!canReadCosts || !isConfirmed) return null;
  return (
    <>
      <DocumentLedgerCard kind="cash_in" documentId={order.id} canPay={order.stage !== 'cancelled'} />
      <CostCard orderId={order.id} />
      <PendingRecords operations={['createCostItem']} referencedId={order.id} />
    </>
  );
}

function CostCard({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isFinance = useHasRole('finance');
  return (
    <QueryView query={useCostSheet(orderId)} isInline>
      {(sheet) => (
        <Card
          title={t('costs.cardTitle')}
          accessory={
            isFinance && (
              <CardLink label={t('costs.details')} onPress={() => router.push(`/finance/costs/${orderId}`)} />
            )
          }
        >
          {sheet.isProvisional && Big(sheet.totalCost).eq(0) ? (
            <Text variant="secondary">{t('costs.noCosts')}</Text>
          ) : (
            <CostBreakdown sheet={sheet} />
          )}
          {isFinance && (
            <Button
              compact
              variant="outline"
              icon="plus"
              label={t('costs.add')}
              onPress={() => router.push(`/finance/costs/new?orderId=${orderId}`)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
