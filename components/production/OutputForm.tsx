import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getWorkerSource } from '@/components/base-data/record-sources';
import { WorkerPickerField } from '@/components/base-data/WorkerPickerField';
import { WorkshopPickerField } from '@/components/base-data/WorkshopPickerField';
import { Card } from '@/components/common/Card';
import { RecordSheet } from '@/components/common/RecordSheet';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { IntegerField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useOrderProduction } from '@/hooks/production/useProduction';
import { useRecordOutput } from '@/hooks/production/useRecordOutput';
import { useToday } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type Form, useForm } from '@/hooks/useForm';
import { ACTIVE_STAGES } from '@/lib/order-stages';
import { formatProcess, getProcessQty } from '@/lib/processes';
import type { WorkerRead } from '@/services/generated';

import { outputSchema, type OutputValues } from './output-form';
import { ProcessField } from './ProcessField';
import { type SavedOutput, SavedOutputScreen } from './SavedOutputScreen';

export function OutputForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const recordOutput = useRecordOutput();
  const workerSheet = useDisclosure();
  const [savedOutput, setSavedOutput] = useState<SavedOutput>();
  const initialValues: OutputValues = {
    orderId,
    workshopId: '',
    isOutsideFactory: false,
    workerId: '',
    process: '',
    qty: '',
    date: today,
  };
  const form: Form<OutputValues> = useForm({
    schema: outputSchema,
    initialValues,
    onSubmit: async ({ isOutsideFactory: _isOutsideFactory, ...fields }) => {
      const body = { ...fields, date };
      const result = await recordOutput(body, production);
      if (result) setSavedOutput({ ...body, record: result.record });
    },
  });
  const { values } = form;
  const production = useOrderProduction(values.orderId).data;
  // Output on an order that has ended is dated on or before its last day.
  const maxDate = production?.endedDate ?? today;
  const date = values.date > maxDate ? maxDate : values.date;
  const hasProducer = values.isOutsideFactory || values.workerId !== '';

  function selectWorker({ id, workshopId }: WorkerRead): void {
    form.setValues({ workerId: id, workshopId: values.workshopId || workshopId });
  }

  /** Keeps the order, workshop, process and date, and goes straight to choosing the next worker. */
  function startNextRecord(): void {
    form.reset({ ...values, workerId: '', qty: '' });
    setSavedOutput(undefined);
    if (!values.isOutsideFactory) workerSheet.open();
  }

  if (savedOutput) {
    return (
      <SavedOutputScreen
        output={savedOutput}
        production={production}
        onRecordAnother={startNextRecord}
        onVoided={() => setSavedOutput(undefined)}
      />
    );
  }
  return (
    // The other fields are context that is quick to choose again, so only a typed quantity is worth a question.
    <FormScreen form={{ ...form, isDirty: values.qty !== '' }} title={t('production.record')}>
      <Card>
        <OrderPickerField {...form.getField('orderId')} label={t('production.order')} stages={ACTIVE_STAGES} />
        <ProcessField
          {...form.getField('process')}
          usedProcesses={production?.processes.map(({ process }) => process) ?? []}
        />
      </Card>
      <Card>
        <WorkshopPickerField
          {...form.getField('workshopId')}
          label={t('production.workshop')}
          hint={values.isOutsideFactory ? t('production.outsideFactoryHint') : undefined}
          onSelect={({ id, isOutsideFactory }) => form.setValues({ workshopId: id, isOutsideFactory, workerId: '' })}
        />
        {!values.isOutsideFactory && (
          <WorkerPickerField
            {...form.getField('workerId')}
            label={t('production.worker')}
            workshopId={values.workshopId}
            onSelect={selectWorker}
          />
        )}

        <IntegerField
          {...form.getField('qty')}
          // Remounted for each workshop and worker, so that choosing one opens the keypad.
          key={values.workerId || values.workshopId}
          autoFocus={hasProducer && values.qty === ''}
          label={t('production.qty')}
          suffix={t('production.pieces')}
          hint={
            production && values.process
              ? t('production.recordedSoFar', {
                  process: formatProcess(values.process),
                  qty: getProcessQty(production.processes, values.process),
                  orderQty: production.order.totalQty,
                })
              : undefined
          }
        />
        <DateField {...form.getField('date')} value={date} label={t('common.date')} maxDate={maxDate} />
      </Card>
      <RecordSheet
        {...workerSheet}
        {...getWorkerSource(values.workshopId)}
        title={t('production.nextWorker')}
        onSelect={selectWorker}
      />
    </FormScreen>
  );
}
