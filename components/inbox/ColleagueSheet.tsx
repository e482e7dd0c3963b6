import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getUserSource } from '@/components/base-data/record-sources';
import { RecordSheet } from '@/components/common/RecordSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/useAccount';

const userSource = getUserSource();

function useColleagues(search: string) {
  const { user } = useAccount();
  const query = userSource.useRecords(search);
  return { ...query, data: query.data?.filter(({ id }) => id !== user.id) };
}

/** Chooses a colleague and opens the conversation with them. */
export function ColleagueSheet({ isOpen, close }: SheetControl) {
  const { t } = useTranslation();
  return (
    <RecordSheet
      isOpen={isOpen}
      close={close}
      title={t('inbox.compose')}
      useRecords={useColleagues}
      describeRecord={userSource.describeRecord}
      emptyMessage={t('inbox.noColleagues')}
      onSelect={(colleague) => router.push(`/messages/${colleague.id}`)}
    />
  );
}
