import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionMenu';
import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showSnackbar } from '@/services/feedback';
import { changeSampleStatus, type SampleRead, type SampleStatus } from '@/services/generated';

const STATUS_ACTIONS = [
  { action: 'mark_sent', status: 'sent', icon: 'truck-fast-outline' },
  { action: 'approve', status: 'approved', icon: 'check-circle-outline' },
  { action: 'reject', status: 'rejected', icon: 'close-circle-outline' },
  { action: 'reopen', status: 'draft', icon: 'undo' },
] as const;

export function SampleActionBar({ sample: { id, allowedActions } }: { sample: SampleRead }) {
  const { t } = useTranslation();
  const statusSheet = useDisclosure();
  const changeStatus = useApiAction((status: SampleStatus) => changeSampleStatus({ path: { id }, body: { status } }), {
    onSuccess: (_, status) => showSnackbar(t('samples.statusChanged', { status: t(`samples.statuses.${status}`) })),
  });
  if (!allowedActions.includes('convert_to_order')) return null;
  return (
    <BottomBar>
      <Button
        variant="outline"
        label={t('samples.changeStatus')}
        isLoading={changeStatus.isPending}
        onPress={statusSheet.open}
      />
      <Button flex label={t('samples.convert')} onPress={() => router.push(`/orders/new?sampleId=${id}`)} />
      <ActionSheet
        {...statusSheet}
        title={t('samples.changeStatus')}
        actions={STATUS_ACTIONS.map(
          ({ action, status, icon }) =>
            allowedActions.includes(action) && {
              icon,
              label: t(`samples.actions.${action}`),
              onPress: () => changeStatus.run(status),
            },
        )}
      />
    </BottomBar>
  );
}
