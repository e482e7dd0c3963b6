import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { type Option, OptionSheet } from '@/components/common/OptionSheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from '@/hooks/useForm';
import { spacing } from '@/lib/tokens';

import { FieldFrame, type FieldFrameProps, useInputBoxStyle } from './FieldFrame';

export interface PickerFrameProps extends FieldFrameProps {
  placeholder?: string;
  disabled?: boolean;
}

interface PickerButtonProps extends PickerFrameProps {
  text: string | undefined;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
  /** Offered when the field is optional and has a value. */
  onClear?: () => void;
}

/** A field that opens a sheet. */
export function PickerButton({
  text,
  leading,
  icon = 'chevron-down',
  placeholder,
  disabled,
  onPress,
  onClear,
  ...frame
}: PickerButtonProps) {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle(frame.error !== undefined);
  const isClearable = frame.isOptional && text !== undefined && !disabled;
  return (
    <FieldFrame {...frame}>
      <View>
        <Touchable
          aria-label={frame.label}
          aria-valuetext={text}
          disabled={disabled}
          onPress={onPress}
          style={boxStyle}
        >
          {leading}
          <Text
            color={text && !disabled ? 'text' : 'secondary'}
            numberOfLines={1}
            flex
            style={[styles.text, isClearable && styles.clearableText]}
          >
            {text ?? placeholder ?? t('common.choose')}
          </Text>
          {!disabled && !isClearable && <Icon name={icon} size={20} color="secondary" />}
        </Touchable>
        {isClearable && onClear && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              color="secondary"
              label={`${t('common.clear')} ${frame.label}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

interface PickerFieldProps<Value extends string> extends PickerFrameProps, Omit<FieldProps<Value>, 'value'> {
  value: Value | '';
  options: readonly Option<Value>[];
  onClear?: () => void;
}

/** Chooses one of a fixed set of options. */
export function PickerField<Value extends string>({
  value,
  onChange,
  onBlur: _onBlur,
  options,
  ...frame
}: PickerFieldProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton {...frame} text={selectedOption?.label ?? (value || undefined)} onPress={sheet.open} />
      <OptionSheet {...sheet} title={frame.label} options={options} value={selectedOption?.value} onSelect={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 15 },
  clearableText: { marginRight: spacing.xl },
  clear: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
});
