import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import { translateErrorDetail } from '@/services/api-errors';
import type { ImportIssue } from '@/services/generated';

export function IssueList({ issues }: { issues: ImportIssue[] }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {issues.map((issue, index) => (
        <Column key={index} gap="none" style={{ paddingVertical: spacing.md }}>
          <Text weight="semibold">
            {joinDetails(t('spreadsheets.cell', { row: issue.row, column: issue.column }), issue.header, issue.sheet)}
          </Text>
          <Text variant="secondary">{translateErrorDetail(issue)}</Text>
        </Column>
      ))}
    </ListCard>
  );
}
