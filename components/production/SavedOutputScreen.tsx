import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { BottomBar, goBack, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/lib/dates';
import { formatPercent } from '@/lib/numbers';
import { formatProcess } from '@/lib/processes';
import { spacing } from '@/lib/tokens';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderProductionRead, ProductionRecordRead } from '@/services/generated';

import { OrderRow } from './OrderRow';
import { ProcessBars } from './ProcessBars';
import { VoidOutputSheet } from './VoidOutputSheet';

export interface SavedOutput {
  process: string;
  qty: number;
  date: string;
  /** Undefined when the record was queued. */
  record: ProductionRecordRead | undefined;
}

interface SavedOutputScreenProps {
  output: SavedOutput;
  production: OrderProductionRead | undefined;
  onRecordAnother: () => void;
  /** Returns to the form with the voided values, for correction. */
  onVoided: () => void;
}

export function SavedOutputScreen({ output, production, onRecordAnother, onVoided }: SavedOutputScreenProps) {
  const { t } = useTranslation();
  const voidSheet = useDisclosure();
  const { record } = output;
  return (
    <Screen title={t('production.record')}>
      <ScrollContent>
        <Card style={styles.summary}>
          <IconTile
            name={record ? 'check-bold' : 'cloud-upload-outline'}
            tone={record ? 'success' : 'warning'}
            size={56}
          />
          <Column gap="xs" align="center" role="status">
            <Text variant="title">{t(record ? 'production.saved' : 'production.queued')}</Text>
            <Text variant="amount">{formatPieces(output.qty)}</Text>
            <Text variant="secondary" align="center">
              {joinDetails(
                record?.workerName ?? record?.workshopName,
                formatProcess(output.process),
                formatDate(output.date),
              )}
            </Text>
          </Column>
          {record && <Button variant="text" label={t('production.correct')} onPress={voidSheet.open} />}
        </Card>
        {record && production && (
          <Card style={styles.order}>
            <OrderRow
              order={production.order}
              trailing={<Text variant="header">{formatPercent(production.progressPct)}</Text>}
            />
            <ProcessBars processes={production.processes} />
          </Card>
        )}
        {!record && <PendingRecords operations={['createProductionRecord']} />}
      </ScrollContent>
      <BottomBar>
        <Button variant="outline" label={t('common.done')} onPress={goBack} />
        <Button flex icon="plus" label={t('production.recordAnother')} onPress={onRecordAnother} />
      </BottomBar>
      {record && <VoidOutputSheet {...voidSheet} record={record} onVoided={onVoided} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: spacing.xl },
  order: { paddingTop: spacing.xs, gap: 0 },
});
