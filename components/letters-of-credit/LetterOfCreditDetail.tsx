import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { DocumentLedgerCard } from '@/components/finance/DocumentLedgerCard';
import { CountdownTag } from '@/components/trade/CountdownTag';
import { OrderLinkRow } from '@/components/trade/OrderLinkRow';
import { formatDate, formatFullDate } from '@/lib/dates';
import { CREDIT_WARNING_DAYS, type CreditDeadline, hasFinishedShipping } from '@/lib/letters-of-credit';
import { formatMoney, formatPercent } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import type { LetterOfCreditRead } from '@/services/generated';

import { CreditStatusTag } from './CreditStatusTag';

export function LetterOfCreditDetail({ credit }: { credit: LetterOfCreditRead }) {
  const { t } = useTranslation();
  const { shipmentDate, presentationDays: days, currency, orderCurrency } = credit;
  const invoicedAmount = formatMoney(credit.invoicedAmount, orderCurrency);
  const shipDate = formatDate(credit.orderShipDate);
  const warnings = credit.warnings.map((code) =>
    t(`credits.warnings.${code}`, { shipDate, currency, orderCurrency, invoicedAmount }),
  );
  return (
    <ScrollContent>
      {warnings.length > 0 && (
        <Notice
          tone="danger"
          title={t('credits.outsideTerms')}
          message={[...warnings, t('credits.askForAmendment')].join('\n')}
        />
      )}
      <Card>
        <HeadlineFigure
          label={credit.customerName}
          value={credit.amount}
          currency={currency}
          accessory={<CreditStatusTag status={credit.status} />}
        />
        <DetailRow label={t('credits.invoiced')} value={invoicedAmount} />
      </Card>
      {credit.presentedDate && <DocumentLedgerCard kind="cash_in" documentId={credit.orderId} canPay />}
      <ListCard title={t('credits.deadlines')}>
        <DeadlineRow
          credit={credit}
          deadline="latestShipDate"
          caption={hasFinishedShipping(credit) ? undefined : t('credits.orderShipDate', { date: shipDate })}
        />
        <DeadlineRow
          credit={credit}
          deadline="presentationDeadline"
          caption={
            shipmentDate
              ? t('credits.afterShipment', { days, date: formatDate(shipmentDate) })
              : t('credits.ifShippedLast', { days })
          }
        />
        <DeadlineRow credit={credit} deadline="expiry" />
      </ListCard>
      <ListCard>
        <OrderLinkRow {...credit} />
      </ListCard>
      <Card title={t('credits.details')}>
        <DetailRow label={t('credits.lcNo')} value={credit.lcNo} />
        <DetailRow label={t('credits.issuingBank')} value={credit.issuingBank} />
        <DetailRow label={t('credits.tolerance')} value={formatPercent(credit.tolerancePct)} />
        <DetailRow label={t('credits.receivedDate')} value={formatFullDate(credit.receivedDate)} />
        <DetailRow
          label={t('credits.presentedDate')}
          value={credit.presentedDate && formatFullDate(credit.presentedDate)}
        />
        <DetailRow label={t('credits.paidDate')} value={credit.paidDate && formatFullDate(credit.paidDate)} />
        <DetailRow label={t('common.notes')} value={credit.notes} />
      </Card>
    </ScrollContent>
  );
}

function DeadlineRow({
  credit,
  deadline,
  caption,
}: {
  credit: LetterOfCreditRead;
  deadline: CreditDeadline;
  caption?: string;
}) {
  const { t } = useTranslation();
  const isShipped = deadline === 'latestShipDate' && hasFinishedShipping(credit);
  return (
    <Column gap="none" style={{ paddingVertical: spacing.md }}>
      <Row>
        <Column gap="none" flex>
          <Text variant="secondary">{t(`credits.${deadline}`)}</Text>
          <Text variant="title">{formatFullDate(credit[deadline])}</Text>
        </Column>
        {isShipped && <StatusTag tone="info" label={t('credits.shipped')} />}
        {!isShipped && credit.presentedDate === null && (
          <CountdownTag date={credit[deadline]} warningDays={CREDIT_WARNING_DAYS} />
        )}
      </Row>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}
