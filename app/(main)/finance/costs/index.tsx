import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { FilterChoiceChips } from '@/components/common/FilterChoiceChips';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { RoleGate } from '@/components/common/StateViews';
import { ColumnLabels } from '@/components/finance/ColumnLabels';
import { CostSheetRow } from '@/components/finance/CostSheetRow';
import { useCostSheetList } from '@/hooks/finance/useCosts';
import { useAccount } from '@/hooks/useAccount';
import { useSearch } from '@/hooks/useSearch';

const STATUSES = ['provisional', 'final'] as const;

export default function CostSheetListScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['finance']} title={t('costs.title')}>
      <CostSheetList />
    </RoleGate>
  );
}

function CostSheetList() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const search = useSearch();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>();
  const query = useCostSheetList({ search: search.term, isProvisional: status && status === 'provisional' });
  const hasRows = Boolean(query.data?.length);

  function clearFilters(): void {
    search.setText('');
    setStatus(undefined);
  }

  return (
    <Screen
      title={t('costs.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('costs.searchPlaceholder')} />
          <ChipBar>
            <FilterChoiceChips
              options={STATUSES.map((value) => ({ value, label: t(`costs.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        layout="rows"
        hasFloatingButton
        header={
          hasRows && (
            <ColumnLabels start={t('finance.order')} end={t('costs.unitCostAndMargin', { currency: baseCurrency })} />
          )
        }
        renderItem={(sheet) => <CostSheetRow sheet={sheet} figure="unitCost" />}
        onClearFilters={(search.term !== '' || status !== undefined) && clearFilters}
        empty={{
          icon: 'calculator-variant-outline',
          title: t('costs.emptyTitle'),
          message: t('costs.emptyMessage'),
          action: { label: t('costs.openOrders'), onPress: () => router.navigate('/orders') },
        }}
      />
      {hasRows && <FloatingButton label={t('costs.add')} onPress={() => router.push('/finance/costs/new')} />}
    </Screen>
  );
}
