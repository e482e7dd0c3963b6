import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';

import { HeadlineAmount } from '@/components/common/Metrics';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';

import { getLossColor } from './figures';

interface HeadlineFigureProps {
  label: string;
  value: BigSource;
  /** Defaults to the base currency. */
  currency?: string;
  /** Shown at the right of the label. */
  accessory?: ReactNode;
}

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
