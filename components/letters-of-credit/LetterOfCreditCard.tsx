import { router } from 'expo-router';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card, Divider } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import { CountdownTag } from '@/components/trade/CountdownTag';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatDate } from '@/lib/dates';
import { CREDIT_WARNING_DAYS, getNextDeadline } from '@/lib/letters-of-credit';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { LetterOfCreditRead } from '@/services/generated';

import { CreditStatusTag } from './CreditStatusTag';

/** `Latest shipment 15 Mar`, or the date of the last step once no deadline remains. */
function formatNextDate(credit: LetterOfCreditRead): string {
  const field = getNextDeadline(credit) ?? (credit.paidDate ? 'paidDate' : 'presentedDate');
  return `${t(`credits.${field}`)} ${formatDate(credit[field] ?? credit.expiry)}`;
}

function CreditAlertTag({ credit }: { credit: LetterOfCreditRead }) {
  const { t } = useTranslation();
  const deadline = getNextDeadline(credit);
  if (credit.warnings.length > 0)
    return <StatusTag tone="danger" icon="alert-circle" label={t('credits.outsideTerms')} />;
  return deadline && <CountdownTag date={credit[deadline]} warningDays={CREDIT_WARNING_DAYS} />;
}

export function LetterOfCreditCard({ credit }: { credit: LetterOfCreditRead }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Card onPress={() => router.push(`/letters-of-credit/${credit.id}`)}>
      <Row gap="md" align="flex-start">
        {!isNarrow && <IconTile name="bank-outline" size={44} />}
        <Column gap="none" flex>
          <TitleRow title={credit.customerName} tag={<CreditStatusTag status={credit.status} />} />
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(credit.lcNo, credit.orderNo)}
          </Text>
          <Text weight="semibold" tabular>
            {formatMoney(credit.amount, credit.currency)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Text variant="secondary" flex>
          {formatNextDate(credit)}
        </Text>
        <CreditAlertTag credit={credit} />
      </Row>
    </Card>
  );
}

/** The compact form, for the documents of an order. */
export function LetterOfCreditRow({ credit }: { credit: LetterOfCreditRead }) {
  const needsAttention = credit.status === 'received' || credit.warnings.length > 0;
  return (
    <AmountRow
      leading={<IconTile name="bank-outline" tone="success" />}
      title={credit.lcNo}
      subtitle={formatNextDate(credit)}
      amount={formatMoney(credit.amount, credit.currency)}
      detail={needsAttention ? <CreditAlertTag credit={credit} /> : <CreditStatusTag status={credit.status} />}

      onPress={() => router.push(`/letters-of-credit/${credit.id}`)}
    />
  );
}
