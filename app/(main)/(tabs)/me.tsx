import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PreferencesCard } from '@/components/account/PreferencesCard';
import { ProfileCard } from '@/components/account/ProfileCard';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { CountBadge } from '@/components/common/StatusTag';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useHasRole } from '@/hooks/useAccount';
import { useHome } from '@/hooks/useHome';
import { useSyncCounts } from '@/hooks/useQueuedRecords';

export default function MeScreen() {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const home = useHome().data;
  const { pendingCount, rejectedCount } = useSyncCounts();
  const signOut = useSignOut();
  return (
    <Screen isTab title={t('tabs.me')}>
      <ScrollContent>
        <ProfileCard />
        <ListCard>
          <ListRow
            icon="checkbox-marked-circle-outline"
            title={t('account.tasks')}
            value={home?.openTaskCount ? String(home.openTaskCount) : undefined}
            onPress={() => router.push('/tasks')}
          />
          <ListRow
            icon="file-sign"
            title={t('account.approvals')}
            trailing={<CountBadge count={home?.pendingApprovalCount} />}
            onPress={() => router.push('/approvals')}
          />
          <ListRow
            icon="message-text-outline"
            title={t('account.messages')}
            trailing={<CountBadge count={home?.unreadMessageCount} />}
            onPress={() => router.push('/messages')}
          />
          <ListRow
            icon="alert-outline"
            title={t('account.alerts')}
            trailing={<CountBadge count={home?.unreadAlertCount} />}
            onPress={() => router.push('/alerts')}
          />
          <ListRow icon="notebook-outline" title={t('account.workLog')} onPress={() => router.push('/work-logs')} />
          <ListRow
            icon="cloud-sync-outline"
            title={t('account.sync')}
            trailing={<CountBadge count={pendingCount + rejectedCount} />}
            onPress={() => router.push('/sync')}
          />
        </ListCard>
        <PreferencesCard />
        {isAdmin && (
          <ListCard>
            <ListRow icon="domain" title={t('company.title')} onPress={() => router.push('/company')} />
            <ListRow icon="account-group-outline" title={t('staff.title')} onPress={() => router.push('/staff')} />
            <ListRow icon="database-outline" title={t('baseData.title')} onPress={() => router.push('/base-data')} />
            <ListRow
              icon="calendar-edit"
              title={t('company.followUpTemplate')}
              onPress={() => router.push('/follow-up/template')}
            />
          </ListCard>
        )}
        <Button variant="outline" icon="logout" label={t('account.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
