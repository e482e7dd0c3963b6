import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveBaseData } from '@/hooks/base-data/useSaveBaseData';
import { useColors } from '@/hooks/useColors';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { garmentSwatches, MIN_TOUCH_SIZE } from '@/lib/tokens';
import { optional, requiredText, text } from '@/lib/validation';
import { type ColourRead, createColour, updateColour } from '@/services/generated';

import { ArchiveButton } from './ArchiveButton';
import { ColourSwatch } from './ColourLabel';
import type { EditorSheetProps } from './SheetEditedListScreen';

const schema = z.object({ name: requiredText, chineseName: text, hex: optional(text) });

export function ColourSheet({ record, close }: EditorSheetProps<ColourRead>) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { name: record?.name ?? '', chineseName: record?.chineseName ?? '', hex: record?.hex ?? '' },
    onSubmit: useSaveBaseData<z.output<typeof schema>>(record, { create: createColour, update: updateColour }, close),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'baseData.colour.edit' : 'baseData.colour.add')}
      close={close}
      footerStart={record && <ArchiveButton record={record} update={updateColour} onDone={close} />}
    >
      <TextField {...form.getField('name')} label={t('baseData.colourName')} autoCapitalize="words" />
      <TextField {...form.getField('chineseName')} label={t('baseData.chineseName')} isOptional />
      <SwatchField {...form.getField('hex')} />
    </FormSheet>
  );
}

function SwatchField({ value, onChange }: FieldProps<string>) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <FieldFrame label={t('baseData.swatch')} isOptional>
      <Row gap="none" wrap role="radiogroup">
        {garmentSwatches.map((hex, index) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={t('baseData.swatchNumber', { number: index + 1 })}
            aria-checked={hex === value}
            onPress={() => onChange(hex === value ? '' : hex)}
            style={[styles.swatch, { borderColor: hex === value ? colors.text : colors.transparent }]}
          >
            <ColourSwatch hex={hex} size={32} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
