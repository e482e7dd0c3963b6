import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionMenu';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { StatusTag } from '@/components/common/StatusTag';
import { useAccount } from '@/hooks/useAccount';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatTimestamp } from '@/lib/dates';
import { confirmAction } from '@/services/feedback';
import {
  issueSignInCode,
  type Role,
  type SignInCodeRead,
  updateUser,
  type UserRead,
  type UserUpdate,
} from '@/services/generated';

import { CodeSheet } from './CodeSheet';
import { RoleSheet } from './RoleSheet';

/** A colleague, with the administrator's actions. Give it `key={user.id}` in a list that recycles rows. */
export function StaffRow({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const isSelf = useAccount().user.id === user.id;
  const actionSheet = useDisclosure();
  const roleSheet = useDisclosure();
  const [signInCode, setSignInCode] = useState<SignInCodeRead | null>(null);
  const path = { id: user.id };
  const update = useApiAction(
    (changes: Omit<UserUpdate, 'version'>) => updateUser({ path, body: { ...changes, version: user.version } }),
    { successMessage: t('common.saved') },
  );
  const issueCode = useApiAction(() => issueSignInCode({ path }), { onSuccess: ({ data }) => setSignInCode(data) });

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('staff.deactivateTitle', { name: user.name }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) update.run({ active: false });
  }

  /** An administrator who gives up the role cannot take it back, so that change asks first. */
  async function changeRole(role: Role): Promise<void> {
    if (role === user.role) return;
    const confirmation = {
      title: t('staff.changeOwnRoleTitle'),
      message: t('staff.changeOwnRoleMessage'),
      confirmLabel: t('staff.changeRole'),
      isDestructive: true,
    };
    if (!isSelf || (await confirmAction(confirmation))) update.run({ role });
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={`${t(`roles.${user.role}`)}\n${user.email}`}
        trailing={
          user.active ? (
            isSelf && <StatusTag tone="brand" label={t('staff.you')} />
          ) : (
            <StatusTag tone="neutral" label={t('staff.deactivated')} />
          )
        }
        onPress={actionSheet.open}
      />
      <ActionSheet
        {...actionSheet}
        title={user.name}
        actions={[
          { icon: 'account-edit-outline', label: t('staff.changeRole'), onPress: roleSheet.open },
          user.active && {
            icon: 'key-outline',
            label: t('staff.issueSignInCode'),
            description: t('staff.issueSignInCodeHint'),
            onPress: () => issueCode.run(),
          },
          user.active
            ? {
                icon: 'account-off-outline',
                label: t('staff.deactivate'),
                isDestructive: true,
                onPress: confirmDeactivation,
              }
            : {
                icon: 'account-check-outline',
                label: t('staff.reactivate'),
                onPress: () => update.run({ active: true }),
              },
        ]}
      />
      <RoleSheet {...roleSheet} title={t('staff.changeRole')} value={user.role} onSelect={changeRole} />
      {signInCode && (
        <CodeSheet
          title={t('auth.signInCode')}
          code={signInCode.code}
          explanation={t('staff.signInCodeExplanation', {
            name: user.name,
            time: formatTimestamp(signInCode.expiresAt),
          })}
          shareText={t('staff.signInCodeShareText', { code: signInCode.code })}
          close={() => setSignInCode(null)}
        />
      )}
    </>
  );
}
