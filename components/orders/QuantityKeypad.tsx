import { selectionAsync } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import type { SizeMatrix } from '@/hooks/useSizeMatrix';
import { radius } from '@/lib/tokens';

const DIGIT_COLUMNS = [
  ['1', '4', '7', '00'],
  ['2', '5', '8', '0'],
  ['3', '6', '9'],
];
const KEY_HEIGHT = 46;
const KEY_GAP = 6;

interface KeyProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Key({ label, onPress, disabled, style, children }: KeyProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[styles.key, { backgroundColor: colors.card }, disabled && styles.disabledKey, style]}
    >
      {children}
    </Touchable>
  );
}

/** Edits the active cell of `matrix`. Mount it only while there is one. */
export function QuantityKeypad({ matrix }: { matrix: SizeMatrix }) {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = Math.max(useBottomInset(), KEY_GAP);
  const isFirstRow = useStore(matrix.store, (state) => state.activeCell?.colour === state.colours[0]);

  // The keypad stands in for the system keyboard: that one replaces it, and Android's back button hides it.
  useFocusEffect(
    useCallback(() => {
      Keyboard.dismiss();
      const keyboardSubscription = Keyboard.addListener('keyboardDidShow', () => matrix.selectCell(null));
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        matrix.selectCell(null);
        return true;
      });
      return () => {
        keyboardSubscription.remove();
        backSubscription.remove();
      };
    }, [matrix]),
  );

  return (
    <View
      role="group"
      aria-label={t('sizeMatrix.keypad')}
      style={[styles.keypad, { backgroundColor: colors.divider, paddingBottom }]}
    >
      {DIGIT_COLUMNS.map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map((digits) => (
            <Key key={digits} label={digits} onPress={() => matrix.typeDigits(digits)}>
              <Text variant="screenTitle" weight="medium" maxFontSizeMultiplier={1.3}>
                {digits}
              </Text>
            </Key>
          ))}
          {index === DIGIT_COLUMNS.length - 1 && (
            <Key label={t('sizeMatrix.hideKeypad')} onPress={() => matrix.selectCell(null)}>
              <Icon name="keyboard-close-outline" />
            </Key>
          )}
        </View>
      ))}
      <View style={styles.column}>
        <Key label={t('sizeMatrix.deleteDigit')} onPress={matrix.deleteDigit}>
          <Icon name="backspace-outline" />
        </Key>
        <Key label={t('sizeMatrix.copyRowAbove')} disabled={isFirstRow} onPress={matrix.copyRowAbove}>
          <Text variant="caption" weight="medium" color="text" align="center" maxFontSizeMultiplier={1.1}>
            {t('sizeMatrix.copyRowAbove')}
          </Text>
        </Key>
        <Key
          label={t('sizeMatrix.nextCell')}
          onPress={matrix.selectNextCell}
          style={[styles.tallKey, { backgroundColor: colors.text }]}
        >
          <Text weight="semibold" color="card" align="center" maxFontSizeMultiplier={1.3}>
            {t('sizeMatrix.nextCell')}
          </Text>
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', gap: KEY_GAP, padding: KEY_GAP },
  column: { flex: 1, gap: KEY_GAP },
  key: {
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  tallKey: { height: 2 * KEY_HEIGHT + KEY_GAP },
  disabledKey: { opacity: 0.4 },
});
