import Big from 'big.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card, CardLink, Divider, ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { MetricRow } from '@/components/common/Metrics';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { useOutstandingPurchases } from '@/hooks/purchasing/usePurchasing';
import { useAccount } from '@/hooks/useAccount';
import { formatDate } from '@/lib/dates';
import { formatMoney, formatNumber, formatPrice, sumDecimals } from '@/lib/numbers';
import { formatQuantity, formatUnit, joinDetails } from '@/lib/units';
import type { StockDemandRead, StockDetailRead } from '@/services/generated';

import { MaterialTile } from './MaterialTile';
import { OutstandingPurchaseRow } from './OutstandingPurchaseRow';

const COLLAPSED_DEMAND_COUNT = 4;

/** A material's balance, the orders that need it and the purchase orders that owe it. */
export function StockOverview({ item }: { item: StockDetailRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const purchases = useOutstandingPurchases(item.id).data ?? [];
  const demandQty = sumDecimals(item.demands.map((demand) => demand.remainingQty));
  return (
    <>
      <Card>
        <Row gap="md">
          <MaterialTile kind={item.kind} isLowStock={item.isLowStock} size={48} />
          <Column gap="none" flex>
            <Text variant="header">{item.name}</Text>
            <Text variant="secondary">{joinDetails(item.code, t(`baseData.materialKinds.${item.kind}`))}</Text>
          </Column>
        </Row>
        <Row align="flex-end">
          <Column gap="none" flex>
            <Text variant="caption">{t('stock.onHand')}</Text>
            <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(item.onHand)}
              <Text variant="title"> {formatUnit(item.unit)}</Text>
            </Text>
          </Column>
          {item.isLowStock && <StatusTag tone="danger" icon="alert" label={t('stock.lowStock')} />}
          {item.archived && <StatusTag tone="neutral" label={t('baseData.archived')} />}
        </Row>
        <MetricRow
          metrics={[
            { label: t('stock.safetyStock'), value: formatNumber(item.safetyStock) },
            { label: t('stock.onOrder'), value: formatNumber(item.onOrder) },
            { label: t('stock.demand'), value: formatNumber(demandQty) },
          ]}
        />
        {Big(item.unplacedQty).gt(0) && (
          <Text variant="caption" color="warning">
            {t('stock.unplacedQty', { qty: formatQuantity(item.unplacedQty, item.unit) })}
          </Text>
        )}
        <Divider />
        <DetailRow label={t('stock.avgCost')} value={formatPrice(item.avgCost, baseCurrency)} />
        <DetailRow label={t('stock.stockValue')} value={formatMoney(item.stockValue, baseCurrency)} />
      </Card>
      {item.demands.length > 0 && <DemandCard demands={item.demands} unit={item.unit} />}
      {purchases.length > 0 && (
        <ListCard title={t('stock.onOrder')}>
          {purchases.map((purchase) => (
            <OutstandingPurchaseRow
              key={purchase.purchaseOrder.id}
              purchase={purchase}
              onPress={() => router.push(`/purchase-orders/${purchase.purchaseOrder.id}`)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

function DemandCard({ demands, unit }: { demands: StockDemandRead[]; unit: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOutstanding = (demand: StockDemandRead) => Big(demand.remainingQty).gt(0);
  const sortedDemands = [...demands.filter(isOutstanding), ...demands.filter((demand) => !isOutstanding(demand))];
  const isCollapsed = !isExpanded && demands.length > COLLAPSED_DEMAND_COUNT;
  const expandLink = (
    <CardLink label={t('stock.allOrders', { count: demands.length })} onPress={() => setIsExpanded(true)} />
  );
  return (
    <ListCard title={t('stock.demandByOrder')} accessory={isCollapsed && expandLink}>
      {(isCollapsed ? sortedDemands.slice(0, COLLAPSED_DEMAND_COUNT) : sortedDemands).map((demand) => (
        <AmountRow
          key={demand.order.id}
          title={demand.order.customerName}
          subtitle={joinDetails(demand.order.orderNo, t('stock.shipsOn', { date: formatDate(demand.order.shipDate) }))}
          amount={formatQuantity(isOutstanding(demand) ? demand.remainingQty : demand.issuedQty, unit)}
          detail={
            isOutstanding(demand) ? t('stock.toIssue') : <StatusTag tone="success" label={t('stock.fullyIssued')} />
          }
          onPress={() => router.push(`/orders/${demand.order.id}`)}
        />
      ))}
    </ListCard>
  );
}
