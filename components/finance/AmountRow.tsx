import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/lib/tokens';

interface AmountRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  amount: string;
  amountColor?: ColorName;
  isVoided?: boolean;
  /** Shown under the amount: a caption or a tag. */
  detail?: ReactNode;
  onPress?: () => void;
}

/** A list row with a right-aligned amount. */
export function AmountRow({ amount, amountColor, isVoided, detail, ...rowProps }: AmountRowProps) {
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      trailing={
        <Column align="flex-end" style={{ flexShrink: 1, gap: 2 }}>
          <Text
            weight="semibold"
            color={isVoided ? 'secondary' : amountColor}
            align="right"
            tabular
            style={isVoided && { textDecorationLine: 'line-through' }}
          >
            {amount}
          </Text>
          {typeof detail === 'string' ? (
            <Text variant="caption" align="right" tabular>
              {detail}
            </Text>
          ) : (
            detail
          )}
        </Column>
      }
    />
  );
}
