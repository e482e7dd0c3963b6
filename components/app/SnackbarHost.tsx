import { useSegments } from 'expo-router';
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
  if (!snackbar) return null;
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
        wrapperStyle={{ bottom: isTabScreen ? TAB_SCREEN_BOTTOM_OFFSET : BOTTOM_OFFSET }}
        style={{ borderRadius: radius.card, marginHorizontal: spacing.lg }}
      >
        <Text color="onInverse">{snackbar.message}</Text>
      </Snackbar>
    </Portal>
  );
}
