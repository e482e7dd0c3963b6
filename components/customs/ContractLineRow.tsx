import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { OptionalTouchable } from '@/components/common/Touchable';
import type { ContractLine } from '@/lib/customs';
import { spacing } from '@/lib/tokens';

export function ContractLineRow({ line, onPress }: { line: ContractLine; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <OptionalTouchable onPress={onPress} style={styles.row}>
      <Row>
        <Text weight="semibold" numberOfLines={2} flex>
          {line.name}
        </Text>
        {line.isBalanced ? (
          <StatusTag tone="success" label={t('customs.balanced')} />
        ) : (
          <StatusTag tone="warning" label={line.remainingText} />
        )}
      </Row>
      <ProgressBar label={line.name} percent={line.percent} color={line.isBalanced ? 'success' : 'progress'} />
      <Text variant="caption">{line.summary}</Text>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, paddingVertical: spacing.md } });
