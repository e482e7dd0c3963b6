import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { LetterOfCreditForm } from '@/components/letters-of-credit/LetterOfCreditForm';
import { useLetterOfCredit } from '@/hooks/letters-of-credit/useLettersOfCredit';

export default function EditLetterOfCreditScreen() {
  const { t } = useTranslation();
  const query = useLetterOfCredit(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['finance']} title={t('credits.edit')}>
      <QueryScreen title={t('credits.edit')} query={query}>
        {(credit) => <LetterOfCreditForm credit={credit} />}
      </QueryScreen>
    </RoleGate>
  );
}
