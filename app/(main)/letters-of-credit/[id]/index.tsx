import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { CreditActionBar } from '@/components/letters-of-credit/CreditActionBar';
import { LetterOfCreditDetail } from '@/components/letters-of-credit/LetterOfCreditDetail';
import { useLetterOfCredit } from '@/hooks/letters-of-credit/useLettersOfCredit';
import { useApiAction } from '@/hooks/useApiAction';
import { revertLetterOfCredit } from '@/services/generated';

export default function LetterOfCreditScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLetterOfCredit(id);
  const revert = useApiAction(() => revertLetterOfCredit({ path: { id } }), { successMessage: t('common.saved') });
  const title = query.data?.lcNo ?? t('credits.name');
  const canRevert = query.data?.allowedActions.includes('revert') ?? false;
  const revertLabel = t(query.data?.status === 'paid' ? 'credits.undoPaid' : 'credits.undoPresented');
  return (
    <Screen
      title={title}
      actions={
        <ActionMenu title={title} actions={[canRevert && { label: revertLabel, icon: 'undo', onPress: revert.run }]} />
      }
    >
      <QueryView query={query}>
        {(credit) => (
          <>
            <LetterOfCreditDetail credit={credit} />
            <CreditActionBar credit={credit} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
