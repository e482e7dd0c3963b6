import { useTranslation } from 'react-i18next';

import { ApprovalNotice } from '@/components/approvals/ApprovalNotice';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { formatTimestamp } from '@/lib/dates';
import type { Tone } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { AmendmentRead, AmendmentStatus } from '@/services/generated';

import { AmendmentChanges } from './AmendmentChanges';

const STATUS_TONES: Record<AmendmentStatus, Tone> = {
  pending: 'warning',
  applied: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function AmendmentCard({ amendment }: { amendment: AmendmentRead }) {
  const { t } = useTranslation();
  const { approval, status } = amendment;
  return (
    <Card
      title={t('amendments.numbered', { number: amendment.number })}
      accessory={<StatusTag label={t(`amendments.statuses.${status}`)} tone={STATUS_TONES[status]} />}
    >
      <Column gap="none">
        <Text>{amendment.reason}</Text>
        <Text variant="caption">
          {joinDetails(
            amendment.createdByName,
            formatTimestamp(amendment.createdAt),
            approval?.status === 'approved' && t('approvals.outcomes.approved', { name: approval.approverName }),
          )}
        </Text>
      </Column>
      <AmendmentChanges amendment={amendment} />
      <ApprovalNotice approval={approval} />
    </Card>
  );
}
