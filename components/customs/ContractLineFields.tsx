import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { IconButton } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { RecordSheet } from '@/components/common/RecordSheet';
import { Column, Row } from '@/components/common/Stack';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useSampleList } from '@/hooks/samples/useSamples';
import { useFormMaterial } from '@/hooks/stock/useStock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type FieldProps } from '@/hooks/useForm';
import { spacing } from '@/lib/tokens';
import { formatUnit } from '@/lib/units';

export function LineFrame({ onRemove, children }: { onRemove: () => void; children: ReactNode }) {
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

export function MaterialLineFields({ materialId, qty }: { materialId: FieldProps<string>; qty: FieldProps<string> }) {
  const { t } = useTranslation();
  const unit = useFormMaterial(materialId.value)?.unit;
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
export function StyleNoField(field: FieldProps<string>) {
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
