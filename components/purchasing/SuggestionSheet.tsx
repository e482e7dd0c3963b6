import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { SectionLabel } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { FormSheet } from '@/components/form/FormSheet';
import { DecimalField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { formatDecimalInput } from '@/lib/numbers';
import type { Suggestion, SuggestionEdit } from '@/lib/purchase-suggestions';
import { formatQuantity, formatUnit } from '@/lib/units';
import { decimal } from '@/lib/validation';

import { SuggestionFigures } from './SuggestionFigures';

const schema = z.object({ qty: decimal({ positive: true }), supplierId: z.string(), supplierName: z.string() });

interface SuggestionSheetProps {
  suggestion: Suggestion;
  close: () => void;
}

/** The orders behind a suggestion, for a role that cannot buy. */
export function SuggestionSheet({ suggestion, close }: SuggestionSheetProps) {
  return (
    <Sheet isOpen close={close} title={suggestion.name}>
      <SuggestionFigures suggestion={suggestion} />
      <SuggestionLinks suggestion={suggestion} close={close} />
    </Sheet>
  );
}

/** The orders behind a suggestion, with the quantity and supplier to buy from. */
export function SuggestionFormSheet({
  suggestion,
  close,
  onSave,
}: SuggestionSheetProps & { onSave: (edit: SuggestionEdit) => void }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: {
      qty: formatDecimalInput(suggestion.qty),
      supplierId: suggestion.supplier?.id ?? '',
      supplierName: suggestion.supplier?.name ?? '',
    },
    onSubmit: async ({ qty, supplierId, supplierName }) => {
      onSave({ qty, supplier: supplierId ? { id: supplierId, name: supplierName } : null });
      close();
    },
  });
  return (
    <FormSheet form={form} close={close} title={suggestion.name} submitLabel={t('suggestions.select')}>
      <SuggestionFigures suggestion={suggestion} />
      <DecimalField
        {...form.getField('qty')}
        label={t('suggestions.qty')}
        suffix={formatUnit(suggestion.unit)}
        hint={t('suggestions.suggestedQty', { qty: formatQuantity(suggestion.suggestedQty, suggestion.unit) })}
      />
      <PartyPickerField
        {...form.getField('supplierId')}
        type="supplier"
        label={t('purchasing.supplier')}
        onSelect={(supplier) => form.setValues({ supplierName: supplier.name })}
      />
      <SuggestionLinks suggestion={suggestion} close={close} hasUnsavedChanges={form.isDirty} />
    </FormSheet>
  );
}

function SuggestionLinks({
  suggestion,
  close,
  hasUnsavedChanges,
}: SuggestionSheetProps & { hasUnsavedChanges?: boolean }) {
  const { t } = useTranslation();

  async function openRoute(route: string): Promise<void> {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;
    close();
    router.push(route);
  }

  return (
    <View>
      {suggestion.orders.length > 0 && <SectionLabel label={t('suggestions.neededBy')} />}
      {suggestion.orders.map(({ orderId, orderNo, remainingQty }) => (
        <ListRow
          key={orderId}
          icon="clipboard-text-outline"
          title={orderNo}
          value={formatQuantity(remainingQty, suggestion.unit)}
          onPress={() => openRoute(`/orders/${orderId}`)}
        />
      ))}
      <ListRow
        icon="warehouse"
        title={t('suggestions.viewStock')}
        onPress={() => openRoute(`/stock/${suggestion.materialId}`)}
      />
    </View>
  );
}
