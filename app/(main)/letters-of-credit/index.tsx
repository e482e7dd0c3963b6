import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { LetterOfCreditCard } from '@/components/letters-of-credit/LetterOfCreditCard';
import { StatusListScreen } from '@/components/trade/StatusListScreen';
import { useLetterOfCreditList } from '@/hooks/letters-of-credit/useLettersOfCredit';

const STATUSES = ['received', 'presented', 'paid', 'expired'] as const;

export default function LetterOfCreditListScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['sales', 'finance']} title={t('credits.title')}>
      <StatusListScreen
        title={t('credits.title')}
        searchPlaceholder={t('credits.searchPlaceholder')}
        statuses={STATUSES.map((value) => ({ value, label: t(`credits.status.${value}`) }))}
        useRecords={useLetterOfCreditList}
        renderItem={(credit) => <LetterOfCreditCard credit={credit} />}
        empty={{ icon: 'bank-outline', title: t('credits.emptyTitle'), message: t('credits.emptyMessage') }}
        addLabel={t('credits.add')}
        addRoute="/letters-of-credit/new"
        createOperation="createLetterOfCredit"
      />
    </RoleGate>
  );
}
