import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { fontWeights } from '@/lib/tokens';

export interface BaseTextInputProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onChange' | 'onChangeText'
> {
  value: string;
  onChange: (text: string) => void;
}

/**
 * A text input that never writes back while the user types, because a controlled `value` interrupts pinyin
 * composition on iOS. A `value` that the user did not type (a reset or a prefill) remounts the input with that text.
 */
export function BaseTextInput({ value, onChange, style, ...props }: BaseTextInputProps) {
  const colors = useColors();
  const [input, setInput] = useState({ key: 0, initialText: value, typedText: value, lastValue: value });
  if (value !== input.lastValue) {
    const isTyped = value === input.typedText;
    setInput(
      isTyped
        ? { ...input, lastValue: value }
        : { key: input.key + 1, initialText: value, typedText: value, lastValue: value },
    );
  }
  return (
    <TextInput
      key={input.key}
      defaultValue={input.initialText}
      onChangeText={(text) => {
        setInput((current) => ({ ...current, typedText: text }));
        onChange(text);
      }}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...fontWeights.regular, flex: 1, alignSelf: 'stretch', minWidth: 0, fontSize: 15, padding: 0 },
});
