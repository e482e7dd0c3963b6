import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartySource } from '@/components/base-data/record-sources';
import { Button } from '@/components/common/Button';
import { RecordSheet } from '@/components/common/RecordSheet';
import { SwitchField } from '@/components/form/SwitchField';
import type { PurchaseLine, SuggestedPurchase } from '@/hooks/purchasing/useSuggestedPurchase';
import { useHasRole } from '@/hooks/useAccount';
import { requestNewRecord } from '@/hooks/usePickerRequest';
import type { PartyRead } from '@/services/generated';

/** Asks for the supplier of each material in `purchase` that has no default one. */
export function SupplierPrompt({ purchase }: { purchase: SuggestedPurchase }) {
  const [line] = purchase.linesWithoutSupplier;
  return line ? <SupplierSheet key={line.materialId} line={line} purchase={purchase} /> : null;
}

function SupplierSheet({ line, purchase }: { line: PurchaseLine; purchase: SuggestedPurchase }) {
  const { t } = useTranslation();
  const canAddSupplier = useHasRole('admin');
  const [isForAllLines, setIsForAllLines] = useState(false);
  const lines = purchase.linesWithoutSupplier;

  function selectSupplier(supplier: PartyRead): void {
    purchase.assignSupplier(isForAllLines ? lines : [line], supplier.id);
  }

  function addSupplier(): void {
    purchase.dismissSupplierPrompt();
    requestNewRecord('parties', '/parties/new?type=supplier', selectSupplier);
  }

  return (
    <RecordSheet
      {...getPartySource('supplier')}
      isOpen
      close={purchase.dismissSupplierPrompt}
      title={t('suggestions.chooseSupplier', { name: line.name })}
      onSelect={selectSupplier}
      footer={
        <>
          {lines.length > 1 && (
            <SwitchField
              label={t('suggestions.sameSupplier', { count: lines.length })}
              value={isForAllLines}
              onChange={setIsForAllLines}
            />
          )}
          {canAddSupplier && (
            <Button variant="outline" icon="plus" label={t('baseData.supplier.add')} onPress={addSupplier} />
          )}
        </>
      }
    />
  );
}
