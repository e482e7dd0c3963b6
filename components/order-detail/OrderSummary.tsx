import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/common/Stack';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import { Touchable } from '@/components/common/Touchable';
import { OrderStageTag } from '@/components/orders/OrderStageTag';
import { useToday } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { countDaysBetween, formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

// The Incoterms C and D groups name the destination; the others name the origin.
function describeTradeTerms({ tradeTerms, portOfLoading, portOfDischarge }: OrderRead): string {
  if (tradeTerms === '' || tradeTerms.includes(' ')) return tradeTerms;
  return `${tradeTerms} ${/^[CD]/i.test(tradeTerms) ? portOfDischarge : portOfLoading}`.trim();
}

function describeShipDate(t: TFunction, order: OrderRead, today: string): string {
  if (order.stage === 'cancelled' && order.endedDate)
    return t('orderDetail.cancelledOn', { date: formatDate(order.endedDate) });
  if (order.shippedDate) return t('orderDetail.shippedOn', { date: formatDate(order.shippedDate) });
  const dueDate = order.balanceShipDate ?? order.shipDate;
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return t('orderDetail.shipsToday');
  return t(dayCount > 0 ? 'orderDetail.shipsIn' : 'orderDetail.shipOverdue', {
    date: formatDate(dueDate),
    count: Math.abs(dayCount),
  });
}

/** Who ordered what, and when it ships. */
export function OrderSummary({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const detailVariant = isNarrow ? 'caption' : 'secondary';
  const thumbnail = <StyleThumbnail photoId={order.coverPhotoId} size={isNarrow ? 44 : 60} />;
  const styleLine = joinDetails(
    order.styleNo && `${order.styleNo} ${order.styleName}`,
    order.customerPoNo && t('orderDetail.customerPo', { number: order.customerPoNo }),
  );
  return (
    <Row gap="md">
      {order.sampleId ? (
        <Touchable aria-label={t('orderDetail.openSample')} onPress={() => router.push(`/samples/${order.sampleId}`)}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <Column gap="none" flex>
        <TitleRow
          title={order.customerName}
          variant={isNarrow ? 'title' : 'header'}
          tag={<OrderStageTag stage={order.stage} />}
        />
        {styleLine ? (
          <Text variant={detailVariant} numberOfLines={1}>
            {styleLine}
          </Text>
        ) : null}
        <Text variant={detailVariant} numberOfLines={2}>
          {joinDetails(describeTradeTerms(order), describeShipDate(t, order, today))}
        </Text>
      </Column>
    </Row>
  );
}
