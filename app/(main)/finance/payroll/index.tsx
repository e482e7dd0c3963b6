import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { FloatingButton } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { FilterChoiceChips } from '@/components/common/FilterChoiceChips';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { RoleGate } from '@/components/common/StateViews';
import { NewPayrollRunSheet } from '@/components/finance/NewPayrollRunSheet';
import { PayrollStatusTag } from '@/components/finance/PayrollStatusTag';
import { usePayrollRunList } from '@/hooks/finance/usePayroll';
import { useAccount } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPeriod } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';
import type { PayrollStatus } from '@/services/generated';

const STATUSES = ['draft', 'approved', 'paid'] as const;

export default function PayrollListScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['finance']} title={t('payroll.title')}>
      <PayrollRunList />
    </RoleGate>
  );
}

function PayrollRunList() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const [status, setStatus] = useState<PayrollStatus>();
  const query = usePayrollRunList({ status });
  const sheet = useDisclosure();
  const addAction = { label: t('payroll.add'), onPress: sheet.open };
  return (
    <Screen
      title={t('payroll.title')}
      header={
        <ChipBar>
          <FilterChoiceChips
            options={STATUSES.map((value) => ({ value, label: t(`payroll.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </ChipBar>
      }
    >
      <PagedList
        query={query}
        layout="rows"
        hasFloatingButton
        onClearFilters={status !== undefined && (() => setStatus(undefined))}
        empty={{
          icon: 'account-cash-outline',
          title: t('payroll.emptyTitle'),
          message: t('payroll.emptyMessage'),
          action: addAction,
        }}
        renderItem={(run) => (
          <AmountRow
            title={formatPeriod(run.period)}
            subtitle={joinDetails(t('payroll.workerCount', { count: run.workerCount }), formatPieces(run.totalPieces))}
            amount={formatMoney(run.totalAmount, baseCurrency)}
            detail={<PayrollStatusTag status={run.status} />}
            onPress={() => router.push(`/finance/payroll/${run.id}`)}
          />
        )}
      />
      {query.data?.length ? <FloatingButton {...addAction} /> : null}
      {sheet.isOpen && <NewPayrollRunSheet close={sheet.close} />}
    </Screen>
  );
}
