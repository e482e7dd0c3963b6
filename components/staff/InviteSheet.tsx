import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useAccount } from '@/hooks/useAccount';
import { useApiAction } from '@/hooks/useApiAction';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/units';
import { confirmAction } from '@/services/feedback';
import { type InviteRead, revokeInvite } from '@/services/generated';
import { useSessionStore } from '@/stores/session';

import { CodeSheet } from './CodeSheet';

export function InviteSheet({ invite, close }: { invite: InviteRead; close: () => void }) {
  const { t } = useTranslation();
  const { company } = useAccount();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const revoke = useApiAction(() => revokeInvite({ path: { id: invite.id } }), {
    successMessage: t('staff.revoked'),
    onSuccess: close,
  });

  async function confirmRevoke(): Promise<void> {
    if (await confirmAction({ title: t('staff.revokeTitle'), confirmLabel: t('staff.revoke'), isDestructive: true }))
      revoke.run();
  }

  return (
    <CodeSheet
      title={joinDetails(t('staff.inviteTitle'), t(`roles.${invite.role}`))}
      code={invite.code}
      explanation={t('staff.inviteExplanation', { date: formatDate(invite.expiresAt) })}
      shareText={t('staff.inviteShareText', { company: company.name, server: serverUrl, code: invite.code })}
      close={close}
      secondaryButton={
        <Button variant="outline" label={t('staff.revoke')} isLoading={revoke.isPending} onPress={confirmRevoke} />
      }
    />
  );
}
