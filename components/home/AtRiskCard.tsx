import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CardLink, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { useRiskDescriber } from '@/hooks/follow-up/useRiskDescriber';
import { useOrderList } from '@/hooks/orders/useOrders';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { joinDetails } from '@/lib/units';

const ROW_COUNT = 3;

/** Renders nothing while no order is at risk. */
export function AtRiskCard() {
  const { t } = useTranslation();
  const describeCause = useRiskDescriber();
  const isNarrow = useIsNarrowScreen();
  const page = useOrderList({ atRisk: true, limit: ROW_COUNT, includeTotals: true }).firstPage;
  if (!page?.totals?.orderCount) return null;
  return (
    <ListCard
      title={t('followUp.atRiskTitle')}
      accessory={
        <CardLink
          label={t('followUp.allCount', { count: page.totals.orderCount })}
          onPress={() => router.navigate('/orders?atRisk=true')}
        />
      }
    >
      {page.items.map((order) => (
        <ListRow
          key={order.id}
          leading={!isNarrow && <StyleThumbnail photoId={order.coverPhotoId} size={40} />}
          title={joinDetails(order.orderNo, order.customerName)}
          subtitle={joinDetails(
            ...order.risks.slice(0, 1).map(describeCause),
            order.risks.length > 1 && t('risks.more', { count: order.risks.length - 1 }),
          )}
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      ))}
    </ListCard>
  );
}
