import { type ReactNode, use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseTextInput, type BaseTextInputProps } from '@/components/common/BaseTextInput';
import { IconButton } from '@/components/common/Button';
import { FocusedFieldContext } from '@/components/common/SheetScrollView';
import { Text } from '@/components/common/Text';
import type { FieldProps } from '@/hooks/useForm';
import { spacing } from '@/lib/tokens';

import { FieldFrame, type FieldFrameProps, useInputBoxStyle } from './FieldFrame';

interface TextFieldProps extends FieldProps<string>, FieldFrameProps, Omit<BaseTextInputProps, 'onBlur'> {
  /** A unit or currency after the text. */
  suffix?: string;
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  flex,
  suffix,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const boxStyle = useInputBoxStyle(error !== undefined, isFocused);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      isLabelHidden={isLabelHidden}
      flex={flex}
    >
      <View ref={boxRef} style={boxStyle}>
        <BaseTextInput
          aria-label={label}
          onFocus={() => {
            setIsFocused(true);
            setFocusedField(boxRef.current);
          }}
          onBlur={() => {
            setIsFocused(false);
            setFocusedField(null);
            // A field that is left blank is reported on submit, so that no error moves the control being pressed.
            if (inputProps.value !== '') onBlur?.();
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </FieldFrame>
  );
}

export function DecimalField(props: TextFieldProps) {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function IntegerField(props: TextFieldProps) {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} placeholder="name@company.com" {...props} />
  );
}

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  accessory: { marginRight: -spacing.sm },
});
