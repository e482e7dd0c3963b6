import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { HeadlineAmount } from '@/components/common/Metrics';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { formatTimestamp } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { ApprovalDetail } from '@/services/generated';

import { APPROVAL_STATUS_TONES, ApprovalHeading } from './ApprovalHeading';

export function ApprovalSummaryCard({ approval }: { approval: ApprovalDetail }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const { status, amount, baseAmount, currency, decidedAt } = approval;
  const currentAmount = approval.amendment ? amount : (approval.order ?? approval.purchaseOrder)?.totalAmount;
  return (
    <Card>
      <ApprovalHeading approval={approval} />
      <Column gap="none">
        {amount !== null && <HeadlineAmount value={amount} currency={currency} />}
        {baseAmount !== null && currency !== baseCurrency && (
          <Text variant="secondary">{formatMoney(baseAmount, baseCurrency)}</Text>
        )}
        <Text variant="secondary">
          {t('approvals.requestedBy', { name: approval.requesterName, time: formatTimestamp(approval.createdAt) })}
        </Text>
      </Column>
      {status !== 'pending' && (
        <Notice
          tone={APPROVAL_STATUS_TONES[status]}
          title={joinDetails(
            t(`approvals.outcomes.${status}`, { name: approval.approverName }),
            decidedAt && formatTimestamp(decidedAt),
          )}
          message={approval.comment}
        />
      )}
      {currentAmount !== amount && <Notice tone="neutral" title={t('approvals.changedSince')} />}
    </Card>
  );
}
