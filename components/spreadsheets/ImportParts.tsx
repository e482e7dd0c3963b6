/** The cards that both imports show. */
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Button } from '@/components/common/Button';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import { translateErrorDetail } from '@/services/api-errors';
import type { ImportIssue } from '@/services/generated';

export function FileCard({ name, onChange }: { name: string; onChange?: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="file-table-outline" tone="success" />
        <Text weight="semibold" numberOfLines={2} flex>
          {name}
        </Text>
        {onChange && <Button compact variant="text" label={t('spreadsheets.change')} onPress={onChange} />}
      </Row>
    </Card>
  );
}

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

export function IgnoredColumnsNotice({ columns }: { columns: string[] }) {
  const { t } = useTranslation();
  if (columns.length === 0) return null;
  return (
    <Notice
      tone="info"
      title={t('spreadsheets.ignoredColumns', { columns: columns.join(t('formats.listSeparator')) })}
    />
  );
}
