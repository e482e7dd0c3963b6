import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCreateRecord } from '@/hooks/useCreateRecord';
import { reportSubmissionError } from '@/services/approver-offer';
import { showSnackbar } from '@/services/feedback';
import { createOrder, type OrderCreate, type OrderRead, submitOrder, updateOrder } from '@/services/generated';

type SaveOrder = (body: OrderCreate, shouldSubmit: boolean, onSaved: () => void) => Promise<void>;

/**
 * Creates an order or updates `draft`, submits it if asked, and opens it. A refused submission leaves a saved draft,
 * so it is reported on the order's screen rather than in the form.
 */
export function useSaveOrder(draft: OrderRead | undefined): SaveOrder {
  const { t } = useTranslation();
  const create = useCreateRecord(createOrder);

  async function storeOrder(body: OrderCreate): Promise<OrderRead | undefined> {
    if (!draft) return (await create({ body })).record;
    return (await updateOrder({ path: { id: draft.id }, body: { ...body, version: draft.version } })).data;
  }

  function openOrder(order: OrderRead): void {
    if (draft) router.dismissTo(`/orders/${order.id}`);
    else router.replace(`/orders/${order.id}`);
  }

  async function submitAndOpenOrder(order: OrderRead): Promise<void> {
    try {
      const { stage, orderNo } = (await submitOrder({ path: { id: order.id } })).data;
      showSnackbar(t(stage === 'confirmed' ? 'orderEditor.confirmed' : 'orderEditor.sentForApproval', { orderNo }));
      openOrder(order);
    } catch (error) {
      openOrder(order);
      reportSubmissionError(error);
    }
  }

  return async (body, shouldSubmit, onSaved) => {
    const order = await storeOrder(body);
    onSaved();
    if (!order) {
      showSnackbar(t('orderEditor.queued'));
      if (router.canGoBack()) router.back();
      else router.replace('/orders');
    } else if (shouldSubmit) {
      await submitAndOpenOrder(order);
    } else {
      showSnackbar(t('orderEditor.draftSaved', { orderNo: order.orderNo }));
      openOrder(order);
    }
  };
}
