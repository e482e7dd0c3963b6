import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { BottomBar, Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { Column } from '@/components/common/Stack';
import { RoleGate } from '@/components/common/StateViews';
import { InviteSheet } from '@/components/staff/InviteSheet';
import { RoleSheet } from '@/components/staff/RoleSheet';
import { StaffRow } from '@/components/staff/StaffRow';
import { useInviteList, useUserList } from '@/hooks/account/useUsers';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSearch } from '@/hooks/useSearch';
import { formatDate } from '@/lib/dates';
import { createInvite, type InviteRead, type Role } from '@/services/generated';

export default function StaffScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['admin']} title={t('staff.title')}>
      <StaffList />
    </RoleGate>
  );
}

function StaffList() {
  const { t } = useTranslation();
  const search = useSearch();
  const users = useUserList({ search: search.term });
  const invites = useInviteList().data ?? [];
  const roleSheet = useDisclosure();
  const [shownInvite, setShownInvite] = useState<InviteRead | null>(null);
  const invite = useApiAction((role: Role) => createInvite({ body: { role } }), {
    onSuccess: ({ data }) => setShownInvite(data),
  });
  return (
    <Screen title={t('staff.title')} header={<SearchField search={search} />}>
      <Column gap="none" flex>
        <PagedList
          query={users}
          layout="rows"
          renderItem={(user) => <StaffRow key={user.id} user={user} />}
          onClearFilters={search.term !== '' && (() => search.setText(''))}
          empty={{ icon: 'account-group-outline', title: t('staff.emptyTitle') }}
          header={
            invites.length > 0 &&
            search.term === '' && (
              <ListCard title={t('staff.openInvites')}>
                {invites.map((item) => (
                  <ListRow
                    key={item.id}
                    leading={<IconTile name="ticket-outline" />}
                    title={t(`roles.${item.role}`)}
                    subtitle={t('staff.expires', { date: formatDate(item.expiresAt) })}
                    onPress={() => setShownInvite(item)}
                  />
                ))}
              </ListCard>
            )
          }
        />
      </Column>
      <BottomBar>
        <Button
          flex
          icon="account-plus-outline"
          label={t('staff.invite')}
          isLoading={invite.isPending}
          onPress={roleSheet.open}
        />
      </BottomBar>
      <RoleSheet {...roleSheet} title={t('staff.chooseInviteRole')} onSelect={invite.run} />
      {shownInvite && <InviteSheet invite={shownInvite} close={() => setShownInvite(null)} />}
    </Screen>
  );
}
