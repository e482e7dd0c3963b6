import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { AmountRow } from '@/components/finance/AmountRow';
import { useMonthShipments } from '@/hooks/finance/useReports';
import { useAccount } from '@/hooks/useAccount';
import { formatDate, formatPeriod } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';

export default function MonthShipmentsScreen() {
  const { t } = useTranslation();
  const { period } = useLocalSearchParams<{ period: string }>();
  const { baseCurrency } = useAccount().company;
  return (
    <Screen title={formatPeriod(period)}>
      <PagedList
        query={useMonthShipments(period)}
        layout="rows"
        empty={{ icon: 'ferry', title: t('reports.noShipmentsTitle'), message: t('reports.noShipmentsMessage') }}
        renderItem={(shipment) => (
          <AmountRow
            title={shipment.customerName}
            subtitle={joinDetails(shipment.shipmentNo, shipment.orderNo)}
            amount={formatMoney(shipment.baseAmount, baseCurrency)}
            detail={joinDetails(formatDate(shipment.date), formatPieces(shipment.totalQty))}
            onPress={() => router.push(`/shipments/${shipment.id}`)}
          />
        )}
      />
    </Screen>
  );
}
