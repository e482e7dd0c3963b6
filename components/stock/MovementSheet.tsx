import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatFullDate, formatTimestamp } from '@/lib/dates';
import { formatSignedNumber } from '@/lib/figures';
import { formatMoney, formatPrice } from '@/lib/numbers';
import { formatQuantity, formatUnit, joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { reverseStockMovement, type StockMovementRead } from '@/services/generated';

import { getMovementTitle } from './MovementRow';

/** A movement's details, the link to its document, and its reversal. */
export function MovementSheet({ movement, close }: { movement: StockMovementRead; close: () => void }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const title = getMovementTitle(movement);
  const reversalSheet = useDisclosure();
  const createReversal = useCreateRecord(reverseStockMovement);
  const canReverseReceipts = useHasRole('warehouse', 'buyer');
  const { unit } = movement.material;
  const qty = `${formatSignedNumber(movement.qty)} ${formatUnit(unit)}`;
  const isPostedReceipt = movement.purchaseOrderId !== null && !movement.isReversed && !movement.reversalOfId;

  function openDocument(route: string): void {
    close();
    router.push(route);
  }

  async function submitReversal(reason: string): Promise<void> {
    await createReversal({ path: { id: movement.id }, body: { reason } });
    showSnackbar(t('stock.reversedMessage'));
  }

  if (reversalSheet.isOpen) {
    return (
      <ReasonSheet
        isOpen
        close={close}
        title={t('stock.reverseTitle')}
        message={t('stock.reverseMessage', { movement: `${title} ${qty}` })}
        submitLabel={t('stock.reverse')}
        onSubmit={submitReversal}
      />
    );
  }
  return (
    <Sheet
      isOpen
      close={close}
      title={title}
      footer={
        movement.allowedActions.includes('reverse') && (
          <Button variant="danger" icon="undo-variant" label={t('stock.reverse')} onPress={reversalSheet.open} />
        )
      }
    >
      <Row justify="space-between">
        <Text variant="amount">{qty}</Text>
        {movement.isReversed && <StatusTag tone="neutral" label={t('stock.reversed')} />}
      </Row>
      <DetailRow
        label={t('stock.order')}
        value={movement.orderNo}
        onPress={() => openDocument(`/orders/${movement.orderId}`)}
      />
      <DetailRow
        label={t('stock.purchaseOrder')}
        value={movement.poNo}
        onPress={() => openDocument(`/purchase-orders/${movement.purchaseOrderId}`)}
      />
      <DetailRow label={t('common.date')} value={formatFullDate(movement.date)} />
      <DetailRow label={t('stock.balanceAfter')} value={formatQuantity(movement.onHandAfter, unit)} />
      <DetailRow label={t('stock.unitCost')} value={formatPrice(movement.unitCost, baseCurrency)} />
      <DetailRow label={t('stock.value')} value={formatMoney(Big(movement.value).abs(), baseCurrency)} />
      <DetailRow label={t('stock.enteredBy')} value={joinDetails(movement.userName, formatTimestamp(movement.at))} />
      <DetailRow label={t('common.notes')} value={movement.reason} />
      {isPostedReceipt && canReverseReceipts && (
        <Notice
          tone="neutral"
          title={t('stock.reverseOnPurchaseOrder')}
          onPress={() => openDocument(`/purchase-orders/${movement.purchaseOrderId}`)}
        />
      )}
    </Sheet>
  );
}
