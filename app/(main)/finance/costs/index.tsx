import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { Chip, ChipBar } from '@/components/common/Chip';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { ColumnLabels } from '@/components/finance/ColumnLabels';
import { CostSheetRow } from '@/components/finance/CostSheetRow';
import { useCostSheetList } from '@/hooks/finance/useCosts';
import { useAccount } from '@/hooks/useAccount';
import { useSearch } from '@/hooks/useSearch';

const FILTERS = [
  { value: undefined, label: 'common.all' },
  { value: true, label: 'costs.provisional' },
  { value: false, label: 'costs.final' },
] as const;

export default function CostSheetListScreen() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const search = useSearch();
  const [isProvisional, setIsProvisional] = useState<boolean>();
  const query = useCostSheetList({ search: search.term, isProvisional });
  const hasRows = Boolean(query.data?.length);

  function clearFilters(): void {
    search.setText('');
    setIsProvisional(undefined);
  }

  return (
    <Screen
      title={t('costs.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('costs.searchPlaceholder')} />
          <ChipBar>
            {FILTERS.map(({ value, label }) => (
              <Chip
                key={label}
                label={t(label)}
                isSelected={value === isProvisional}
                onPress={() => setIsProvisional(value)}
              />
            ))}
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
        onClearFilters={(search.term !== '' || isProvisional !== undefined) && clearFilters}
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
