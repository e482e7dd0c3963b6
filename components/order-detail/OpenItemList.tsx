import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { useOrderOpenItems } from '@/hooks/orders/useOrders';
import { useHasRole } from '@/hooks/useAccount';
import { formatMoney } from '@/lib/numbers';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { OpenLedgerAmount, OrderOpenItems } from '@/services/generated';

interface OpenItemListProps {
  orderId: string;
  /** Runs before a row opens its record. */
  onNavigate: () => void;
}

/** What an order that is about to be closed or cancelled would leave behind. */
export function OpenItemList({ orderId, onNavigate }: OpenItemListProps) {
  const query = useOrderOpenItems(orderId);
  return (
    <QueryView query={query} isInline>
      {(items) => <OpenItemRows items={items} onNavigate={onNavigate} />}
    </QueryView>
  );
}

function OpenItemRows({ items, onNavigate }: { items: OrderOpenItems; onNavigate: () => void }) {
  const { t } = useTranslation();
  const canOpenLedger = useHasRole('finance');

  function openRoute(route: string): void {
    onNavigate();
    router.push(route);
  }

  function renderLedgerRow(kind: 'receivable' | 'deposit', entry: OpenLedgerAmount) {
    return (
      <ListRow
        key={entry.id}
        leading={<IconTile name={kind === 'deposit' ? 'piggy-bank-outline' : 'cash-clock'} tone="neutral" />}
        title={formatMoney(entry.amount, entry.currency)}
        subtitle={joinDetails(t(`orderDetail.openItems.${kind}`), entry.entryNo)}
        onPress={canOpenLedger ? () => openRoute(`/finance/entries/${entry.id}`) : undefined}
      />
    );
  }

  const rows = [
    ...items.receivables.map((entry) => renderLedgerRow('receivable', entry)),
    ...items.deposits.map((entry) => renderLedgerRow('deposit', entry)),
    ...items.purchaseOrders.map(({ id, poNo, supplierName }) => (
      <ListRow
        key={id}
        leading={<IconTile name="cart-outline" tone="neutral" />}
        title={supplierName}
        subtitle={joinDetails(t('orderDetail.openItems.purchaseOrder'), poNo)}
        onPress={() => openRoute(`/purchase-orders/${id}`)}
      />
    )),
    ...items.issuedMaterials.map(({ material, qty }) => (
      <ListRow
        key={material.id}
        leading={<IconTile name="package-variant" tone="neutral" />}
        title={material.name}
        subtitle={joinDetails(t('orderDetail.openItems.issuedMaterial'), formatQuantity(qty, material.unit))}
        onPress={() => openRoute(`/stock/${material.id}`)}
      />
    )),
  ];
  if (rows.length === 0) return <Notice tone="success" title={t('orderDetail.openItems.none')} />;
  return (
    <View>
      {/* Issued material alone is the normal state of a finished order. */}
      <Notice
        tone={rows.length > items.issuedMaterials.length ? 'warning' : 'info'}
        title={t('orderDetail.openItems.title')}
      />
      {rows}
    </View>
  );
}
