import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { MetricRow } from '@/components/common/Metrics';
import { BottomBar, goBack, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useImportPreview } from '@/hooks/spreadsheets/useImportPreview';
import { useShareWorkbook } from '@/hooks/spreadsheets/useShareWorkbook';
import { useApiAction } from '@/hooks/useApiAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';
import { getImportTemplate, type ImportKind, type ImportPreview, type ImportResult } from '@/services/generated';
import { uploadFile } from '@/services/upload';

import { ChooseFileScreen } from './ChooseFileScreen';
import { FileCard, IgnoredColumnsNotice } from './ImportParts';

export function BaseDataImport({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const { fileStore } = useDeviceServices();
  const title = t(`spreadsheets.titles.${kind}`);
  const state = useImportPreview<ImportPreview>(kind);
  const shareTemplate = useShareWorkbook(t('spreadsheets.templateName', { title }), (options) =>
    getImportTemplate({ ...options, path: { kind } }),
  );
  const importFile = useApiAction((file: LocalFile) => uploadFile<ImportResult>(fileStore, `/imports/${kind}`, file), {
    onSuccess: ({ createdCount }) => {
      showSnackbar(t('spreadsheets.imported', { count: createdCount }));
      goBack();
    },
  });

  const { file, preview } = state;
  if (!file || !preview) {
    const templateButton = (
      <Button
        compact
        variant="outline"
        icon="share-variant-outline"
        label={t('spreadsheets.shareTemplate')}
        isLoading={shareTemplate.isPending}
        onPress={shareTemplate.run}
      />
    );
    return <ChooseFileScreen subject={kind} state={state} templateButton={templateButton} />;
  }
  const { createdCount, existingCount } = preview;
  return (
    <Screen title={title}>
      <ScrollContent>
        <FileCard name={file.name} onChange={state.chooseFile} />
        <Card>
          <MetricRow
            metrics={[
              { label: t('spreadsheets.newRows'), value: formatNumber(createdCount), color: 'success' },
              { label: t('spreadsheets.existingRows'), value: formatNumber(existingCount) },
              { label: t('common.total'), value: formatNumber(createdCount + existingCount) },
            ]}
          />
          {existingCount > 0 && <Text variant="caption">{t('spreadsheets.existingHint')}</Text>}
        </Card>
        <IgnoredColumnsNotice columns={preview.ignoredColumns} />
        <PreviewTable preview={preview} />
      </ScrollContent>
      <BottomBar>
        <Button
          flex
          label={
            createdCount > 0 ? t('spreadsheets.importRows', { count: createdCount }) : t('spreadsheets.nothingNew')
          }
          disabled={createdCount === 0}
          isLoading={importFile.isPending}
          onPress={() => importFile.run(file)}
        />
      </BottomBar>
    </Screen>
  );
}

function PreviewTable({ preview: { headers, rows, createdCount, existingCount } }: { preview: ImportPreview }) {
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
