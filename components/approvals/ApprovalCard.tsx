import { router } from 'expo-router';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatTimestamp } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { ApprovalRead } from '@/services/generated';

import { ApprovalHeading } from './ApprovalHeading';

export function ApprovalCard({ approval }: { approval: ApprovalRead }) {
  return (
    <Card onPress={() => router.push(`/approvals/${approval.id}`)}>
      <ApprovalHeading approval={approval} />
      <Row justify="space-between" wrap>
        <Text variant="title" tabular>
          {approval.amount !== null && formatMoney(approval.amount, approval.currency)}
        </Text>
        <Text variant="caption">{joinDetails(approval.requesterName, formatTimestamp(approval.createdAt))}</Text>
      </Row>
    </Card>
  );
}
