import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { BarChart } from '@/components/common/BarChart';
import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { MetricRow } from '@/components/common/Metrics';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { ColumnLabels } from '@/components/finance/ColumnLabels';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { useStockValueReport } from '@/hooks/finance/useReports';
import { toSinglePage } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { calculateSharePct, formatWholeAmount } from '@/lib/figures';
import { formatAmount, formatMoney, formatNumber, formatPercent } from '@/lib/numbers';
import { formatQuantity, joinDetails } from '@/lib/units';
import { exportStockValue, type StockValueReport } from '@/services/generated';

const CHART_MATERIAL_COUNT = 4;

export default function StockValueScreen() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const query = useStockValueReport();
  const report = query.data;
  return (
    <Screen
      title={t('reports.stock')}
      actions={report && <ExportButton name={t('reports.stock')} request={exportStockValue} />}
    >
      <PagedList
        query={toSinglePage(query, ({ rows }) => rows.map((row) => ({ ...row, id: row.materialId })))}
        layout="rows"
        header={report?.rows.length ? <StockSummary report={report} /> : null}
        empty={{ icon: 'warehouse', title: t('reports.noStockTitle'), message: t('reports.noStockMessage') }}
        renderItem={(row) => (
          <AmountRow
            title={row.name}
            subtitle={joinDetails(
              row.code,
              `${formatQuantity(row.onHand, row.unit)} × ${formatNumber(row.avgCost, 4, 2)}`,
            )}
            amount={formatAmount(row.stockValue, baseCurrency)}
            detail={formatPercent(calculateSharePct(row.stockValue, report?.totalAmount ?? 0))}
            onPress={() => router.push(`/stock/${row.materialId}`)}
          />
        )}
      />
    </Screen>
  );
}

function StockSummary({ report }: { report: StockValueReport }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const topRows = report.rows.slice(0, CHART_MATERIAL_COUNT);
  return (
    <>
      <Card>
        <HeadlineFigure label={t('reports.stock')} value={report.totalAmount} />
        <MetricRow
          metrics={[
            { label: t('reports.fabric'), value: formatWholeAmount(report.fabricAmount) },
            { label: t('reports.trims'), value: formatWholeAmount(report.trimAmount) },
            { label: t('reports.materials'), value: formatNumber(report.rows.length) },
          ]}
        />
      </Card>
      <Card title={t('reports.topMaterials')}>
        <BarChart
          columns={topRows.map(({ code, name, stockValue }) => ({
            label: code,
            description: t('finance.chartColumn', { label: name, amount: formatMoney(stockValue, baseCurrency) }),
            bars: [{ value: Number(stockValue), color: 'brand' }],
          }))}
          onSelect={(index) => router.push(`/stock/${topRows[index]?.materialId}`)}
        />
      </Card>
      <ColumnLabels start={t('reports.material')} end={t('reports.valueIn', { currency: baseCurrency })} />
    </>
  );
}
