import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/tokens';
import type { ImportPreview, ImportPreviewRow } from '@/services/generated';

/** The first rows of a file, as the server read them. */
export function PreviewTable({ preview: { headers, rows, createdCount, existingCount } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  // The status column is first, where it is visible without scrolling.
  const hasStatus = rows.some((row) => !row.isNew);
  const isTruncated = rows.length < createdCount + existingCount;
  return (
    <Card title={isTruncated ? t('spreadsheets.firstRows', { count: rows.length }) : t('spreadsheets.allRows')}>
      <ScrollView horizontal>
        <Row gap="none" align="flex-start">
          {hasStatus && (
            <PreviewColumn
              header={t('spreadsheets.status')}
              rows={rows}
              getText={(row) => t(row.isNew ? 'spreadsheets.newRows' : 'spreadsheets.existing')}
            />
          )}
          {headers.map((header, index) => (
            <PreviewColumn key={index} header={header} rows={rows} getText={(row) => row.cells[index]} />
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}

interface PreviewColumnProps {
  header: string;
  rows: ImportPreviewRow[];
  getText: (row: ImportPreviewRow) => string | undefined;
}

/** A blank cell shows a dash, because empty text has no height and would shift the cells below it. */
function PreviewColumn({ header, rows, getText }: PreviewColumnProps) {
  return (
    <Column gap="sm">
      <Text variant="caption" numberOfLines={1} style={styles.cell}>
        {header}
      </Text>
      <Divider />
      {rows.map((row, index) => (
        <Text
          key={index}
          variant="secondary"
          color={row.isNew ? 'text' : 'secondary'}
          numberOfLines={1}
          style={styles.cell}
        >
          {getText(row) || '–'}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { maxWidth: 200, paddingRight: spacing.lg } });
