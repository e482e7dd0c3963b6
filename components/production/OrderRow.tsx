import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderReference } from '@/services/generated';

/** An order's style, customer and number. Pressing it opens the order. */
export function OrderRow({ order, trailing }: { order: OrderReference; trailing?: ReactNode }) {
  const hasThumbnail = !useIsNarrowScreen() || !trailing;
  return (
    <ListRow
      leading={hasThumbnail && <StyleThumbnail photoId={order.coverPhotoId} size={44} />}
      title={order.customerName}
      subtitle={joinDetails(order.orderNo, order.styleNo, formatPieces(order.totalQty))}
      trailing={trailing}
      hasChevron={!trailing}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
