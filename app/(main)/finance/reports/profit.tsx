import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, Legend } from '@/components/common/BarChart';
import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { MetricRow } from '@/components/common/Metrics';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { ColumnLabels } from '@/components/finance/ColumnLabels';
import { CostSheetRow } from '@/components/finance/CostSheetRow';
import { MonthRangeStepper } from '@/components/finance/MonthRangeStepper';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { useOrderProfitReport } from '@/hooks/finance/useReports';
import { mapItems } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { formatPeriod } from '@/lib/dates';
import { formatWholeAmount, getLossColor } from '@/lib/figures';
import { formatMoney, formatPercent } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import { exportOrderProfit, type OrderProfitReport } from '@/services/generated';

export default function OrderProfitScreen() {
  const { t } = useTranslation();
  // Without an endPeriod, the server ends the report with the last ship month of the orders in progress.
  const [range, setRange] = useState<{ endPeriod?: string; period?: string }>({});
  const [scope, setScope] = useState<'all' | 'finished'>('all');
  const filters = { ...range, finishedOnly: scope === 'finished' };
  const query = useOrderProfitReport(filters);
  const report = query.firstPage;
  const endPeriod = range.endPeriod ?? report?.months.at(-1)?.period;
  return (
    <Screen
      title={t('reports.profit')}
      actions={
        report && (
          <ExportButton
            name={t('reports.profit')}
            request={(options) => exportOrderProfit({ ...options, query: filters })}
          />
        )
      }
      header={
        endPeriod && (
          <>
            <SegmentedControl
              value={scope}
              onChange={setScope}
              options={[
                { value: 'all', label: t('reports.allOrders') },
                { value: 'finished', label: t('costs.final') },
              ]}
            />
            <MonthRangeStepper endPeriod={endPeriod} onChange={(value) => setRange({ endPeriod: value })} />
          </>
        )
      }
    >
      <PagedList
        query={mapItems(query, (sheet) => ({ ...sheet, id: sheet.orderId }))}
        layout="rows"
        header={
          report?.totals.orderCount ? (
            <ProfitSummary
              report={report}
              period={range.period}
              onSelect={(period) => setRange({ ...range, period })}
            />
          ) : null
        }
        empty={{ icon: 'finance', title: t('reports.noOrdersTitle'), message: t('reports.noOrdersMessage') }}
        renderItem={(sheet) => <CostSheetRow sheet={sheet} figure="profit" />}
      />
    </Screen>
  );
}

interface ProfitSummaryProps {
  report: OrderProfitReport;
  /** The selected month, if any. */
  period: string | undefined;
  onSelect: (period: string | undefined) => void;
}

function ProfitSummary({ report: { months, totals }, period, onSelect }: ProfitSummaryProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const selectedIndex = months.findIndex((month) => month.period === period);
  const { profit, revenue, totalCost, marginPct, provisionalCount } = months[selectedIndex] ?? totals;
  return (
    <>
      <Card>
        <HeadlineFigure label={joinDetails(t('reports.byShipDate'), period && formatPeriod(period))} value={profit} />
        <MetricRow
          metrics={[
            { label: t('costs.revenue'), value: formatWholeAmount(revenue) },
            { label: t('costs.totalCost'), value: formatWholeAmount(totalCost) },
            {
              label: t('costs.margin'),
              value: marginPct ? formatPercent(marginPct) : '–',
              color: getLossColor(profit),
            },
          ]}
        />
        <BarChart
          columns={months.map((month) => ({
            label: formatPeriod(month.period, 'shortMonth'),
            description: t('finance.chartColumn', {
              label: formatPeriod(month.period),
              amount: formatMoney(month.profit, baseCurrency),
            }),
            bars: [
              { value: Number(month.revenue), color: 'brandSoft' },
              { value: Number(month.profit), color: getLossColor(month.profit) ?? 'accent' },
            ],
          }))}
          selectedIndex={selectedIndex}
          onSelect={(index) => onSelect(index === selectedIndex ? undefined : months[index]?.period)}
        />
        <Legend
          items={[
            { label: t('costs.revenue'), color: 'brandSoft' },
            { label: t('costs.profit'), color: 'accent' },
          ]}
        />
        {provisionalCount > 0 && (
          <Text variant="caption">{t('reports.provisionalCount', { count: provisionalCount })}</Text>
        )}
      </Card>
      <ColumnLabels start={t('finance.order')} end={t('reports.profitAndMargin', { currency: baseCurrency })} />
    </>
  );
}
