import { useTranslation } from 'react-i18next';

import { PickerField, type PickerFrameProps } from '@/components/form/PickerField';
import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { useUser } from '@/hooks/account/useUsers';
import { useColourList, useMaterial, useSizeList } from '@/hooks/base-data/useBaseData';
import { useChosenParty } from '@/hooks/base-data/useChosenParty';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import type { FieldProps } from '@/hooks/useForm';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { requestNewRecord } from '@/hooks/usePickerRequest';
import type { MaterialRead, PartyRead, PartyType, UserRead } from '@/services/generated';

import { getMaterialSource, getPartySource, getUserSource } from './record-sources';

/** Without `type`, it lists customers and suppliers. */
export function PartyPickerField({ type, ...props }: RecordFieldProps<PartyRead> & { type?: PartyType }) {
  const { t } = useTranslation();
  const canAdd = useHasRole(type === 'customer' ? 'sales' : 'admin');
  const party = useChosenParty(props.value);
  return (
    <RecordPickerField<PartyRead>
      {...props}
      {...getPartySource(type)}
      record={party}
      addAction={
        type !== undefined &&
        canAdd && {
          label: t(`baseData.${type}.add`),
          openForm: (onCreate) => requestNewRecord('parties', `/parties/new?type=${type}`, onCreate),
        }
      }
    />
  );
}

export function MaterialPickerField(props: RecordFieldProps<MaterialRead>) {
  const { t } = useTranslation();
  const material = useRecordOrOfflineCopy('materials', props.value, useMaterial(props.value).data);
  const canAdd = useHasRole('admin');
  return (
    <RecordPickerField<MaterialRead>
      {...props}
      {...getMaterialSource()}
      record={material}
      addAction={
        canAdd && {
          label: t('baseData.material.add'),
          openForm: (onCreate) => requestNewRecord('materials', '/materials/new', onCreate),
        }
      }
    />
  );
}

export function UserPickerField(props: RecordFieldProps<UserRead>) {
  const currentUser = useAccount().user;
  const user = useRecordOrOfflineCopy('users', props.value, useUser(props.value).data);
  return (
    <RecordPickerField {...props} {...getUserSource()} record={props.value === currentUser.id ? currentUser : user} />
  );
}

/** Documents store a colour by name, so that is the value. */
export function ColourPickerField(props: PickerFrameProps & FieldProps<string>) {
  const getColourDisplay = useColourDisplay();
  const options = useColourList().data?.map(({ name }) => ({ value: name, label: getColourDisplay(name).label }));
  return <PickerField {...props} options={options ?? []} />;
}

/** Documents store a size by name, so that is the value. */
export function SizePickerField(props: PickerFrameProps & FieldProps<string>) {
  const options = useSizeList().data?.map(({ name }) => ({ value: name, label: name }));
  return <PickerField {...props} options={options ?? []} />;
}
