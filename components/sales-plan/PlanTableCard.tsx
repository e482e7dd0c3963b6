import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatPeriod } from '@/lib/dates';
import { formatNumber } from '@/lib/numbers';
import { MIN_TOUCH_SIZE } from '@/lib/tokens';
import type { PlanFigures, SalesPlanRead } from '@/services/generated';

function formatFigures({ targetAmount, bookedAmount, shippedAmount }: PlanFigures): string[] {
  return [targetAmount, bookedAmount, shippedAmount].map((amount) => formatNumber(amount, 0));
}

function TableRow({ label, cells, ...textProps }: { label: string; cells: string[] } & TextProps) {
  const variant = useIsNarrowScreen() ? 'caption' : 'secondary';
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant={variant} color="text" style={styles.label} {...textProps}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          color="text"
          align="right"
          tabular
          flex
          numberOfLines={1}
          adjustsFontSizeToFit
          {...textProps}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

interface PlanTableCardProps {
  plan: SalesPlanRead;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PlanTableCard({ plan, selectedIndex, onSelect }: PlanTableCardProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <ListCard title={t('salesPlan.byMonth')} accessory={<Text variant="caption">{baseCurrency}</Text>}>
      <TableRow
        variant="caption"
        color="secondary"
        label={t('salesPlan.month')}
        cells={[t('salesPlan.target'), t('salesPlan.booked'), t('salesPlan.shipped')]}
      />
      {plan.months.map((month, index) => (
        <Touchable key={month.period} onPress={() => onSelect(index)}>
          <TableRow
            label={formatPeriod(month.period, 'shortMonth')}
            cells={formatFigures(month)}
            weight={index === selectedIndex ? 'semibold' : 'regular'}
          />
        </Touchable>
      ))}
      <TableRow label={t('common.total')} cells={formatFigures(plan.total)} weight="semibold" />
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE }, label: { minWidth: 40 } });
