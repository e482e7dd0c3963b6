import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MetricRow } from '@/components/common/Metrics';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { formatSignedNumber } from '@/lib/figures';
import { radius, spacing } from '@/lib/tokens';
import { formatQuantity } from '@/lib/units';
import type { MaterialRead } from '@/services/generated';

interface BalancePreviewProps {
  material: MaterialRead;
  /** The signed change that the form would post, or undefined while no quantity is typed. */
  change: Big | undefined;
}

/** The stock before and after the movement being typed, so that a wrong quantity is visible before it is saved. */
export function BalancePreview({ material, change }: BalancePreviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const after = change?.plus(material.onHand);
  const isLow = after?.lt(material.safetyStock) ?? false;
  const isNegative = after?.lt(0) ?? false;
  const lowColor = isNegative ? 'danger' : 'warning';
  return (
    <Column gap="xs" style={[styles.preview, { backgroundColor: colors.fill }]}>
      <MetricRow
        metrics={[
          { label: t('stock.onHand'), value: formatQuantity(material.onHand, material.unit) },
          { label: t('stock.change'), value: change ? formatSignedNumber(change) : '–' },
          {
            label: t(isNegative ? 'stock.shortBy' : 'stock.balanceAfter'),
            value: after ? formatQuantity(after.abs(), material.unit) : '–',
            color: isLow ? lowColor : 'text',
          },
        ]}
      />
      {isLow && !isNegative && (
        <Text variant="caption" color="warning" align="right">
          {t('stock.belowSafetyStock', { qty: formatQuantity(material.safetyStock, material.unit) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ preview: { padding: spacing.md, borderRadius: radius.input } });
