import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/common/BarChart';
import { Card, ListCard } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView, RoleGate } from '@/components/common/StateViews';
import { MonthRangeStepper } from '@/components/finance/MonthRangeStepper';
import { formatShortPeriod } from '@/components/finance/short-period';
import { TableRow } from '@/components/finance/TableRow';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { useSalesByMonthReport } from '@/hooks/finance/useReports';
import { useAccount, useToday } from '@/hooks/useAccount';
import { formatPeriod } from '@/lib/dates';
import { formatAmount, formatMoney, formatNumber } from '@/lib/numbers';
import { getPeriod } from '@/lib/periods';
import { exportSalesByMonth, type SalesByMonthReport, type SalesMonth } from '@/services/generated';

export default function SalesByMonthScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['finance']} title={t('reports.sales')}>
      <SalesByMonth />
    </RoleGate>
  );
}

function SalesByMonth() {
  const { t } = useTranslation();
  const [endPeriod, setEndPeriod] = useState(getPeriod(useToday()));
  const query = useSalesByMonthReport(endPeriod);
  return (
    <Screen
      title={t('reports.sales')}
      actions={
        query.data && (
          <ExportButton
            name={t('reports.sales')}
            request={(options) => exportSalesByMonth({ ...options, query: { endPeriod } })}
          />
        )
      }
      header={<MonthRangeStepper endPeriod={endPeriod} onChange={setEndPeriod} />}
    >
      <QueryView query={query}>
        {(report) => (
          <ScrollContent>
            {report.totalQty > 0 ? (
              <SalesReport report={report} />
            ) : (
              <EmptyListView
                icon="chart-bar"
                title={t('reports.noShipmentsTitle')}
                message={t('reports.noShipmentsMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function openMonth(month: SalesMonth | undefined): void {
  if (month) router.push(`/finance/reports/shipments?period=${month.period}`);
}

function SalesReport({ report: { rows, totalAmount, totalQty } }: { report: SalesByMonthReport }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <>
      <Card>
        <HeadlineFigure label={t('reports.shipped')} value={totalAmount} />
        <BarChart
          columns={rows.map(({ period, amount }) => ({
            label: formatPeriod(period, 'shortMonth'),
            description: t('finance.chartColumn', {
              label: formatPeriod(period),
              amount: formatMoney(amount, baseCurrency),
            }),
            bars: [{ value: Number(amount), color: 'brand' }],
          }))}
          onSelect={(index) => openMonth(rows[index])}
        />
      </Card>
      <ListCard>
        <TableRow
          variant="heading"
          cells={[t('reports.month'), t('reports.pieces'), t('reports.valueIn', { currency: baseCurrency })]}
        />
        {[...rows].reverse().map((month) => (
          <TableRow
            key={month.period}
            cells={[formatShortPeriod(month.period), formatNumber(month.qty), formatAmount(month.amount, baseCurrency)]}
            onPress={month.shipmentCount > 0 ? () => openMonth(month) : undefined}
          />
        ))}
        <TableRow
          variant="total"
          cells={[t('common.total'), formatNumber(totalQty), formatAmount(totalAmount, baseCurrency)]}
        />
      </ListCard>
    </>
  );
}
