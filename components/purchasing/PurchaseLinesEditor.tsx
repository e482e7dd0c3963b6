import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMaterialSource } from '@/components/base-data/record-sources';
import { Button, IconButton } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { RecordSheet } from '@/components/common/RecordSheet';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { FieldRow } from '@/components/form/FieldFrame';
import { GroupError } from '@/components/form/GroupError';
import { DecimalField } from '@/components/form/TextField';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Form } from '@/hooks/useForm';
import { requestNewRecord } from '@/hooks/usePickerRequest';
import { formatMoney } from '@/lib/numbers';
import { calculateLineAmount, convertBasePrice } from '@/lib/purchase-orders';
import { spacing } from '@/lib/tokens';
import { formatUnit, joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import type { MaterialRead } from '@/services/generated';

import type { LineValues, PurchaseOrderValues } from './purchase-order-values';

export function PurchaseLinesEditor({ form }: { form: Form<PurchaseOrderValues> }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const canAddMaterial = useHasRole('admin');
  const materialSheet = useDisclosure();
  const { lines, currency, exchangeRate, supplierId } = form.values;
  const { error } = form.getField('lines');

  function addLine({ id, code, name, unit, purchasePrice, ...material }: MaterialRead): void {
    if (lines.some((line) => line.materialId === id)) return showSnackbar(t('purchasing.alreadyAdded', { name }));
    const price = convertBasePrice(purchasePrice, currency === baseCurrency ? '1' : exchangeRate);
    form.setValues({
      lines: [...lines, { materialId: id, materialCode: code, materialName: name, unit, qty: '', price }],
      supplierId: supplierId || (material.supplierId ?? ''),
    });
  }

  function createMaterial(): void {
    materialSheet.close();
    requestNewRecord('materials', '/materials/new', addLine);
  }

  return (
    <Card title={t('purchasing.materials')}>
      {lines.map((line, index) => (
        <Fragment key={line.materialId}>
          {index > 0 && <Divider />}
          <LineFields form={form} line={line} index={index} />
        </Fragment>
      ))}
      <GroupError message={error} />
      <Button compact variant="outline" icon="plus" label={t('purchasing.addMaterial')} onPress={materialSheet.open} />
      <RecordSheet
        {...materialSheet}
        {...getMaterialSource()}
        title={t('purchasing.addMaterial')}
        onSelect={addLine}
        footer={
          canAddMaterial && (
            <Button variant="outline" icon="plus" label={t('baseData.material.add')} onPress={createMaterial} />
          )
        }
      />
    </Card>
  );
}

function LineFields({ form, line, index }: { form: Form<PurchaseOrderValues>; line: LineValues; index: number }) {
  const { t } = useTranslation();
  const { lines, currency } = form.values;
  const name = line.materialName;
  return (
    <Column gap="sm">
      <Row>
        <Column gap="none" flex>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption">
            {joinDetails(line.materialCode, formatMoney(calculateLineAmount(line, currency), currency))}
          </Text>
        </Column>
        <View style={{ marginRight: -spacing.md }}>
          <IconButton
            icon="trash-can-outline"
            color="secondary"
            label={t('purchasing.removeRecord', { name })}
            onPress={() => form.setValues({ lines: lines.filter((other) => other !== line) })}
          />
        </View>
      </Row>
      <FieldRow>
        <DecimalField
          {...form.getNestedField(`lines.${index}.qty`)}
          flex
          label={t('purchasing.qty')}
          aria-label={t('purchasing.lineField', { field: t('purchasing.qty'), name })}
          suffix={formatUnit(line.unit)}
        />
        <DecimalField
          {...form.getNestedField(`lines.${index}.price`)}
          flex
          label={t('purchasing.price')}
          aria-label={t('purchasing.lineField', { field: t('purchasing.price'), name })}
          suffix={currency}
        />
      </FieldRow>
    </Column>
  );
}
