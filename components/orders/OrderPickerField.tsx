import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { RecordSheet, type RecordSource } from '@/components/common/RecordSheet';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { PickerButton } from '@/components/form/PickerField';
import { getPickerText, type RecordFieldProps } from '@/components/form/RecordPickerField';
import { useOrderList } from '@/hooks/orders/useOrders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useOfflineFallback, useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { UNSHIPPED_STAGES } from '@/lib/order-filters';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderListItem, OrderReference, OrderStage } from '@/services/generated';
import { getOrderOptions } from '@/services/generated/@tanstack/react-query.gen';

interface OrderChoices {
  /** Defaults to every stage. */
  stages?: readonly OrderStage[];
  customerId?: string;
}

/** How pickers and filter chips list and describe orders. */
export function getOrderSource({ stages, customerId }: OrderChoices = {}): RecordSource<OrderListItem> {
  const descending = !stages?.every((stage) => UNSHIPPED_STAGES.includes(stage));
  return {
    useRecords: function useOrders(search) {
      const filters = { search, stage: stages && [...stages], customerId: customerId || undefined };
      return useOfflineFallback('sales_orders', useOrderList({ ...filters, descending }), filters);
    },
    describeRecord: (order) => ({
      label: getOrderLabel(order),
      description: joinDetails(
        order.styleNo,
        formatPieces(order.totalQty),
        t('orderList.ships', { date: order.shipDate }),
      ),
      leading: <StyleThumbnail photoId={order.coverPhotoId} size={40} />,
    }),
    emptyMessage: t('orderList.pickerEmpty'),
  };
}

function getOrderLabel(order: OrderReference): string {
  return joinDetails(order.orderNo, order.customerName);
}

export function OrderPickerField(props: RecordFieldProps<OrderListItem> & OrderChoices) {
  const { stages, customerId, value, onChange, onBlur: _onBlur, onSelect, ...frame } = props;
  const sheet = useDisclosure();
  const [pickedOrder, setPickedOrder] = useState<OrderListItem>();
  const isPicked = pickedOrder?.id === value;
  const presetOrder = useQuery({
    ...getOrderOptions({ path: { id: value } }),
    enabled: value !== '' && !isPicked,
  }).data;
  const order = useRecordOrOfflineCopy('sales_orders', value, isPicked ? pickedOrder : presetOrder);
  return (
    <>
      <PickerButton
        {...frame}
        text={getPickerText(value, order && getOrderLabel(order))}
        onPress={sheet.open}
        onClear={() => onChange('')}
      />
      <RecordSheet
        {...sheet}
        {...getOrderSource({ stages, customerId })}
        title={frame.label}
        selectedId={value}
        onSelect={(item) => {
          setPickedOrder(item);
          onChange(item.id);
          onSelect?.(item);
        }}
      />
    </>
  );
}
