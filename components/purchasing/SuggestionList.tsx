import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { BottomBar } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { toSinglePage } from '@/hooks/list-queries';
import { usePurchaseSuggestions } from '@/hooks/purchasing/usePurchasing';
import { type SuggestedPurchase, useSuggestedPurchase } from '@/hooks/purchasing/useSuggestedPurchase';
import { useSuggestionSelection } from '@/hooks/purchasing/useSuggestionSelection';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { formatMoney } from '@/lib/numbers';
import {
  countSuppliers,
  estimateAmount,
  filterSuggestions,
  groupSuggestionsBySupplier,
  type Suggestion,
  type SuggestionListItem,
} from '@/lib/purchase-suggestions';
import { joinDetails } from '@/lib/units';

import { MaterialRow, SupplierRow } from './SuggestionRows';
import { SuggestionFormSheet, SuggestionSheet } from './SuggestionSheet';
import { SupplierPrompt } from './SupplierPrompt';

interface SuggestionListProps {
  search: string;
  onClearSearch: () => void;
  /** Called when a purchase creates more than one draft; a single draft opens by itself. */
  onShowDrafts: () => void;
}

export function SuggestionList({ search, onClearSearch, onShowDrafts }: SuggestionListProps) {
  const { t } = useTranslation();
  const canBuy = useHasRole('buyer');
  const query = usePurchaseSuggestions();
  const selection = useSuggestionSelection(query.data?.items ?? []);
  const [openMaterialId, setOpenMaterialId] = useState<string | null>(null);
  const openSuggestion = selection.suggestions.find(({ materialId }) => materialId === openMaterialId);

  const purchase = useSuggestedPurchase({
    onCreated: (draftCount) => {
      selection.clear();
      if (draftCount > 1) onShowDrafts();
    },
  });
  const closeSheet = () => setOpenMaterialId(null);

  function getSelectionProps(suggestions: Suggestion[]) {
    const checked =
      suggestions.every(selection.isSelected) || (suggestions.some(selection.isSelected) && ('mixed' as const));
    return { checked, onToggle: canBuy ? () => selection.toggle(suggestions) : undefined };
  }

  function renderItem(item: SuggestionListItem) {
    return item.type === 'supplier' ? (
      <SupplierRow
        {...getSelectionProps(item.suggestions)}
        name={item.supplier?.name ?? t('suggestions.noSupplier')}
        itemCount={item.suggestions.length}
      />
    ) : (
      <MaterialRow
        {...getSelectionProps([item.suggestion])}
        suggestion={item.suggestion}
        isLast={item.isLast}
        onPress={() => setOpenMaterialId(item.suggestion.materialId)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={toSinglePage(query, () => groupSuggestionsBySupplier(filterSuggestions(selection.suggestions, search)))}
        layout="custom"
        getItemType={(item) => item.type}
        renderItem={renderItem}
        empty={{
          icon: 'cart-check',
          title: t('suggestions.emptyTitle'),
          message: t('suggestions.emptyMessage'),
          action: canBuy && { label: t('purchasing.add'), onPress: () => router.push('/purchase-orders/new') },
        }}
        onClearFilters={selection.suggestions.length > 0 && onClearSearch}
      />
      {canBuy && selection.suggestions.length > 0 && (
        <PurchaseBar suggestions={selection.selectedSuggestions} purchase={purchase} />
      )}
      {openSuggestion && !canBuy && <SuggestionSheet suggestion={openSuggestion} close={closeSheet} />}
      {openSuggestion && canBuy && (
        <SuggestionFormSheet
          suggestion={openSuggestion}
          close={closeSheet}
          onSave={(edit) => selection.edit(openSuggestion.materialId, edit)}
        />
      )}
      <SupplierPrompt purchase={purchase} />
    </>
  );
}

function PurchaseBar({ suggestions, purchase }: { suggestions: Suggestion[]; purchase: SuggestedPurchase }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const estimatedAmount = estimateAmount(suggestions, baseCurrency);
  return (
    <BottomBar>
      {suggestions.length === 0 ? (
        <Text variant="secondary" flex>
          {t('suggestions.selectHint')}
        </Text>
      ) : (
        <Column gap="none" flex>
          <Text weight="semibold">
            {joinDetails(
              t('suggestions.selectedCount', { count: suggestions.length }),
              t('suggestions.supplierCount', { count: countSuppliers(suggestions) }),
            )}
          </Text>
          {estimatedAmount.gt(0) && (
            <Text variant="caption">
              {t('suggestions.estimate', { amount: formatMoney(estimatedAmount, baseCurrency) })}
            </Text>
          )}
        </Column>
      )}
      <Button
        label={t('suggestions.createPo')}
        disabled={suggestions.length === 0 && !purchase.isPending}
        isLoading={purchase.isPending}
        onPress={() => purchase.start(suggestions.map((line) => ({ ...line, supplierId: line.supplier?.id ?? null })))}
      />
    </BottomBar>
  );
}
