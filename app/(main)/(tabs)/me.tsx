import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PreferencesCard } from '@/components/account/PreferencesCard';
import { ProfileSheet } from '@/components/account/ProfileSheet';
import { Avatar } from '@/components/common/Avatar';
import { Button, IconButton } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { CountBadge } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHome } from '@/hooks/useHome';
import { useSyncCounts } from '@/hooks/useQueuedRecords';
import { joinDetails } from '@/lib/units';

export default function MeScreen() {
  const { t } = useTranslation();
  const { user, company } = useAccount();
  const isAdmin = useHasRole('admin');
  const home = useHome().data;
  const { pendingCount, rejectedCount } = useSyncCounts();
  const profileSheet = useDisclosure();
  const signOut = useSignOut();
  return (
    <Screen isTab title={t('tabs.me')}>
      <ScrollContent>
        <Card>
          <Row gap="md">
            <Avatar name={user.name} size={56} />
            <Column gap="none" flex>
              <Text variant="header">{user.name}</Text>
              <Text variant="secondary">{joinDetails(company.name, t(`roles.${user.role}`))}</Text>
              <Text variant="secondary" numberOfLines={1}>
                {user.email}
              </Text>
            </Column>
            <IconButton
              icon="pencil-outline"
              color="secondary"
              label={t('account.editProfile')}
              onPress={profileSheet.open}
            />
          </Row>
        </Card>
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
      {profileSheet.isOpen && <ProfileSheet close={profileSheet.close} />}
    </Screen>
  );
}
