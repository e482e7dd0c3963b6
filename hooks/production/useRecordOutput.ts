import { t } from 'i18next';

import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import { sumIntegers } from '@/lib/numbers';
import { formatProcess, getProcessQty } from '@/lib/processes';
import { getErrorResponse } from '@/services/api-errors';
import { confirmAction } from '@/services/feedback';
import { createProductionRecord, type OrderProductionRead, type ProductionRecordCreate } from '@/services/generated';
import { useConnectivityStore } from '@/stores/connectivity';

/** `figures` holds `totalQty`, `maxQty` and `orderQty`, as in the server's `output_exceeds_tolerance` error. */
function confirmExcess(process: string, figures: Record<string, unknown>): Promise<boolean> {
  return confirmAction({
    title: t('production.excessTitle'),
    message: t('production.excessMessage', { replace: { ...figures, process: formatProcess(process) } }),
    confirmLabel: t('production.recordAnyway'),
    cancelLabel: t('common.keepEditing'),
  });
}

/** Returns a function that records output, asking first if it exceeds the tolerance. It resolves to null on "No". */
export function useRecordOutput() {
  const create = useCreateRecord(createProductionRecord);
  const queuedRecords = useQueuedRecords('createProductionRecord');

  function sumPendingQty({ orderId, process }: ProductionRecordCreate): number {
    const pendingRecords = queuedRecords.filter(
      ({ body, rejection }) => !rejection && body.orderId === orderId && body.process === process,
    );
    return sumIntegers(pendingRecords.map(({ body }) => body.qty));
  }

  /** A queued record cannot ask when it is replayed, so it is checked now against the `cached` totals and the queue. */
  async function queueOutput(body: ProductionRecordCreate, cached: OrderProductionRead | undefined) {
    const totalQty = getProcessQty(cached?.processes ?? [], body.process) + sumPendingQty(body) + body.qty;
    if (cached && totalQty > cached.maxQty) {
      const figures = { totalQty, maxQty: cached.maxQty, orderQty: cached.order.totalQty };
      if (!(await confirmExcess(body.process, figures))) return null;
    }
    return create({ body: { ...body, allowExcess: true } });
  }

  return async (body: ProductionRecordCreate, cached: OrderProductionRead | undefined) => {
    if (!useConnectivityStore.getState().isOnline) return queueOutput(body, cached);
    try {
      return await create({ body: { ...body, allowExcess: false } });
    } catch (error) {
      const response = getErrorResponse(error);
      if (response?.code !== 'output_exceeds_tolerance') throw error;
      const isConfirmed = await confirmExcess(body.process, response.params);
      return isConfirmed ? create({ body: { ...body, allowExcess: true } }) : null;
    }
  };
}
