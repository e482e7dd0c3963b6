import { useTranslation } from 'react-i18next';

import type { SheetControl } from '@/components/common/Sheet';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { formatProcess } from '@/lib/processes';
import { showSnackbar } from '@/services/feedback';
import { type ProductionRecordRead, voidProductionRecord } from '@/services/generated';

interface VoidOutputSheetProps extends SheetControl {
  record: ProductionRecordRead;
  onVoided?: () => void;
}

export function VoidOutputSheet({ record, onVoided, ...sheet }: VoidOutputSheetProps) {
  const { t } = useTranslation();

  async function voidRecord(reason: string): Promise<void> {
    await voidProductionRecord({ path: { id: record.id }, body: { reason } });
    showSnackbar(t('production.voidedMessage'));
    onVoided?.();
  }

  return (
    <ReasonSheet
      {...sheet}
      title={t('production.voidTitle')}
      message={t('production.voidMessage', {
        qty: record.qty,
        process: formatProcess(record.process),
        orderNo: record.orderNo,
      })}
      submitLabel={t('production.void')}
      onSubmit={voidRecord}
    />
  );
}
