import { useTranslation } from 'react-i18next';

import { type IconName, IconTile } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import type { Tone } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { ApprovalRead, ApprovalStatus } from '@/services/generated';

export const APPROVAL_STATUS_TONES: Record<ApprovalStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
const DOCUMENT_ICONS: Record<ApprovalRead['entityType'], IconName> = {
  order: 'clipboard-text-outline',
  amendment: 'file-edit-outline',
  purchase_order: 'cart-outline',
};

/** The party, document and status of a request. */
export function ApprovalHeading({ approval }: { approval: ApprovalRead }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconTile name={DOCUMENT_ICONS[approval.entityType]} size={44} />
      <Column gap="none" flex>
        <TitleRow
          title={approval.partyName}
          tag={
            <StatusTag
              label={t(`approvals.statuses.${approval.status}`)}
              tone={APPROVAL_STATUS_TONES[approval.status]}
            />
          }
        />
        <Text variant="secondary">
          {joinDetails(t(`approvals.documentTypes.${approval.entityType}`), approval.documentNo)}
        </Text>
      </Column>
    </Row>
  );
}
