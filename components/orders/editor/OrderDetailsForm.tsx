import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UserPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { finishUpdate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { buildDraftValues, orderDetailsSchema } from '@/lib/order-form';
import { type OrderRead, updateOrder } from '@/services/generated';

import { PortFields } from './PortFields';

/** Edits the fields of a confirmed order that need no amendment. */
export function OrderDetailsForm({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: orderDetailsSchema,
    initialValues: buildDraftValues(order),
    onSubmit: async (fields) => {
      await updateOrder({ path: { id: order.id }, body: { ...fields, version: order.version } });
      finishUpdate();
    },
  });
  return (
    <FormScreen form={form} title={t('orderEditor.editTitle', { orderNo: order.orderNo })}>
      <Card>
        <UserPickerField {...form.getField('ownerId')} label={t('orderEditor.owner')} />
        <TextField
          {...form.getField('customerPoNo')}
          label={t('orderEditor.customerPoNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
        <PortFields form={form} />
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
      {order.allowedActions.includes('amend') && (
        <Notice
          tone="neutral"
          title={t('errors.amendment_required')}
          onPress={() => router.replace(`/orders/${order.id}/amend`)}
        />
      )}
    </FormScreen>
  );
}
