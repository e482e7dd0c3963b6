import { Switch } from 'react-native-paper';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import type { FieldProps } from '@/hooks/useForm';
import { MIN_TOUCH_SIZE } from '@/lib/tokens';

export function SwitchField({ label, hint, value, onChange }: FieldProps<boolean> & { label: string; hint?: string }) {
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column gap="none" flex>
        <Text weight="semibold">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      <Switch aria-label={label} color={useColors().progress} value={value} onValueChange={onChange} />
    </Row>
  );
}
