import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmendmentCard } from '@/components/amendments/AmendmentCard';
import { FloatingButton } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useAmendmentList, useOrder } from '@/hooks/orders/useOrders';

export default function AmendmentHistoryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAmendmentList(id);
  const canAmend = useOrder(id).data?.allowedActions.includes('amend') ?? false;
  const amendAction = canAmend && { label: t('amendments.amend'), onPress: () => router.push(`/orders/${id}/amend`) };
  return (
    <Screen title={t('amendments.historyTitle')}>
      <PagedList
        query={query}
        renderItem={(amendment) => <AmendmentCard amendment={amendment} />}
        hasFloatingButton
        empty={{
          icon: 'file-edit-outline',
          title: t('amendments.emptyTitle'),
          message: t('amendments.emptyMessage'),
          action: amendAction,
        }}
      />
      {amendAction && query.data?.length !== 0 && <FloatingButton {...amendAction} />}
    </Screen>
  );
}
