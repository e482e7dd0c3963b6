import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';
import { useFeedbackStore } from '@/stores/feedback';

const MAX_HEIGHT_RATIO = 0.8;

/** Shows the dialog that `confirmAction` requests. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive, resolve } = confirmation;

  function resolveConfirmation(isConfirmed: boolean): void {
    useFeedbackStore.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => resolveConfirmation(false)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, { maxHeight, backgroundColor: colors.card }]}
      >
        <Column role="alertdialog" aria-label={title} style={styles.content}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          {message ? (
            <ScrollView>
              <Text color="secondary">{message}</Text>
            </ScrollView>
          ) : null}
          <Row gap="md" style={styles.buttons}>
            <Button flex variant="outline" label={cancelLabel} onPress={() => resolveConfirmation(false)} />
            <Button
              flex
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </Row>
        </Column>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, padding: 20, borderRadius: radius.pill },
  content: { flexShrink: 1 },
  buttons: { marginTop: spacing.sm },
});
