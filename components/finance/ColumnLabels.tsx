import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/tokens';

/** The headings of a list of `AmountRow`s. Place it last in the list's header. */
export function ColumnLabels({ start, end }: { start: string; end: string }) {
  return (
    <Row justify="space-between" style={{ paddingHorizontal: spacing.lg, marginBottom: -spacing.xs }}>
      <Text variant="caption">{start}</Text>
      <Text variant="caption" align="right" flex>
        {end}
      </Text>
    </Row>
  );
}
