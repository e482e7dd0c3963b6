import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { formatPrice } from '@/lib/numbers';
import { extractPricing } from '@/lib/order-pricing';
import type { OrderRead } from '@/services/generated';

/** The size matrix, with the usual unit price and any exceptions to it. */
export function OrderLinesCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const { unitPrice, sizePrices, cellPrices } = extractPricing(order.lines);
  const formatUnitPrice = (price: string) => t('orderDetail.perPiece', { price: formatPrice(price, order.currency) });
  const exceptions = [
    ...sizePrices.map(({ size, price }) => ({ label: t('orderDetail.size', { size }), price })),
    ...cellPrices.map(({ colour, size, price }) => ({ label: `${describeColour(colour).label} ${size}`, price })),
  ];
  return (
    <Card
      title={t('samples.coloursAndSizes')}
      accessory={unitPrice !== '' && <Text variant="secondary">{formatUnitPrice(unitPrice)}</Text>}
    >
      <SizeMatrixTable colours={order.colours} sizes={order.sizes} lines={order.lines} />
      {exceptions.length > 0 && <Divider />}
      {exceptions.map(({ label, price }) => (
        <DetailRow key={label} label={label} value={formatUnitPrice(price)} />
      ))}
    </Card>
  );
}
