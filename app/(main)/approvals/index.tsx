import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '@/components/approvals/ApprovalCard';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useApprovalList } from '@/hooks/approvals/useApprovals';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { useSearch } from '@/hooks/useSearch';
import { formatMoney } from '@/lib/numbers';

const VIEWS = ['toDecide', 'requested', 'all'] as const;
const VIEW_FILTERS = {
  toDecide: { scope: 'received', status: 'pending' },
  requested: { scope: 'requested' },
  all: {},
} as const;

export default function ApprovalListScreen() {
  const { t } = useTranslation();
  const { baseCurrency, approvalThreshold } = useAccount().company;
  const canBeApprover = useHasRole('finance');
  const [view, setView] = useState<(typeof VIEWS)[number]>(canBeApprover ? 'toDecide' : 'requested');
  const search = useSearch();
  const query = useApprovalList({ ...VIEW_FILTERS[view], search: search.term });
  return (
    <Screen
      title={t('approvals.title')}
      header={
        <>
          {canBeApprover && (
            <SegmentedControl
              options={VIEWS.map((value) => ({ value, label: t(`approvals.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          )}
          <SearchField search={search} placeholder={t('approvals.searchPlaceholder')} />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={(approval) => <ApprovalCard approval={approval} />}
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{
          icon: 'check-decagram-outline',
          title: t(`approvals.emptyTitles.${view}`),
          message: t('approvals.emptyMessage', { threshold: formatMoney(approvalThreshold, baseCurrency) }),
        }}
      />
    </Screen>
  );
}
