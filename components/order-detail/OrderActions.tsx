import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { BottomBar } from '@/components/common/Screen';
import type { OrderCommands } from '@/hooks/orders/useOrderCommands';
import { type OrderCommand, selectBarCommands } from '@/lib/order-commands';

const COMMAND_ICONS: Record<OrderCommand, IconName> = {
  review: 'check-decagram-outline',
  submit: 'send-outline',
  edit: 'pencil-outline',
  withdraw: 'undo',
  record_shipment: 'ferry',
  record_output: 'factory',
  amend: 'file-edit-outline',
  amendments: 'history',
  edit_details: 'pencil-outline',
  edit_bom: 'format-list-bulleted',
  proforma: 'file-document-outline',
  status_report: 'share-variant-outline',
  invoice: 'receipt-text-outline',
  packing_list: 'package-variant-closed',
  assign_task: 'account-arrow-right-outline',
  repeat: 'repeat',
  start_production: 'play-circle-outline',
  mark_shipped: 'flag-checkered',
  close: 'archive-check-outline',
  cancel: 'close-circle-outline',
};

export function OrderActionMenu({ orderNo, commands }: { orderNo: string; commands: OrderCommands }) {
  const { t } = useTranslation();
  const actions = commands.available.map((command) => ({
    label: t(`orderDetail.actions.${command}`),
    icon: COMMAND_ICONS[command],
    isDestructive: command === 'cancel',
    onPress: () => commands.run(command),
  }));
  return <ActionMenu title={orderNo} actions={actions} />;
}

/** Renders nothing when the user has no next step on the order. */
export function OrderActionBar({ commands: { available, run, isPending } }: { commands: OrderCommands }) {
  const { t } = useTranslation();
  const { primary, secondary } = selectBarCommands(available);
  if (!primary && !secondary) return null;
  return (
    <BottomBar>
      {secondary && (
        <Button
          variant="outline"
          flex={!primary}
          label={t(`orderDetail.actions.${secondary}`)}
          isLoading={isPending && !primary}
          onPress={() => run(secondary)}
        />
      )}
      {primary && (
        <Button
          flex
          icon={COMMAND_ICONS[primary]}
          label={t(`orderDetail.actions.${primary}`)}
          isLoading={isPending}
          onPress={() => run(primary)}
        />
      )}
    </BottomBar>
  );
}
