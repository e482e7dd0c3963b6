import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { useWorker } from '@/hooks/base-data/useBaseData';
import { useHasRole } from '@/hooks/useAccount';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { buildResultHandler } from '@/hooks/usePickerRequest';
import type { WorkerRead } from '@/services/generated';

import { getWorkerSource } from './record-sources';
import { WorkerSheet } from './WorkerSheet';

export function WorkerPickerField({ workshopId, ...props }: RecordFieldProps<WorkerRead> & { workshopId?: string }) {
  const { t } = useTranslation();
  const canAdd = useHasRole('admin');
  const worker = useRecordOrOfflineCopy('workers', props.value, useWorker(props.value).data);
  const [editor, setEditor] = useState<{ onCreate: (worker: WorkerRead) => void }>();
  return (
    <>
      <RecordPickerField<WorkerRead>
        {...props}
        {...getWorkerSource(workshopId)}
        record={worker}
        addAction={canAdd && { label: t('baseData.worker.add'), openForm: (onCreate) => setEditor({ onCreate }) }}
      />
      {editor && (
        <WorkerSheet
          workshopId={workshopId}
          close={() => setEditor(undefined)}
          onCreate={buildResultHandler('workers', editor.onCreate)}
        />
      )}
    </>
  );
}
