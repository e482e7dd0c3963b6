import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatNumber } from '@/lib/numbers';
import { FINAL_PROCESS, formatProcess } from '@/lib/processes';
import type { ProcessProgress } from '@/services/generated';

/** One bar per process, against the ordered pieces. */
export function ProcessBars({ processes }: { processes: ProcessProgress[] }) {
  return (
    <Column>
      {processes.map(({ process, qty, progressPct }) => (
        <Row key={process} gap="md">
          <Text variant="secondary" numberOfLines={2} style={styles.label}>
            {formatProcess(process)}
          </Text>
          <Column flex>
            <ProgressBar
              label={formatProcess(process)}
              percent={Number(progressPct)}
              color={process === FINAL_PROCESS ? 'accent' : 'progress'}
            />
          </Column>
          <Text variant="secondary" color="text" weight="semibold" align="right" tabular style={styles.qty}>
            {formatNumber(qty)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { width: '37%' }, qty: { minWidth: 48 } });
