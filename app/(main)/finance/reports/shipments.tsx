import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { IconTile } from '@/components/common/Icon';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useMonthShipments, useSalesByMonthReport } from '@/hooks/finance/useReports';
import { useAccount } from '@/hooks/useAccount';
import { formatDate, formatPeriod } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';

export default function MonthShipmentsScreen() {
  const { t } = useTranslation();
  const { period } = useLocalSearchParams<{ period: string }>();
  const { baseCurrency } = useAccount().company;
  const month = useSalesByMonthReport(period).data?.rows.find((row) => row.period === period);
  return (
    <Screen title={formatPeriod(period)}>
      <PagedList
        query={useMonthShipments(period)}
        layout="rows"
        header={
          month?.shipmentCount ? (
            <Card>
              <HeadlineFigure label={joinDetails(t('reports.shipped'), formatPieces(month.qty))} value={month.amount} />
            </Card>
          ) : null
        }
        empty={{ icon: 'ferry', title: t('reports.noShipmentsTitle'), message: t('reports.noShipmentsMessage') }}
        renderItem={(shipment) => (
          <AmountRow
            leading={<IconTile name="ferry" size={36} />}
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
