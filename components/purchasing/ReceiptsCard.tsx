import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { formatQuantity, joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { type PurchaseOrderRead, type PurchaseReceiptRead, reversePurchaseReceipt } from '@/services/generated';

export function ReceiptsCard({ purchaseOrder }: { purchaseOrder: PurchaseOrderRead }) {
  const { t } = useTranslation();
  const { receipts, currency, allowedActions } = purchaseOrder;
  const [reversedReceipt, setReversedReceipt] = useState<PurchaseReceiptRead | null>(null);
  if (receipts.length === 0) return null;
  return (
    <>
      <ListCard title={t('receipts.title')}>
        {receipts.map((receipt) => (
          <Column key={receipt.id} gap="xs" style={styles.receipt}>
            <Row>
              <Column gap="none" flex>
                <Text weight="semibold">{formatDate(receipt.date)}</Text>
                <Text variant="caption">
                  {joinDetails(receipt.createdByName, formatMoney(receipt.amount, currency), receipt.note)}
                </Text>
              </Column>
              {receipt.voidedAt && <StatusTag tone="neutral" label={t('receipts.reversed')} />}
              {!receipt.voidedAt && allowedActions.includes('reverse_receipt') && (
                <View style={styles.reverse}>
                  <Button
                    compact
                    variant="text"
                    label={t('receipts.reverse')}
                    onPress={() => setReversedReceipt(receipt)}
                  />
                </View>
              )}
            </Row>
            <ReceiptLines receipt={receipt} />
            {receipt.voidReason ? <Text variant="caption">{receipt.voidReason}</Text> : null}
          </Column>
        ))}
      </ListCard>
      {reversedReceipt && (
        <ReasonSheet
          isOpen
          close={() => setReversedReceipt(null)}
          title={t('receipts.reverseTitle')}
          message={t('receipts.reverseMessage')}
          submitLabel={t('receipts.reverseTitle')}
          onSubmit={async (reason) => {
            await reversePurchaseReceipt({ path: { id: reversedReceipt.id }, body: { reason } });
            showSnackbar(t('receipts.reversedMessage'));
          }}
        >
          <ReceiptLines receipt={reversedReceipt} />
        </ReasonSheet>
      )}
    </>
  );
}

function ReceiptLines({ receipt }: { receipt: PurchaseReceiptRead }) {
  const textProps = {
    variant: 'secondary',
    color: receipt.voidedAt ? 'secondary' : 'text',
    style: receipt.voidedAt ? styles.voided : undefined,
  } as const;
  return (
    <Column gap="xs">
      {receipt.lines.map((line) => (
        <Row key={line.materialId} align="flex-start">
          <Text {...textProps} flex>
            {line.materialName}
          </Text>
          <Text {...textProps} tabular>
            {formatQuantity(line.qty, line.unit)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  receipt: { paddingVertical: spacing.md },
  reverse: { margin: -spacing.xs },
  voided: { textDecorationLine: 'line-through' },
});
