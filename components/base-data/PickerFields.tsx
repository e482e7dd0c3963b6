import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { useUser } from '@/hooks/account/useUsers';
import { useMaterial, useParty, useWorker, useWorkshop } from '@/hooks/base-data/useBaseData';
import { useHasRole } from '@/hooks/useAccount';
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
  const renderFooter =
    type && canAdd ? buildAddFooter(t(`baseData.${type}.add`), `/parties/new?type=${type}`) : undefined;
  return (
    <RecordPickerField
      {...props}
      {...getPartySource(type)}
      record={useParty(props.value).data}
      renderFooter={renderFooter}
    />
  );
}

export function MaterialPickerField(props: RecordFieldProps<MaterialRead>) {
  const { t } = useTranslation();
  const renderFooter = useHasRole('admin') ? buildAddFooter(t('baseData.material.add'), '/materials/new') : undefined;
  return (
    <RecordPickerField
      {...props}
      {...getMaterialSource()}
      record={useMaterial(props.value).data}
      renderFooter={renderFooter}
    />
  );
}

export function WorkshopPickerField(props: RecordFieldProps<WorkshopRead>) {
  return <RecordPickerField {...props} {...getWorkshopSource()} record={useWorkshop(props.value).data} />;
}

export function WorkerPickerField({ workshopId, ...props }: RecordFieldProps<WorkerRead> & { workshopId?: string }) {
  return <RecordPickerField {...props} {...getWorkerSource(workshopId)} record={useWorker(props.value).data} />;
}

export function UserPickerField(props: RecordFieldProps<UserRead>) {
  return <RecordPickerField {...props} {...getUserSource()} record={useUser(props.value).data} />;
}
