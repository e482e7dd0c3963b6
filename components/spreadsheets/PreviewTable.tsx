import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/tokens';
import type { ImportPreview } from '@/services/generated';

/** The first rows of a file, as the server read them. */
export function PreviewTable({ preview: { headers, rows, createdCount, existingCount } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const isTruncated = rows.length < createdCount + existingCount;
  return (
    <Card title={isTruncated ? t('spreadsheets.firstRows', { count: rows.length }) : t('spreadsheets.allRows')}>
      <ScrollView horizontal>
        <Row gap="none" align="flex-start">
          {[...headers, ''].map((header, columnIndex) => (
            <Column key={columnIndex} gap="sm">
              <Text variant="caption" numberOfLines={1} style={styles.cell}>
                {header || ' '}
              </Text>
              <Divider />
              {rows.map(({ cells, isNew }, rowIndex) => (
                <Text
                  key={rowIndex}
                  variant="secondary"
                  color={isNew ? 'text' : 'secondary'}
                  numberOfLines={1}
                  style={styles.cell}
                >
                  {[...cells, isNew ? '' : t('spreadsheets.existing')][columnIndex] || ' '}
                </Text>
              ))}
            </Column>
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { maxWidth: 200, paddingRight: spacing.lg } });
