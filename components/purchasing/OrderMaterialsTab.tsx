import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, CardLink, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { RowsCard } from '@/components/common/RowsCard';
import { BottomBar } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Row } from '@/components/common/Stack';
import { EmptyListView } from '@/components/common/StateViews';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useOrderMaterials } from '@/hooks/purchasing/usePurchasing';
import { useSuggestedPurchase } from '@/hooks/purchasing/useSuggestedPurchase';
import { formatPercent } from '@/lib/numbers';
import { formatDueDate } from '@/lib/purchase-orders';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { BomLineRead, OrderMaterialsRead, OrderRead } from '@/services/generated';

import { MaterialReadinessCard } from './MaterialReadinessCard';
import { OverdueTag, PurchaseOrderStatusTag } from './PurchaseOrderTags';
import { SupplierPrompt } from './SupplierPrompt';

interface SectionProps {
  order: OrderRead;
  supply: OrderMaterialsRead;
}

export function OrderMaterialsTab({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const query = useOrderMaterials(order.id);
  const isUnconfirmed = order.stage === 'draft' || order.stage === 'pending_approval';
  return (
    <QueryView query={query}>
      {(supply) => (
        <>
          <ScrollContent>
            {order.bom.length === 0 ? (
              <EmptyBomCard order={order} />
            ) : (
              <>
                {isUnconfirmed && <Notice tone="info" title={t('orderMaterials.notConfirmed')} />}
                <MaterialReadinessCard {...supply} />
              </>
            )}
            <LinkedPurchaseOrdersCard order={order} supply={supply} />
            {order.bom.length > 0 && <BomCard order={order} />}
            {supply.allowedActions.includes('return') && (
              <ListCard>
                <ListRow
                  icon="keyboard-return"
                  title={t('orderMaterials.return')}
                  onPress={() => router.push(`/stock/return?orderId=${order.id}`)}
                />
              </ListCard>
            )}
          </ScrollContent>
          <MaterialsActionBar order={order} supply={supply} />
        </>
      )}
    </QueryView>
  );
}

function EmptyBomCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const openEditor = () => router.push(`/orders/${order.id}/bom`);
  return (
    <Card>
      <EmptyListView
        icon="format-list-bulleted"
        title={t('orderMaterials.emptyTitle')}
        message={t('orderMaterials.emptyMessage')}
        action={order.allowedActions.includes('edit_bom') && { label: t('orderMaterials.addBom'), onPress: openEditor }}
      />
    </Card>
  );
}

function BomCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const getColourDisplay = useColourDisplay();

  function describeLine({ material, usagePerPiece, wastagePct, colours, sizes }: BomLineRead): string {
    const names = [...colours.map((colour) => getColourDisplay(colour).label), ...sizes].join(
      t('formats.listSeparator'),
    );
    return joinDetails(
      t('orderMaterials.usage', { qty: formatQuantity(usagePerPiece, material.unit) }),
      t('orderMaterials.wastage', { percent: formatPercent(wastagePct) }),
      names && t('orderMaterials.only', { names }),
    );
  }

  return (
    <ListCard
      title={t('orderMaterials.bom')}
      accessory={
        order.allowedActions.includes('edit_bom') && (
          <CardLink label={t('common.edit')} onPress={() => router.push(`/orders/${order.id}/bom`)} />
        )
      }
    >
      {order.bom.map((line, index) => (
        <ListRow
          key={index}
          title={line.material.name}
          subtitle={describeLine(line)}
          onPress={() => router.push(`/stock/${line.materialId}`)}
        />
      ))}
    </ListCard>
  );
}

function LinkedPurchaseOrdersCard({ order, supply: { purchaseOrders, allowedActions } }: SectionProps) {
  const { t } = useTranslation();
  const openForm = () => router.push(`/purchase-orders/new?orderId=${order.id}`);
  return (
    <RowsCard
      title={t('orderMaterials.linkedPurchaseOrders')}
      emptyMessage={t('orderMaterials.noPurchaseOrders')}
      accessory={
        allowedActions.includes('create_purchase_order') && (
          <CardLink label={t('orderMaterials.newPurchaseOrder')} onPress={openForm} />
        )
      }
    >
      {purchaseOrders.map((purchaseOrder) => (
        <ListRow
          key={purchaseOrder.id}
          title={purchaseOrder.supplierName}
          subtitle={joinDetails(
            purchaseOrder.poNo,
            formatDueDate(purchaseOrder) ?? t('purchasing.lineCount', { count: purchaseOrder.lines.length }),
          )}
          trailing={
            purchaseOrder.overdueDays > 0 ? (
              <OverdueTag dayCount={purchaseOrder.overdueDays} />
            ) : (
              <PurchaseOrderStatusTag purchaseOrder={purchaseOrder} />
            )
          }
          onPress={() => router.push(`/purchase-orders/${purchaseOrder.id}`)}
        />
      ))}
    </RowsCard>
  );
}

function MaterialsActionBar({ order, supply: { materials, allowedActions } }: SectionProps) {
  const { t } = useTranslation();
  const purchase = useSuggestedPurchase({ orderId: order.id });
  const canPurchase = allowedActions.includes('purchase_shortage');
  const shortageLines = materials
    .filter(({ purchaseQty }) => Big(purchaseQty).gt(0))
    .map((material) => ({ ...material, qty: material.purchaseQty }));
  const issueButton = allowedActions.includes('issue') && (
    <Button
      flex
      variant={canPurchase ? 'outline' : 'primary'}
      icon="tray-arrow-up"
      label={t('orderMaterials.issue')}
      onPress={() => router.push(`/stock/issue-order?orderId=${order.id}`)}
    />
  );
  if (!canPurchase) return issueButton && <BottomBar>{issueButton}</BottomBar>;
  return (
    <BottomBar above={issueButton && <Row>{issueButton}</Row>}>
      <Button
        flex
        icon="cart-plus"
        label={t('orderMaterials.purchaseShortage')}
        isLoading={purchase.isPending}
        onPress={() => purchase.start(shortageLines)}
      />
      <SupplierPrompt purchase={purchase} />
    </BottomBar>
  );
}
