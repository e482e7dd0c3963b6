import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAccount, useHasRole } from '@/hooks/useAccount';

/** Shown while the company lacks the name or address that documents print. */
export function LetterheadNotice() {
  const { t } = useTranslation();
  const { company } = useAccount();
  const isAdmin = useHasRole('admin');
  if (company.englishName && company.address) return null;
  return isAdmin ? (
    <Notice tone="warning" title={t('printouts.completeProfile')} onPress={() => router.push('/company')} />
  ) : (
    <Notice tone="warning" title={t('printouts.askToCompleteProfile')} />
  );
}
