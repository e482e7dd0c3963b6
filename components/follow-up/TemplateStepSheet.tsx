import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { IntegerField, TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import type { TemplateStep } from '@/lib/follow-up-template';
import { getStepName } from '@/lib/milestones';
import { integer, requiredText, text } from '@/lib/validation';

const DIRECTIONS = ['before', 'after'] as const;
const standardSchema = z.object({
  name: text,
  direction: z.enum(DIRECTIONS),
  dayCount: integer({ max: 365 }),
  isCritical: z.boolean(),
  isEnabled: z.boolean(),
});
const customSchema = standardSchema.extend({ name: requiredText });

interface TemplateStepSheetProps {
  step: TemplateStep;
  onSave: (step: TemplateStep) => void;
  onRemove?: () => void;
  close: () => void;
}

export function TemplateStepSheet({ step, onSave, onRemove, close }: TemplateStepSheetProps) {
  const { t } = useTranslation();
  const isCustom = step.code === 'custom';
  const form = useForm({
    schema: isCustom ? customSchema : standardSchema,
    initialValues: {
      name: step.name,
      direction: step.offsetDays > 0 ? 'after' : 'before',
      dayCount: String(Math.abs(step.offsetDays)),
      isCritical: step.isCritical,
      isEnabled: step.isEnabled,
    },
    onSubmit: async ({ direction, dayCount, ...fields }) =>
      onSave({ ...fields, code: step.code, offsetDays: direction === 'before' ? -dayCount : dayCount }),
  });
  return (
    <FormSheet
      form={form}
      title={getStepName(step) || t('followUp.addStep')}
      submitLabel={t('common.done')}
      close={close}
    >
      {isCustom && <TextField {...form.getField('name')} label={t('followUp.stepName')} />}
      {step.code !== 'balance_received' && (
        <>
          <ChoiceField
            {...form.getField('direction')}
            label={t('followUpTemplate.due')}
            options={DIRECTIONS.map((value) => ({ value, label: t(`followUpTemplate.${value}`) }))}
          />
          <IntegerField
            {...form.getField('dayCount')}
            label={t('followUpTemplate.dayCount')}
            suffix={t('followUpTemplate.days')}
          />
          <SwitchField
            {...form.getField('isCritical')}
            label={t('followUp.critical')}
            hint={t('followUp.criticalHint')}
          />
        </>
      )}
      {!isCustom && <SwitchField {...form.getField('isEnabled')} label={t('followUpTemplate.enabled')} />}
      {onRemove && <Button compact variant="danger" label={t('followUpTemplate.removeStep')} onPress={onRemove} />}
    </FormSheet>
  );
}
