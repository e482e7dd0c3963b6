import { Switch } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import type { FieldProps } from '@/hooks/useForm';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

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

/** A checkbox whose 44-point target overlaps the padding around it. */
export function Checkbox({ label, value, onChange }: FieldProps<boolean> & { label: string }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={{ padding: spacing.md, margin: -spacing.md }}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} color={value ? 'text' : 'secondary'} />
    </Touchable>
  );
}
