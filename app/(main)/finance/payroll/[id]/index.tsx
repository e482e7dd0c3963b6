import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Avatar } from '@/components/common/Avatar';
import { Card, Divider } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { DetailRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { DeletePayrollRunButton } from '@/components/finance/DeletePayrollRunButton';
import { PayrollActionBar } from '@/components/finance/PayrollActionBar';
import { PayrollStatusTag } from '@/components/finance/PayrollStatusTag';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { usePayrollRun } from '@/hooks/finance/usePayroll';
import { toSinglePage } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { useSearch } from '@/hooks/useSearch';
import { formatFullDate, formatPeriod } from '@/lib/dates';
import { formatAmount, formatNumber } from '@/lib/numbers';
import { matchesSearch } from '@/lib/text-search';
import { formatPieces, joinDetails } from '@/lib/units';
import { exportPayrollRun, type PayrollRunRead } from '@/services/generated';

export default function PayrollRunScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { baseCurrency } = useAccount().company;
  const query = usePayrollRun(id);
  const search = useSearch();
  const run = query.data;
  return (
    <Screen
      title={run ? formatPeriod(run.period) : t('payroll.title')}
      actions={
        run && (
          <>
            <DeletePayrollRunButton run={run} />
            <ExportButton
              name={`${t('payroll.title')} ${run.runNo}`}
              request={(options) => exportPayrollRun({ ...options, path: { id } })}
            />
          </>
        )
      }
      header={run?.lines.length ? <SearchField search={search} placeholder={t('payroll.searchWorkers')} /> : null}
    >
      <PagedList
        query={toSinglePage(query, ({ lines }) =>
          lines
            .filter((line) => matchesSearch(search.term, line.workerName, line.workshopName))
            .map((line) => ({ ...line, id: line.workerId })),
        )}
        layout="rows"
        header={run && search.term === '' && <RunSummary run={run} />}
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{ icon: 'tray-remove', title: t('payroll.noOutputTitle'), message: t('payroll.noOutputMessage') }}
        renderItem={(line) => (
          <AmountRow
            leading={<Avatar name={line.workerName} size={36} />}
            title={line.workerName}
            subtitle={line.workshopName}
            amount={formatAmount(line.amount, baseCurrency)}
            detail={formatPieces(line.pieces)}
            onPress={() => router.push(`/finance/payroll/${id}/records?workerId=${line.workerId}`)}
          />
        )}
      />
      {run && <PayrollActionBar run={run} />}
    </Screen>
  );
}

function RunSummary({ run }: { run: PayrollRunRead }) {
  const { t } = useTranslation();
  return (
    <Card>
      <HeadlineFigure
        label={joinDetails(t('payroll.title'), run.runNo)}
        value={run.totalAmount}
        accessory={<PayrollStatusTag status={run.status} />}
      />
      <Divider />
      <DetailRow label={t('payroll.workers')} value={formatNumber(run.workerCount)} />
      <DetailRow label={t('payroll.pieces')} value={formatNumber(run.totalPieces)} />
      <DetailRow label={t('payroll.approvedOn')} value={run.approvedDate && formatFullDate(run.approvedDate)} />
      <DetailRow label={t('payroll.paidOn')} value={run.paidDate && formatFullDate(run.paidDate)} />
      <DetailRow
        label={t('payroll.cashBookEntry')}
        value={run.paymentId && t('common.open')}
        onPress={() => router.push(`/finance/entries/${run.paymentId}`)}
      />
    </Card>
  );
}
