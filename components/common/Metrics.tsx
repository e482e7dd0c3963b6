import type { BigSource } from 'big.js';
import { StyleSheet } from 'react-native';

import { formatAmount } from '@/lib/numbers';
import type { ColorName } from '@/lib/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Metric {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled figures spread across a card; they wrap when they do not fit. */
export function MetricRow({ metrics, labelColor }: { metrics: Metric[]; labelColor?: ColorName }) {
  return (
    <Row align="flex-start" wrap>
      {metrics.map(({ label, value, color }, index) => (
        <Column
          key={label}
          gap="none"
          style={index > 0 && index === metrics.length - 1 ? styles.lastMetric : styles.metric}
        >
          <Text variant="caption" color={labelColor}>
            {label}
          </Text>
          <Text variant="title" color={color} tabular>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** `99,999,999.99`, the longest amount that fits a card on a 320-point screen at full size. */
const MAX_FULL_SIZE_LENGTH = 13;

/** A card's headline amount, with a smaller currency code. */
export function HeadlineAmount({ value, currency, color }: { value: BigSource; currency: string; color?: ColorName }) {
  const amount = formatAmount(value, currency);
  return (
    <Text variant={amount.length > MAX_FULL_SIZE_LENGTH ? 'screenTitle' : 'amount'} color={color}>
      <Text variant="title" weight="bold" color={color} style={{ letterSpacing: 0 }}>
        {currency}{' '}
      </Text>
      {amount}
    </Text>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
  // The margin keeps it at the right edge when it wraps.
  lastMetric: { marginLeft: 'auto', alignItems: 'flex-end' },
});
