import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { useWorkshop } from '@/hooks/base-data/useBaseData';
import { useHasRole } from '@/hooks/useAccount';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { buildResultHandler } from '@/hooks/usePickerRequest';
import type { WorkshopRead } from '@/services/generated';

import { getWorkshopSource } from './record-sources';
import { WorkshopSheet } from './WorkshopSheet';

export function WorkshopPickerField(props: RecordFieldProps<WorkshopRead>) {
  const { t } = useTranslation();
  const canAdd = useHasRole('admin');
  const workshop = useRecordOrOfflineCopy('workshops', props.value, useWorkshop(props.value).data);
  const [editor, setEditor] = useState<{ onCreate: (workshop: WorkshopRead) => void }>();
  return (
    <>
      <RecordPickerField<WorkshopRead>
        {...props}
        {...getWorkshopSource()}
        record={workshop}
        addAction={canAdd && { label: t('baseData.workshop.add'), openForm: (onCreate) => setEditor({ onCreate }) }}
      />
      {editor && (
        <WorkshopSheet close={() => setEditor(undefined)} onCreate={buildResultHandler('workshops', editor.onCreate)} />
      )}
    </>
  );
}
