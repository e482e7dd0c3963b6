import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/components/common/Notice';
import { finishUpdate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { BomEditor } from '@/components/samples/BomEditor';
import { useForm } from '@/hooks/useForm';
import { bomSchema } from '@/lib/bom';
import { type OrderRead, updateOrder } from '@/services/generated';

const schema = z.object({ bom: bomSchema });

export function OrderBomForm({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { bom: order.bom },
    onSubmit: async ({ bom }) => {
      await updateOrder({ path: { id: order.id }, body: { bom, version: order.version } });
      finishUpdate();
    },
  });
  // A line that was copied from the sample may be limited to a colour or size that was not ordered.
  const colours = [...new Set([...order.colours, ...order.bom.flatMap((line) => line.colours)])];
  const sizes = [...new Set([...order.sizes, ...order.bom.flatMap((line) => line.sizes)])];
  return (
    <FormScreen form={form} title={t('orderEditor.editTitle', { orderNo: order.orderNo })}>
      <BomEditor {...form.getField('bom')} colours={colours} sizes={sizes} />
      {order.sampleId !== null && (
        <Notice tone="neutral" title={t('orderEditor.bomHint', { orderNo: order.orderNo })} />
      )}
    </FormScreen>
  );
}
