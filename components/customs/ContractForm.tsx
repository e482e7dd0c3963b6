import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/form/DateField';
import { finishCreate, finishUpdate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { GroupError } from '@/components/form/GroupError';
import { IntegerField, TextField } from '@/components/form/TextField';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { shiftDate } from '@/lib/dates';
import { generateRecordId } from '@/lib/ids';
import { formatDecimalInput } from '@/lib/numbers';
import { decimal, integer, longText, requiredChoice, requiredText } from '@/lib/validation';
import { createCustomsContract, type CustomsContractRead, updateCustomsContract } from '@/services/generated';

import { LineFrame, MaterialLineFields, StyleNoField } from './ContractLineFields';

const DEFAULT_VALIDITY_DAYS = 365;

// Each line also has a `key` for React, which parsing strips.
const schema = z.object({
  contractNo: requiredText,
  filingDate: requiredChoice,
  expiry: requiredChoice,
  materialAllowances: z.array(z.object({ materialId: requiredChoice, qty: decimal({ positive: true }) })),
  productAllowances: z.array(z.object({ styleNo: requiredText, qty: integer({ positive: true }) })),
  notes: longText,
});

function buildMaterialLine({ materialId = '', qty }: { materialId?: string; qty?: string } = {}) {
  return { key: generateRecordId(), materialId, qty: formatDecimalInput(qty) };
}

function buildProductLine({ styleNo = '', qty }: { styleNo?: string; qty?: number } = {}) {
  return { key: generateRecordId(), styleNo, qty: formatDecimalInput(qty) };
}

export function ContractForm({ contract }: { contract?: CustomsContractRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(createCustomsContract);
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(contract);
  const [initialValues] = useState(() => ({
    contractNo: original?.contractNo ?? '',
    filingDate: original?.filingDate ?? today,
    expiry: original?.expiry ?? shiftDate(today, DEFAULT_VALIDITY_DAYS),
    materialAllowances: original?.materialAllowances.map((line) => buildMaterialLine(line)) ?? [buildMaterialLine()],
    productAllowances: original?.productAllowances.map((line) => buildProductLine(line)) ?? [buildProductLine()],
    notes: original?.notes ?? '',
  }));
  const form = useForm({
    schema: schema.refine((fields) => fields.materialAllowances.length + fields.productAllowances.length > 0, {
      path: ['lines'],
      message: t('errors.customs_lines_required'),
    }),
    initialValues,
    onSubmit: async (fields) => {
      if (original) {
        await updateCustomsContract({ path: { id: original.id }, body: { ...fields, version: original.version } });
        return finishUpdate();
      }
      const { record } = await create({ body: fields });
      finishCreate(record && `/customs-contracts/${record.id}`);
    },
  });
  const { materialAllowances, productAllowances } = form.values;
  return (
    <FormScreen form={form} title={t(original ? 'customs.edit' : 'customs.add')}>
      <Card>
        <TextField
          {...form.getField('contractNo')}
          label={t('customs.contractNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField {...form.getField('filingDate')} label={t('customs.filingDate')} maxDate={today} />
        <DateField {...form.getField('expiry')} label={t('customs.expiry')} minDate={form.values.filingDate} />
      </Card>
      <Card title={t('customs.materials')}>
        <GroupError message={form.getNestedField('lines').error} />
        {materialAllowances.map((line, index) => (
          <LineFrame
            key={line.key}
            onRemove={() =>
              form.setValues({ materialAllowances: materialAllowances.filter((other) => other !== line) })
            }
          >
            <MaterialLineFields
              materialId={form.getNestedField(`materialAllowances.${index}.materialId`)}
              qty={form.getNestedField(`materialAllowances.${index}.qty`)}
            />
          </LineFrame>
        ))}
        <Button
          variant="text"
          icon="plus"
          label={t('customs.addMaterial')}
          onPress={() => form.setValues({ materialAllowances: [...materialAllowances, buildMaterialLine()] })}
        />
      </Card>
      <Card title={t('customs.products')}>
        {productAllowances.map((line, index) => (
          <LineFrame
            key={line.key}
            onRemove={() => form.setValues({ productAllowances: productAllowances.filter((other) => other !== line) })}
          >
            <StyleNoField {...form.getNestedField(`productAllowances.${index}.styleNo`)} />
            <IntegerField
              {...form.getNestedField(`productAllowances.${index}.qty`)}
              label={t('customs.allowedPieces')}
            />
          </LineFrame>
        ))}
        <Button
          variant="text"
          icon="plus"
          label={t('customs.addProduct')}
          onPress={() => form.setValues({ productAllowances: [...productAllowances, buildProductLine()] })}
        />
      </Card>
      <Card>
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
    </FormScreen>
  );
}
