/** The two ways to end an order. Both list what is still open first. */
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useApiAction } from '@/hooks/useApiAction';
import { showSnackbar } from '@/services/feedback';
import { advanceOrder, type OrderRead } from '@/services/generated';

import { OpenItemList } from './OpenItemList';

type EndOrderSheetProps = SheetControl & { order: OrderRead };

export function CloseOrderSheet({ order: { id, orderNo }, ...sheet }: EndOrderSheetProps) {
  const { t } = useTranslation();
  const closeOrder = useApiAction(() => advanceOrder({ path: { id }, body: { toStage: 'closed' } }), {
    successMessage: t('orderDetail.closed', { orderNo }),
    onSuccess: sheet.close,
  });
  return (
    <Sheet
      {...sheet}
      title={t('orderDetail.closeTitle', { orderNo })}
      footer={
        <Button label={t('orderDetail.actions.close')} isLoading={closeOrder.isPending} onPress={closeOrder.run} />
      }
    >
      <Text color="secondary">{t('orderDetail.endMessage')}</Text>
      <OpenItemList orderId={id} onNavigate={sheet.close} />
    </Sheet>
  );
}

export function CancelOrderSheet({ order: { id, orderNo }, ...sheet }: EndOrderSheetProps) {
  const { t } = useTranslation();

  async function cancelOrder(reason: string): Promise<void> {
    await advanceOrder({ path: { id }, body: { toStage: 'cancelled', reason } });
    showSnackbar(t('orderDetail.cancelled', { orderNo }));
  }

  return (
    <ReasonSheet
      {...sheet}
      title={t('orderDetail.cancelTitle', { orderNo })}
      message={t('orderDetail.endMessage')}
      submitLabel={t('orderDetail.actions.cancel')}
      onSubmit={cancelOrder}
    >
      <OpenItemList orderId={id} onNavigate={sheet.close} />
    </ReasonSheet>
  );
}
