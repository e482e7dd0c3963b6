import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card, ListCard } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { AgeingChart } from '@/components/finance/AgeingChart';
import { ColumnLabels } from '@/components/finance/ColumnLabels';
import { OverdueCaption } from '@/components/finance/OverdueCaption';
import { TableRow } from '@/components/finance/TableRow';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { useAgeingReport } from '@/hooks/finance/useReports';
import { toSinglePage } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { calculateSharePct } from '@/lib/figures';
import { formatAmount, formatPercent } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import { type AgeingReport, exportReceivablesAgeing } from '@/services/generated';

export default function AgeingReportScreen() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const query = useAgeingReport();
  return (
    <Screen
      title={t('reports.ageing')}
      actions={query.data && <ExportButton name={t('reports.ageing')} request={exportReceivablesAgeing} />}
    >
      <PagedList
        query={toSinglePage(query, ({ rows }) => rows.map((row) => ({ ...row, id: row.partyId ?? '' })))}
        layout="rows"
        header={query.data?.rows.length ? <AgeingSummary report={query.data} /> : null}
        empty={{
          icon: 'chart-bar',
          title: t('ledger.receivable.emptyTitle'),
          message: t('ledger.receivable.emptyMessage'),
          action: {
            label: t('ledger.receivable.add'),
            onPress: () => router.push('/finance/entries/new?kind=receivable'),
          },
        }}
        renderItem={(row) => (
          <AmountRow
            title={row.partyName ?? t('finance.noParty')}
            subtitle={joinDetails(
              ...row.buckets.map(({ code, amount }) => Big(amount).gt(0) && t(`ledger.bucketNames.${code}`)),
            )}
            amount={formatAmount(row.amount, baseCurrency)}
            detail={<OverdueCaption amount={row.overdueAmount} currency={baseCurrency} />}
            onPress={() => router.push(`/finance/receivables${row.partyId ? `?partyId=${row.partyId}` : ''}`)}
          />
        )}
      />
    </Screen>
  );
}

function AgeingSummary({ report }: { report: AgeingReport }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const valueLabel = t('reports.valueIn', { currency: baseCurrency });
  return (
    <>
      <Card>
        <HeadlineFigure
          label={t('finance.customersOwe')}
          value={report.totalAmount}
          accessory={<OverdueCaption amount={report.overdueAmount} currency={baseCurrency} />}
        />
        <AgeingChart buckets={report.buckets} />
      </Card>
      <ListCard>
        <TableRow variant="heading" cells={[t('finance.daysOverdue'), t('reports.share'), valueLabel]} />
        {report.buckets.map(({ code, amount }) => (
          <TableRow
            key={code}
            cells={[
              t(`ledger.bucketNames.${code}`),
              formatPercent(calculateSharePct(amount, report.totalAmount)),
              formatAmount(amount, baseCurrency),
            ]}
            onPress={() => router.push(`/finance/receivables?bucket=${code}`)}
          />
        ))}
      </ListCard>
      <ColumnLabels start={t('finance.customer')} end={valueLabel} />
    </>
  );
}
