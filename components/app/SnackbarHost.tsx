import { useSegments } from 'expo-router';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/lib/tokens';
import { useFeedbackStore } from '@/stores/feedback';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
// These clear a screen's bottom bar or floating button, and the tab bar, so that the next action stays reachable.
const BOTTOM_OFFSET = 76;
const TAB_SCREEN_BOTTOM_OFFSET = 138;

export function SnackbarHost() {
  const snackbar = useFeedbackStore((state) => state.snackbar);
  const isTabScreen = useSegments().some((segment) => segment === '(tabs)');
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  if (!snackbar) return null;
  // The keyboard covers the tab bar and the bottom inset, and a form's bottom bar rises above it.
  const wrapperStyle =
    keyboardHeight > 0
      ? { bottom: keyboardHeight + BOTTOM_OFFSET, paddingBottom: 0 }
      : { bottom: isTabScreen ? TAB_SCREEN_BOTTOM_OFFSET : BOTTOM_OFFSET };
  return (
    <Portal>
      <Snackbar
        key={snackbar.id}
        visible
        duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        action={snackbar.action}
        onDismiss={() =>
          useFeedbackStore.setState((state) => (state.snackbar === snackbar ? { snackbar: null } : state))
        }
        wrapperStyle={wrapperStyle}
        style={{ borderRadius: radius.card, marginHorizontal: spacing.lg }}
      >
        <Text color="onInverse">{snackbar.message}</Text>
      </Snackbar>
    </Portal>
  );
}
