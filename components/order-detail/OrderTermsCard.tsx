import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CardLink, Divider } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { formatFullDate } from '@/lib/dates';
import { formatExchangeRate } from '@/lib/exchange-rates';
import { formatPercent } from '@/lib/numbers';
import type { OrderRead } from '@/services/generated';

export function OrderTermsCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const { id, depositPct, balanceShipDate } = order;
  return (
    <Card
      title={t('orderDetail.terms')}
      accessory={
        order.allowedActions.includes('edit_details') && (
          <CardLink label={t('common.edit')} onPress={() => router.push(`/orders/${id}/details`)} />
        )
      }
    >
      <DetailRow
        label={t('orderEditor.customer')}
        value={order.customerName}
        onPress={() => router.push(`/parties/${order.customerId}`)}
      />
      <DetailRow label={t('orderEditor.customerPoNo')} value={order.customerPoNo} />
      <DetailRow
        label={t('orderEditor.style')}
        value={order.styleNo && `${order.styleNo} ${order.styleName}`}
        onPress={() => router.push(`/samples/${order.sampleId}`)}
      />
      <DetailRow label={t('orderEditor.owner')} value={order.owner.name} />
      <DetailRow label={t('orderEditor.orderDate')} value={formatFullDate(order.orderDate)} />
      <DetailRow label={t('orderEditor.shipDate')} value={formatFullDate(order.shipDate)} />
      <DetailRow label={t('shipments.balanceShipDate')} value={balanceShipDate && formatFullDate(balanceShipDate)} />
      <DetailRow label={t('orderEditor.tradeTerms')} value={order.tradeTerms} />
      <DetailRow label={t('orderEditor.portOfLoading')} value={order.portOfLoading} />
      <DetailRow label={t('orderEditor.portOfDischarge')} value={order.portOfDischarge} />
      <DetailRow
        label={t('orderEditor.paymentMethod')}
        value={t(`orderEditor.paymentMethods.${order.paymentMethod}`)}
      />
      {depositPct !== null && Big(depositPct).gt(0) && (
        <DetailRow label={t('orderEditor.deposit')} value={formatPercent(depositPct)} />
      )}
      {order.currency !== baseCurrency && (
        <DetailRow label={t('common.exchangeRate')} value={formatExchangeRate(order.exchangeRate)} />
      )}
      <DetailRow
        label={t('orderDetail.repeatOf')}
        value={order.repeatOfOrderNo}
        onPress={() => router.push(`/orders/${order.repeatOfId}`)}
      />
      {order.amendmentCount > 0 && (
        <DetailRow
          label={t('amendments.historyTitle')}
          value={t('orderDetail.amendmentCount', { count: order.amendmentCount })}
          onPress={() => router.push(`/orders/${id}/amendments`)}
        />
      )}
      {order.notes ? (
        <>
          <Divider />
          <Text selectable>{order.notes}</Text>
        </>
      ) : null}
    </Card>
  );
}
