import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatFullDate, formatTimestamp } from '@/lib/dates';
import { formatPrice } from '@/lib/numbers';
import { formatProcess } from '@/lib/processes';
import { formatPieces, joinDetails } from '@/lib/units';
import type { ProductionRecordRead } from '@/services/generated';

import { VoidOutputSheet } from './VoidOutputSheet';

export function OutputRecordSheet({ record, close }: { record: ProductionRecordRead; close: () => void }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const voidSheet = useDisclosure();

  function openOrder(): void {
    close();
    router.push(`/orders/${record.orderId}`);
  }

  if (voidSheet.isOpen) return <VoidOutputSheet isOpen close={close} record={record} />;
  return (
    <Sheet
      isOpen
      close={close}
      title={t('production.outputRecord')}
      footer={
        record.allowedActions.includes('void') && (
          <Button variant="danger" icon="cancel" label={t('production.void')} onPress={voidSheet.open} />
        )
      }
    >
      <Text variant="amount">{formatPieces(record.qty)}</Text>
      {record.voidedAt && (
        <Notice tone="neutral" icon="cancel" title={t('production.voided')} message={record.voidReason} />
      )}
      <DetailRow label={t('production.order')} value={record.orderNo} onPress={openOrder} />
      <DetailRow label={t('production.process')} value={formatProcess(record.process)} />
      <DetailRow label={t('production.workshop')} value={record.workshopName} />
      <DetailRow label={t('production.worker')} value={record.workerName} />
      <DetailRow label={t('common.date')} value={formatFullDate(record.date)} />
      <DetailRow
        label={t('production.pieceRate')}
        value={record.workerId && record.pieceRate && formatPrice(record.pieceRate, baseCurrency)}
      />
      <DetailRow
        label={t('stock.enteredBy')}
        value={joinDetails(record.createdByName, formatTimestamp(record.createdAt))}
      />
      {record.isInApprovedPayroll && (
        <Notice tone="neutral" icon="lock-outline" title={t('errors.output_in_approved_payroll')} />
      )}
    </Sheet>
  );
}
