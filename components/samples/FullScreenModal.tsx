import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

interface FullScreenModalProps {
  title: string;
  close: () => void;
  children: ReactNode;
}

/** A black screen over the app, for the camera and for photos. */
export function FullScreenModal({ title, close, children }: FullScreenModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: useColors().camera, paddingTop: insets.top, paddingBottom: insets.bottom };
  const isScreenFocused = useIsFocused();
  // The portal is above every screen, so it would cover one that a notification opens.
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <StatusBar style="light" />
      <Modal visible onDismiss={close} style={styles.modal} contentContainerStyle={styles.container}>
        <View role="dialog" aria-label={title} style={[styles.fill, surface]}>
          <Row gap="none" style={styles.titleBar}>
            <IconButton icon="close" color="onInverse" label={t('common.close')} onPress={close} />
            <Text variant="header" role="heading" color="onInverse" align="center" flex>
              {title}
            </Text>
          </Row>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper stretches the content for a `height` but not for `flex`.
  container: { height: '100%' },
  fill: { flex: 1 },
  titleBar: { minHeight: 52, paddingLeft: spacing.xs, paddingRight: spacing.xs + MIN_TOUCH_SIZE },
});
