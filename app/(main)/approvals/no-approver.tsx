import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView, RoleGate } from '@/components/common/StateViews';
import { useAccount } from '@/hooks/useAccount';
import { formatMoney } from '@/lib/numbers';

/** Each option replaces this screen, so that going back from it returns to the document. */
export default function NoApproverScreen() {
  const { t } = useTranslation();
  const { baseCurrency, approvalThreshold } = useAccount().company;
  return (
    <RoleGate roles={['admin']} title={t('approvals.noApprover.screenTitle')}>
      <Screen title={t('approvals.noApprover.screenTitle')}>
        <ScrollContent>
          <EmptyListView
            icon="account-question-outline"
            title={t('approvals.noApprover.title')}
            message={t('approvals.noApprover.message', { threshold: formatMoney(approvalThreshold, baseCurrency) })}
          />
          <ListCard>
            <ListRow
              leading={<IconTile name="account-plus-outline" />}
              title={t('approvals.noApprover.invite')}
              subtitle={t('approvals.noApprover.inviteHint')}
              onPress={() => router.replace('/staff')}
            />
            <ListRow
              leading={<IconTile name="tune-variant" />}
              title={t('approvals.noApprover.changeThreshold')}
              subtitle={t('approvals.noApprover.changeThresholdHint')}
              onPress={() => router.replace('/company')}
            />
          </ListCard>
        </ScrollContent>
      </Screen>
    </RoleGate>
  );
}
