/** How pickers and filters list and describe base data and staff. */
import { t } from 'i18next';

import { Avatar } from '@/components/common/Avatar';
import type { RecordSource } from '@/components/common/RecordSheet';
import { getPendingLabel } from '@/components/sync/describe-record';
import { useUserList } from '@/hooks/account/useUsers';
import { useMaterialList, usePartyList, useWorkerList, useWorkshopList } from '@/hooks/base-data/useBaseData';
import { useOfflineFallback } from '@/hooks/useOfflineRecords';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { MaterialRead, PartyRead, PartyType, UserRead, WorkerRead, WorkshopRead } from '@/services/generated';

export function getPartySource(type: PartyType | undefined): RecordSource<PartyRead> {
  return {
    useRecords: function useParties(search) {
      const filters = { type, search };
      return useOfflineFallback('parties', usePartyList(filters), filters);
    },
    describeRecord: (party) => ({
      label: party.name,
      description: joinDetails(getPendingLabel(party), party.country, party.currency),
      leading: <Avatar name={party.name} size={36} />,
    }),
    emptyMessage: t('baseData.pickerEmpty'),
  };
}

export function getMaterialSource(): RecordSource<MaterialRead> {
  return {
    useRecords: function useMaterials(search) {
      return useOfflineFallback('materials', useMaterialList({ search }), { search });
    },
    describeRecord: (material) => ({
      label: material.name,
      description: joinDetails(
        getPendingLabel(material),
        material.code,
        t(`baseData.materialKinds.${material.kind}`),
        t('baseData.onHand', { qty: formatQuantity(material.onHand, material.unit) }),
      ),
    }),
    emptyMessage: t('baseData.pickerEmpty'),
  };
}

export function getWorkshopSource(): RecordSource<WorkshopRead> {
  return {
    useRecords: function useWorkshops(search) {
      return useOfflineFallback('workshops', useWorkshopList({ search }), { search });
    },
    describeRecord: (workshop) => ({
      label: workshop.name,
      description: joinDetails(getPendingLabel(workshop), workshop.isOutsideFactory && t('baseData.outsideFactory')),
    }),
    emptyMessage: t('baseData.pickerEmpty'),
  };
}

export function getWorkerSource(workshopId?: string): RecordSource<WorkerRead> {
  return {
    useRecords: function useWorkers(search) {
      const filters = { search, workshopId: workshopId || undefined };
      return useOfflineFallback('workers', useWorkerList(filters), filters);
    },
    describeRecord: (worker) => ({
      label: worker.name,
      description: joinDetails(getPendingLabel(worker), worker.workshopName),
      leading: <Avatar name={worker.name} size={36} />,
    }),
    emptyMessage: t('baseData.pickerEmpty'),
  };
}

export function getUserSource(): RecordSource<UserRead> {
  return {
    useRecords: function useUsers(search) {
      const filters = { search, active: true };
      return useOfflineFallback('users', useUserList(filters), filters);
    },
    describeRecord: (user) => ({
      label: user.name,
      description: t(`roles.${user.role}`),
      leading: <Avatar name={user.name} size={36} />,
    }),
  };
}
