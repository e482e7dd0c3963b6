import { StyleSheet } from 'react-native';

import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/lib/tokens';

/** `CNY 999,999.00`, the longest value that fits beside the button on a 320-point screen at full size. */
const MAX_FULL_SIZE_LENGTH = 14;

/** A running total, for the `footerStart` of a form. */
export function FooterFigure({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <Column gap="none" style={styles.figure}>
      <Text variant="caption" tabular>
        {label}
      </Text>
      <Text
        variant={value.length > MAX_FULL_SIZE_LENGTH ? 'body' : 'header'}
        weight="semibold"
        color={color}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '56%', maxWidth: '64%' } });
