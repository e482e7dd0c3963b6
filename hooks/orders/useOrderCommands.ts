import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useApiAction } from '@/hooks/useApiAction';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import { listOrderCommands, type OrderCommand } from '@/lib/order-commands';
import { formatPieces } from '@/lib/units';
import { reportSubmissionError } from '@/services/approver-offer';
import { confirmAction, showSnackbar } from '@/services/feedback';
import { advanceOrder, type OrderRead, type OrderStage, submitOrder, withdrawOrder } from '@/services/generated';

export interface OrderCommands {
  available: OrderCommand[];
  run: (command: OrderCommand) => void;
  /** True while a stage change is being sent. */
  isPending: boolean;
  closeSheet: Disclosure;
  cancelSheet: Disclosure;
}

export function useOrderCommands(order: OrderRead): OrderCommands {
  const { t } = useTranslation();
  const { id, orderNo } = order;
  const path = { id };
  const closeSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const submit = useApiAction(() => submitOrder({ path }), {
    onSuccess: ({ data }) =>
      showSnackbar(
        t(data.stage === 'confirmed' ? 'orderEditor.confirmed' : 'orderEditor.sentForApproval', { orderNo }),
      ),
    onError: reportSubmissionError,
  });
  const withdraw = useApiAction(() => withdrawOrder({ path }), {
    successMessage: t('orderDetail.withdrawn', { orderNo }),
  });
  const advance = useApiAction((toStage: OrderStage) => advanceOrder({ path, body: { toStage } }), {
    onSuccess: (_, stage) => showSnackbar(t('orderDetail.stageChanged', { orderNo, stage: t(`orderStages.${stage}`) })),
  });

  async function confirmAndRun(
    command: 'submit' | 'start_production' | 'mark_shipped',
    runAction: () => void,
  ): Promise<void> {
    const quantities = { shipped: formatPieces(order.shippedQty), ordered: formatPieces(order.totalQty) };
    const isConfirmed = await confirmAction({
      title: t(`orderDetail.confirmations.${command}.title`, { orderNo }),
      message: t(`orderDetail.confirmations.${command}.message`, quantities),
      confirmLabel: t(`orderDetail.actions.${command}`),
    });
    if (isConfirmed) runAction();
  }

  const handlers: Record<OrderCommand, () => void> = {
    review: () => router.push(`/approvals/${order.approval?.id}`),
    submit: () => confirmAndRun('submit', submit.run),
    edit: () => router.push(`/orders/${id}/edit`),
    withdraw: withdraw.run,
    record_shipment: () => router.push(`/shipments/new?orderId=${id}`),
    record_output: () => router.push(`/production/new?orderId=${id}`),
    amend: () => router.push(`/orders/${id}/amend`),
    amendments: () => router.push(`/orders/${id}/amendments`),
    edit_details: () => router.push(`/orders/${id}/details`),
    edit_bom: () => router.push(`/orders/${id}/bom`),
    proforma: () => router.push(`/orders/${id}/proforma`),
    status_report: () => router.push(`/orders/${id}/status-report`),
    invoice: () => router.push(`/trade-docs/new-invoice?orderId=${id}`),
    packing_list: () => router.push(`/trade-docs/new-packing-list?orderId=${id}`),
    assign_task: () => router.push(`/tasks/new?orderId=${id}`),
    repeat: () => router.push(`/orders/new?repeatOfId=${id}`),
    start_production: () => confirmAndRun('start_production', () => advance.run('in_production')),
    mark_shipped: () => confirmAndRun('mark_shipped', () => advance.run('shipped')),
    close: closeSheet.open,
    cancel: cancelSheet.open,
  };

  return {
    available: listOrderCommands(order, useAccount().user.role),
    run: (command) => handlers[command](),
    isPending: submit.isPending || withdraw.isPending || advance.isPending,
    closeSheet,
    cancelSheet,
  };
}
