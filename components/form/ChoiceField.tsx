import { Chip, ChipGroup } from '@/components/common/Chip';
import type { Option } from '@/components/common/OptionSheet';
import type { FieldProps } from '@/hooks/useForm';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface ChoiceFieldProps<Value extends string> extends FieldFrameProps, FieldProps<Value> {
  options: readonly Option<Value>[];
}

/** Chooses one of a few options with a single tap. */
export function ChoiceField<Value extends string>({
  value,
  onChange,
  onBlur: _onBlur,
  options,
  ...frame
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...frame}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
