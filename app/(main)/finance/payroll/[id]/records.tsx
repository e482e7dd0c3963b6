import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { usePayrollRecords, usePayrollRun } from '@/hooks/finance/usePayroll';
import { useAccount } from '@/hooks/useAccount';
import { formatDate, formatPeriod } from '@/lib/dates';
import { formatAmount, formatPrice } from '@/lib/numbers';
import { formatProcess } from '@/lib/processes';
import { formatPieces, joinDetails } from '@/lib/units';

export default function PayrollRecordsScreen() {
  const { t } = useTranslation();
  const { id, workerId } = useLocalSearchParams<{ id: string; workerId: string }>();
  const { baseCurrency } = useAccount().company;
  const run = usePayrollRun(id).data;
  const line = run?.lines.find((candidate) => candidate.workerId === workerId);
  return (
    <Screen title={line?.workerName ?? t('payroll.records')}>
      <PagedList
        query={usePayrollRecords(id, { workerId })}
        layout="rows"
        header={
          run &&
          line && (
            <Card>
              <HeadlineFigure
                label={joinDetails(formatPeriod(run.period), formatPieces(line.pieces))}
                value={line.amount}
              />
            </Card>
          )
        }
        empty={{ icon: 'tray-remove', title: t('payroll.noOutputTitle'), message: t('payroll.noOutputMessage') }}
        renderItem={(record) => (
          <AmountRow
            title={joinDetails(record.orderNo, formatProcess(record.process))}
            subtitle={joinDetails(
              formatDate(record.date),
              t('payroll.wageFormula', {
                pieces: formatPieces(record.qty),
                rate: formatPrice(record.pieceRate, baseCurrency),
              }),
            )}
            amount={formatAmount(record.amount, baseCurrency)}
            isVoided={record.voidedAt !== null}
            detail={record.voidedAt && t('finance.voided')}
            onPress={() => router.push(`/orders/${record.orderId}`)}
          />
        )}
      />
    </Screen>
  );
}
