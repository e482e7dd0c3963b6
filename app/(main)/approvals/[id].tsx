import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApprovalActions } from '@/components/approvals/ApprovalActions';
import { ApprovalDocument } from '@/components/approvals/ApprovalDocument';
import { ApprovalSummaryCard } from '@/components/approvals/ApprovalSummaryCard';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useApproval } from '@/hooks/approvals/useApprovals';

export default function ApprovalScreen() {
  const { t } = useTranslation();
  const query = useApproval(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('approvals.detailTitle')}>
      <QueryView query={query}>
        {(approval) => (
          <>
            <ScrollContent>
              <ApprovalSummaryCard approval={approval} />
              <ApprovalDocument approval={approval} />
            </ScrollContent>
            <ApprovalActions approval={approval} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
