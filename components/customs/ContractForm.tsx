import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Button, IconButton } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { RecordSheet } from '@/components/common/RecordSheet';
import { Column, Row } from '@/components/common/Stack';
import { DateField } from '@/components/form/DateField';
import { finishCreate, finishUpdate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, IntegerField, TextField } from '@/components/form/TextField';
import { useMaterial } from '@/hooks/base-data/useBaseData';
import { useSampleList } from '@/hooks/samples/useSamples';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { shiftDate } from '@/lib/dates';
import { generateRecordId } from '@/lib/ids';
import { formatDecimalInput } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { formatUnit } from '@/lib/units';
import { decimal, integer, longText, requiredChoice, requiredText } from '@/lib/validation';
import { createCustomsContract, type CustomsContractRead, updateCustomsContract } from '@/services/generated';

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
    schema,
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

function LineFrame({ onRemove, children }: { onRemove: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="xs" align="flex-start">
        <Column gap="sm" flex>
          {children}
        </Column>
        <View style={styles.remove}>
          <IconButton icon="trash-can-outline" color="secondary" label={t('common.remove')} onPress={onRemove} />
        </View>
      </Row>
      <Divider />
    </>
  );
}

function MaterialLineFields({ materialId, qty }: { materialId: FieldProps<string>; qty: FieldProps<string> }) {
  const { t } = useTranslation();
  const unit = useMaterial(materialId.value).data?.unit;
  return (
    <>
      <MaterialPickerField {...materialId} label={t('customs.material')} />
      <DecimalField {...qty} label={t('customs.allowance')} suffix={unit && formatUnit(unit)} />
    </>
  );
}

function useSamples(search: string) {
  return useSampleList({ search });
}

/** A contract may be filed before its sample exists, so the style number is picked or typed. */
function StyleNoField(field: FieldProps<string>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <TextField
        {...field}
        label={t('customs.styleNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        accessory={
          <IconButton icon="magnify" color="secondary" label={t('customs.chooseStyle')} onPress={sheet.open} />
        }
      />
      <RecordSheet
        {...sheet}
        title={t('customs.chooseStyle')}
        useRecords={useSamples}
        describeRecord={(sample) => ({ label: sample.styleNo, description: sample.name })}
        onSelect={(sample) => field.onChange(sample.styleNo)}
      />
    </>
  );
}

// Centres the button on the first input, below its label.
const styles = StyleSheet.create({ remove: { marginTop: spacing.xl + 2, marginRight: -spacing.md } });
