import type { BigSource } from 'big.js';
import { useState } from 'react';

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
  const [hasWrapped, setHasWrapped] = useState(false);
  return (
    <Row align="flex-start" justify="space-between" wrap>
      {metrics.map(({ label, value, color }, index) => {
        const isLast = index > 0 && index === metrics.length - 1;
        return (
          <Column
            key={label}
            gap="none"
            align={isLast && !hasWrapped ? 'flex-end' : 'flex-start'}
            onLayout={isLast ? (event) => setHasWrapped(event.nativeEvent.layout.y > 0) : undefined}
          >
            <Text variant="caption" color={labelColor}>
              {label}
            </Text>
            <Text variant="title" color={color} tabular>
              {value}
            </Text>
          </Column>
        );
      })}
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
