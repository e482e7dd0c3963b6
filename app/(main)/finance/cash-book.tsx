import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, ChipBar } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { MetricRow } from '@/components/common/Metrics';
import { BottomBar, Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { Column } from '@/components/common/Stack';
import { RoleGate } from '@/components/common/StateViews';
import { CashBookRow } from '@/components/finance/CashBookRow';
import { ColumnLabels } from '@/components/finance/ColumnLabels';
import { CASH_CATEGORIES } from '@/components/finance/entry-kinds';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { useCashBalances, useCashBook } from '@/hooks/finance/useLedger';
import { useAccount } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useSearch } from '@/hooks/useSearch';
import { formatAmount } from '@/lib/numbers';
import type { CashBalance, CashCategory } from '@/services/generated';

export default function CashBookScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['finance']} title={t('cashBook.title')}>
      <CashBook />
    </RoleGate>
  );
}

function CashBook() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const isNarrow = useIsNarrowScreen();
  const search = useSearch();
  const [currency, setCurrency] = useState(baseCurrency);
  const [category, setCategory] = useState<CashCategory | null>(null);
  const balances = useCashBalances().data?.items ?? [];
  const query = useCashBook({ currency, category: category ?? undefined, search: search.term });
  const balance = balances.find((item) => item.currency === currency);
  const openPaymentForm = (params: string) => router.push(`/finance/payments/new?currency=${currency}&${params}`);

  function clearFilters(): void {
    search.setText('');
    setCategory(null);
  }

  return (
    <Screen
      title={t('cashBook.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('ledger.searchPlaceholder')} />
          <ChipBar>
            {balances.map((item) => (
              <Chip
                key={item.currency}
                label={item.currency}
                isSelected={item.currency === currency}
                onPress={() => setCurrency(item.currency)}
              />
            ))}
            <FilterChip
              label={t('finance.category')}
              options={CASH_CATEGORIES.map((value) => ({ value, label: t(`ledger.categories.${value}`) }))}
              value={category}
              onChange={setCategory}
            />
          </ChipBar>
        </>
      }
    >
      <Column flex>
        <ListWithPending
          pendingFilter={{ operations: ['createLedgerEntry'], where: { kind: ['cash_in', 'cash_out'] } }}
          query={query}
          layout="rows"
          header={balance && query.data?.length !== 0 && <CashBookHeader balance={balance} />}
          renderItem={(payment) => <CashBookRow payment={payment} />}
          onClearFilters={(search.term !== '' || category !== null) && clearFilters}
          empty={{
            icon: 'book-open-outline',
            title: t('cashBook.emptyTitle', { currency }),
            message: t('cashBook.emptyMessage'),
            action: {
              label: t('cashBook.addOpeningBalance'),
              onPress: () => openPaymentForm('kind=cash_in&category=opening_balance'),
            },
          }}
        />
      </Column>
      <BottomBar>
        <Button
          flex
          variant="outline"
          icon={isNarrow ? undefined : 'cash-minus'}
          label={t('ledger.kinds.cash_out')}
          onPress={() => openPaymentForm('kind=cash_out')}
        />
        <Button
          flex
          icon={isNarrow ? undefined : 'cash-plus'}
          label={t('ledger.kinds.cash_in')}
          onPress={() => openPaymentForm('kind=cash_in')}
        />
      </BottomBar>
    </Screen>
  );
}

function CashBookHeader({ balance: { currency, balance, monthInAmount, monthOutAmount } }: { balance: CashBalance }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <HeadlineFigure label={t('cashBook.balance')} value={balance} currency={currency} />
        <MetricRow
          metrics={[
            { label: t('cashBook.monthIn'), value: formatAmount(monthInAmount, currency), color: 'success' },
            { label: t('cashBook.monthOut'), value: formatAmount(monthOutAmount, currency) },
          ]}
        />
      </Card>
      <ColumnLabels start={t('ledger.entries')} end={t('cashBook.amountAndBalance', { currency })} />
    </>
  );
}
