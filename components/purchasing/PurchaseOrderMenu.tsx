import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { IconButton } from '@/components/common/Button';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showSnackbar } from '@/services/feedback';
import { cancelPurchaseOrder, closePurchaseOrder, type PurchaseOrderRead } from '@/services/generated';

/** The header's print button and menu. */
export function PurchaseOrderMenu({ purchaseOrder }: { purchaseOrder: PurchaseOrderRead }) {
  const { t } = useTranslation();
  const { id, poNo, allowedActions } = purchaseOrder;
  const closeSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="printer-outline"
        label={t('purchasing.print')}
        onPress={() => router.push(`/purchase-orders/${id}/print`)}
      />
      <ActionMenu
        title={poNo}
        actions={[
          allowedActions.includes('close') && {
            label: t('purchasing.close'),
            icon: 'package-variant-closed-check',
            onPress: closeSheet.open,
          },
          allowedActions.includes('cancel') && {
            label: t('purchasing.cancel'),
            icon: 'cancel',
            isDestructive: true,
            onPress: cancelSheet.open,
          },
        ]}
      />
      <ReasonSheet
        {...closeSheet}
        title={t('purchasing.close')}
        message={t('purchasing.closeMessage')}
        submitLabel={t('purchasing.close')}
        isDestructive={false}
        onSubmit={async (reason) => {
          await closePurchaseOrder({ path: { id }, body: { reason } });
          showSnackbar(t('purchasing.closed'));
        }}
      />
      <ReasonSheet
        {...cancelSheet}
        title={t('purchasing.cancel')}
        message={t('purchasing.cancelMessage')}
        submitLabel={t('purchasing.cancel')}
        onSubmit={async (reason) => {
          await cancelPurchaseOrder({ path: { id }, body: { reason } });
          showSnackbar(t('purchasing.cancelled'));
        }}
      />
    </>
  );
}
