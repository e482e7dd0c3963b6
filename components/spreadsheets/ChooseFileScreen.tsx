import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { BottomBar, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import type { ImportPreviewState, ImportSubject } from '@/hooks/spreadsheets/useImportPreview';
import { getErrorResponse, translateError } from '@/services/api-errors';
import type { ImportIssue } from '@/services/generated';

import { FileCard } from './FileCard';
import { IssueList } from './IssueList';

interface ChooseFileScreenProps {
  subject: ImportSubject;
  state: ImportPreviewState<unknown>;
  templateButton?: ReactNode;
}

/** The import screen until a file has been read without errors. */
export function ChooseFileScreen({ subject, state, templateButton }: ChooseFileScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`spreadsheets.titles.${subject}`)}>
      <ScrollContent>
        {state.file ? (
          <FileCard name={state.file.name} />
        ) : (
          <Card>
            <EmptyListView
              icon="file-table-outline"
              title={t('spreadsheets.introTitle')}
              message={t('spreadsheets.introMessage')}
            />
          </Card>
        )}
        {state.error ? <ReadError error={state.error} /> : null}
        <Card title={t('spreadsheets.columnsTitle')}>
          <Text color="secondary">{t(`spreadsheets.requirements.${subject}`)}</Text>
          {templateButton}
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          flex
          icon="folder-open-outline"
          label={t(state.error ? 'spreadsheets.chooseAnother' : 'spreadsheets.chooseFile')}
          isLoading={state.isReading}
          onPress={state.chooseFile}
        />
      </BottomBar>
    </Screen>
  );
}

function ReadError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const response = getErrorResponse(error);
  if (response?.code !== 'import_invalid') {
    return <Notice tone="danger" title={t('spreadsheets.unreadable')} message={translateError(error)} />;
  }
  const { issues, issueCount } = response.params as { issues: ImportIssue[]; issueCount: number };
  return (
    <>
      <Notice
        tone="danger"
        title={t('spreadsheets.issues', { count: issueCount })}
        message={t('spreadsheets.issuesMessage')}
      />
      <IssueList issues={issues} />
      {issueCount > issues.length && (
        <Text variant="caption">{t('spreadsheets.moreIssues', { count: issueCount - issues.length })}</Text>
      )}
    </>
  );
}
