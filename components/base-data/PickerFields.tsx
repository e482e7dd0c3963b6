import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { useUser } from '@/hooks/account/useUsers';
import { useMaterial, useWorker, useWorkshop } from '@/hooks/base-data/useBaseData';
import { useChosenParty } from '@/hooks/base-data/useChosenParty';
import { useHasRole } from '@/hooks/useAccount';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import type { MaterialRead, PartyRead, PartyType, UserRead, WorkerRead, WorkshopRead } from '@/services/generated';

import { getMaterialSource, getPartySource, getUserSource, getWorkerSource, getWorkshopSource } from './record-sources';

function buildAddFooter(label: string, route: string) {
  return function renderAddButton(closeSheet: () => void) {
    return (
      <Button
        variant="outline"
        icon="plus"
        label={label}
        onPress={() => {
          closeSheet();
          router.push(route);
        }}
      />
    );
  };
}

/** Without `type`, it lists customers and suppliers. */
export function PartyPickerField({ type, ...props }: RecordFieldProps<PartyRead> & { type?: PartyType }) {
  const { t } = useTranslation();
  const canAdd = useHasRole(type === 'customer' ? 'sales' : 'admin');
  const party = useChosenParty(props.value);
  const renderFooter =
    type && canAdd ? buildAddFooter(t(`baseData.${type}.add`), `/parties/new?type=${type}`) : undefined;
  return <RecordPickerField {...props} {...getPartySource(type)} record={party} renderFooter={renderFooter} />;
}

export function MaterialPickerField(props: RecordFieldProps<MaterialRead>) {
  const { t } = useTranslation();
  const material = useRecordOrOfflineCopy('materials', props.value, useMaterial(props.value).data);
  const renderFooter = useHasRole('admin') ? buildAddFooter(t('baseData.material.add'), '/materials/new') : undefined;
  return <RecordPickerField {...props} {...getMaterialSource()} record={material} renderFooter={renderFooter} />;
}

export function WorkshopPickerField(props: RecordFieldProps<WorkshopRead>) {
  const workshop = useRecordOrOfflineCopy('workshops', props.value, useWorkshop(props.value).data);
  return <RecordPickerField {...props} {...getWorkshopSource()} record={workshop} />;
}

export function WorkerPickerField({ workshopId, ...props }: RecordFieldProps<WorkerRead> & { workshopId?: string }) {
  const worker = useRecordOrOfflineCopy('workers', props.value, useWorker(props.value).data);
  return <RecordPickerField {...props} {...getWorkerSource(workshopId)} record={worker} />;
}

export function UserPickerField(props: RecordFieldProps<UserRead>) {
  const user = useRecordOrOfflineCopy('users', props.value, useUser(props.value).data);
  return <RecordPickerField {...props} {...getUserSource()} record={user} />;
}
