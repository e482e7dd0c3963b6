import { useTranslation } from 'react-i18next';

import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { getPendingLabel } from '@/components/sync/describe-record';
import { useSample, useSampleList } from '@/hooks/samples/useSamples';
import { useOfflineFallback, useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { requestNewRecord } from '@/hooks/usePickerRequest';
import { joinDetails } from '@/lib/units';
import type { SampleSummary } from '@/services/generated';

function useSamples(search: string) {
  return useOfflineFallback('samples', useSampleList({ search }), { search });
}

export function SamplePickerField(props: RecordFieldProps<SampleSummary>) {
  const { t } = useTranslation();
  return (
    <RecordPickerField<SampleSummary>
      {...props}
      record={useRecordOrOfflineCopy('samples', props.value, useSample(props.value).data)}
      useRecords={useSamples}
      describeRecord={(sample) => ({
        label: `${sample.styleNo} ${sample.name}`,
        description: joinDetails(getPendingLabel(sample), sample.customerName, t(`samples.statuses.${sample.status}`)),
        leading: <StyleThumbnail photoId={sample.coverPhotoId} size={44} />,
      })}
      addAction={{
        label: t('samples.add'),
        openForm: (onCreate) => requestNewRecord('samples', '/samples/new', onCreate),
      }}
    />
  );
}
