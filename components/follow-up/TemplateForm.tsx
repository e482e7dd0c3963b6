import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { StatusTag } from '@/components/common/StatusTag';
import { finishUpdate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { IntegerField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { type TemplateStep, describeStepTiming, isLockedStep, sortTemplateSteps } from '@/lib/follow-up-template';
import { getStepName } from '@/lib/milestones';
import { integer } from '@/lib/validation';
import { type FollowUpTemplateOutput, replaceFollowUpTemplate } from '@/services/generated';

import { TemplateStepSheet } from './TemplateStepSheet';

const schema = z.object({
  leadTimeDays: integer({ positive: true, max: 365 }),
  steps: z.array(z.custom<TemplateStep>()),
});
const NEW_STEP: TemplateStep = { code: 'custom', name: '', offsetDays: -30, isCritical: false, isEnabled: true };

export function TemplateForm({ template }: { template: FollowUpTemplateOutput }) {
  const { t } = useTranslation();
  // The template as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(template);
  const [editedStep, setEditedStep] = useState<TemplateStep | null>(null);
  const form = useForm({
    schema,
    initialValues: { leadTimeDays: String(original.leadTimeDays), steps: original.steps },
    onSubmit: async (fields) => {
      await replaceFollowUpTemplate({ body: { ...fields, version: original.version } });
      finishUpdate();
    },
  });

  function replaceEditedStep(replacements: TemplateStep[]): void {
    const { steps } = form.values;
    const newSteps =
      editedStep === NEW_STEP
        ? [...steps, ...replacements]
        : steps.flatMap((step) => (step === editedStep ? replacements : step));
    form.setValues({ steps: sortTemplateSteps(newSteps) });
    setEditedStep(null);
  }

  return (
    <FormScreen form={form} title={t('followUpTemplate.title')}>
      <Notice tone="info" title={t('followUpTemplate.intro')} />
      <Card>
        <IntegerField
          {...form.getField('leadTimeDays')}
          label={t('followUpTemplate.leadTime')}
          hint={t('followUpTemplate.leadTimeHint')}
          suffix={t('followUpTemplate.days')}
        />
      </Card>
      <ListCard title={t('followUpTemplate.steps')}>
        {form.values.steps.map((step, index) => (
          <ListRow
            key={index}
            title={getStepName(step)}
            subtitle={describeStepTiming(step)}
            color={step.isEnabled ? 'text' : 'secondary'}
            trailing={<StepTag step={step} />}
            onPress={isLockedStep(step) ? undefined : () => setEditedStep(step)}
          />
        ))}
      </ListCard>
      <Button variant="text" icon="plus" label={t('followUp.addStep')} onPress={() => setEditedStep(NEW_STEP)} />
      {editedStep && (
        <TemplateStepSheet
          step={editedStep}
          onSave={(step) => replaceEditedStep([step])}
          onRemove={editedStep.code === 'custom' && editedStep !== NEW_STEP ? () => replaceEditedStep([]) : undefined}
          close={() => setEditedStep(null)}
        />
      )}
    </FormScreen>
  );
}

function StepTag({ step }: { step: TemplateStep }) {
  const { t } = useTranslation();
  if (isLockedStep(step)) return <Icon name="lock-outline" size={18} color="secondary" />;
  if (!step.isEnabled) return <StatusTag tone="neutral" label={t('followUpTemplate.off')} />;
  return step.isCritical ? <StatusTag tone="brand" icon="flag" label={t('followUp.critical')} /> : null;
}
