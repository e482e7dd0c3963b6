import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Avatar } from '@/components/common/Avatar';
import { IconTile } from '@/components/common/Icon';
import { StatusTag } from '@/components/common/StatusTag';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { type OutputFilter, useProductionRecords } from '@/hooks/production/useProduction';
import { formatDate } from '@/lib/dates';
import { formatProcess } from '@/lib/processes';
import { formatPieces, joinDetails } from '@/lib/units';
import type { ProductionRecordRead } from '@/services/generated';

import { OutputRecordSheet } from './OutputRecordSheet';

interface OutputRecordListProps {
  filter: OutputFilter;
  onClearFilters: (() => void) | false;
}

export function OutputRecordList({ filter, onClearFilters }: OutputRecordListProps) {
  const { t } = useTranslation();
  const query = useProductionRecords(filter);

  const [selectedRecord, setSelectedRecord] = useState<ProductionRecordRead>();
  return (
    <>
      <ListWithPending
        pendingFilter={{ operations: ['createProductionRecord'], referencedId: filter.orderId ?? undefined }}
        query={query}
        layout="rows"

        renderItem={(record) => <OutputRecordRow record={record} onPress={() => setSelectedRecord(record)} />}
        empty={{ icon: 'factory', title: t('production.noOutput'), message: t('production.noOutputMessage') }}
        onClearFilters={onClearFilters}
      />
      {selectedRecord && <OutputRecordSheet record={selectedRecord} close={() => setSelectedRecord(undefined)} />}
    </>
  );
}

function OutputRecordRow({ record, onPress }: { record: ProductionRecordRead; onPress: () => void }) {
  const { t } = useTranslation();
  const isVoided = record.voidedAt !== null;
  return (
    <AmountRow
      leading={
        record.workerName ? <Avatar name={record.workerName} size={36} /> : <IconTile name="factory" size={36} />
      }
      title={record.workerName ?? record.workshopName}
      subtitle={joinDetails(record.orderNo, formatProcess(record.process))}
      amount={formatPieces(record.qty)}
      isVoided={isVoided}
      detail={isVoided ? <StatusTag tone="neutral" label={t('production.voided')} /> : formatDate(record.date)}
      onPress={onPress}
    />
  );
}
