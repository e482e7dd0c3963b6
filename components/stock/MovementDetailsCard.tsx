import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useToday } from '@/hooks/useAccount';
import type { FieldProps } from '@/hooks/useForm';

interface MovementDetailsCardProps {
  date: FieldProps<string>;
  notes: FieldProps<string>;
  notesPlaceholder?: string;
}

export function MovementDetailsCard({ date, notes, notesPlaceholder }: MovementDetailsCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <DateField {...date} label={t('common.date')} maxDate={useToday()} />
      <TextField {...notes} label={t('common.notes')} placeholder={notesPlaceholder} isOptional />
    </Card>
  );
}
