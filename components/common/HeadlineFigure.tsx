import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { getLossColor } from '@/lib/figures';

import { HeadlineAmount } from './Metrics';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeadlineFigureProps {
  label: string;
  value: BigSource;
  /** Defaults to the base currency. */
  currency?: string;
  /** Shown at the right of the label. */
  accessory?: ReactNode;
}

/** A card's main amount under its label. A negative amount is red. */
export function HeadlineFigure({ label, value, currency, accessory }: HeadlineFigureProps) {
  const { baseCurrency } = useAccount().company;
  return (
    <Column gap="none">
      <Row>
        <Text variant="caption" flex>
          {label}
        </Text>
        {accessory}
      </Row>
      <HeadlineAmount value={value} currency={currency ?? baseCurrency} color={getLossColor(value)} />
    </Column>
  );
}
