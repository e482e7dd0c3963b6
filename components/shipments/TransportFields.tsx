import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { type FieldProps } from '@/hooks/useForm';
import { text } from '@/lib/validation';

export const transportSchema = z.object({ vessel: text, billOfLadingNo: text });

export function TransportFields({ getField }: { getField: (name: 'vessel' | 'billOfLadingNo') => FieldProps<string> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...getField('vessel')}
        label={t('shipments.vessel')}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional
      />
      <TextField
        {...getField('billOfLadingNo')}
        label={t('shipments.billOfLadingNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}
