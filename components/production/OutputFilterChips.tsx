import { useTranslation } from 'react-i18next';

import { getWorkerSource, getWorkshopSource } from '@/components/base-data/record-sources';
import { RecordFilterChip } from '@/components/common/RecordFilterChip';
import { getOrderSource } from '@/components/orders/OrderPickerField';
import { useWorker, useWorkshop } from '@/hooks/base-data/useBaseData';
import { useOrderProduction } from '@/hooks/production/useProduction';
import { ACTIVE_STAGES } from '@/lib/order-stages';

/** An id is `''` while its filter is off. */
export interface FilterIds {
  orderId: string;
  workshopId: string;
  workerId: string;
}

interface OutputFilterChipsProps {
  ids: FilterIds;
  onChange: (name: keyof FilterIds, record: { id: string } | null) => void;
}

/** Active filters come first, so that none is hidden past the edge of the chip bar. */
export function OutputFilterChips({ ids, onChange }: OutputFilterChipsProps) {
  const { t } = useTranslation();
  const order = useOrderProduction(ids.orderId).data?.order;
  const workshop = useWorkshop(ids.workshopId).data;
  const worker = useWorker(ids.workerId).data;
  const chips = {
    orderId: (
      <RecordFilterChip
        key="order"
        label={t('production.order')}
        source={getOrderSource({ stages: ACTIVE_STAGES })}
        value={order && { id: order.id, name: order.orderNo }}
        onChange={(record) => onChange('orderId', record)}
      />
    ),
    workshopId: (
      <RecordFilterChip
        key="workshop"
        label={t('production.workshop')}
        source={getWorkshopSource()}
        value={workshop}
        onChange={(record) => onChange('workshopId', record)}
      />
    ),
    workerId: (
      <RecordFilterChip
        key="worker"
        label={t('production.worker')}
        source={getWorkerSource(ids.workshopId)}
        value={worker}
        onChange={(record) => onChange('workerId', record)}
      />
    ),
  };
  const names = ['orderId', 'workshopId', 'workerId'] as const;
  return [...names.filter((name) => ids[name]), ...names.filter((name) => !ids[name])].map((name) => chips[name]);
}
