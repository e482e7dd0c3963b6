import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getPartySource } from '@/components/base-data/record-sources';
import { Button } from '@/components/common/Button';
import { RecordSheet } from '@/components/common/RecordSheet';
import type { SuggestedPurchase } from '@/hooks/purchasing/useSuggestedPurchase';
import { useHasRole } from '@/hooks/useAccount';

/** Asks for the supplier of the materials in `purchase` that have no default one. */
export function SupplierPrompt({ purchase }: { purchase: SuggestedPurchase }) {
  const { t } = useTranslation();
  const canAddSupplier = useHasRole('admin');
  const lines = purchase.linesWithoutSupplier;

  function addSupplier(): void {
    purchase.dismissSupplierPrompt();
    router.push('/parties/new?type=supplier');
  }

  return (
    <RecordSheet
      {...getPartySource('supplier')}
      isOpen={lines.length > 0}
      close={purchase.dismissSupplierPrompt}
      title={t('suggestions.chooseSupplier', { count: lines.length, name: lines[0]?.name })}
      onSelect={(supplier) => purchase.chooseSupplier(supplier.id)}
      footer={
        canAddSupplier && (
          <Button variant="outline" icon="plus" label={t('baseData.supplier.add')} onPress={addSupplier} />
        )
      }
    />
  );
}
