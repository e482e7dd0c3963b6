import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';

import { IconButton } from './Button';
import { SheetScrollView } from './SheetScrollView';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.9;
const LIST_HEIGHT_RATIO = 0.85;

export interface SheetControl {
  isOpen: boolean;
  close: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** Fixed content under the title, such as a search field. */
  header?: ReactNode;
  /** Fixed content at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A tall sheet whose `children` do their own scrolling. */
  isList?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It renders outside its screen, so `children` cannot use navigation hooks; `router` works. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ close, title, header, footer, isList, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const windowHeight = useWindowDimensions().height;
  // In points: on iOS, Paper applies maxHeight to an inner view, where a percentage refers to the sheet's own height.
  const size = isList ? { height: windowHeight * LIST_HEIGHT_RATIO } : { maxHeight: windowHeight * MAX_HEIGHT_RATIO };
  const isScreenFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);
  // The portal is above every screen, so the sheet would cover one that is opened from it.
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={close}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.modal}
        contentContainerStyle={size}
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={isList ? styles.fill : styles.shrink}>
          <View role="dialog" aria-label={title} style={[styles.surface, isList && styles.fill, surface]}>
            <Row style={styles.titleBar}>
              <Text variant="header" role="heading" numberOfLines={2} flex>
                {title}
              </Text>
              <IconButton icon="close" color="secondary" label={t('common.close')} onPress={close} />
            </Row>
            {header ? <Column style={styles.header}>{header}</Column> : null}
            {isList ? <View style={styles.fill}>{children}</View> : <SheetScrollView>{children}</SheetScrollView>}
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  surface: { flexShrink: 1, borderTopLeftRadius: radius.pill, borderTopRightRadius: radius.pill },
  titleBar: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
