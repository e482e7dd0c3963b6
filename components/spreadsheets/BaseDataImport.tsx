import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MetricRow } from '@/components/common/Metrics';
import { BottomBar, goBack, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { useImportPreview } from '@/hooks/spreadsheets/useImportPreview';
import { useShareWorkbook } from '@/hooks/spreadsheets/useShareWorkbook';
import { useApiAction } from '@/hooks/useApiAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { formatNumber } from '@/lib/numbers';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';
import { getImportTemplate, type ImportKind, type ImportPreview, type ImportResult } from '@/services/generated';
import { uploadFile } from '@/services/upload';

import { ChooseFileScreen } from './ChooseFileScreen';
import { FileCard } from './FileCard';
import { IgnoredColumnsNotice } from './IgnoredColumnsNotice';
import { PreviewTable } from './PreviewTable';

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
