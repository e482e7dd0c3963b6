import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, type ViewStyle } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import { spacing } from '@/lib/tokens';
import { queryClient } from '@/services/query-client';

import { FLOATING_BUTTON_CLEARANCE } from './Button';

/** Pull to refresh, which reloads every query in use. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.secondary}
      colors={[colors.accent]}
    />
  );
}

export function useContentPadding(hasFloatingButton = false): ViewStyle {
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg);
  return { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom };
}

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  hasFloatingButton?: boolean;
  children: ReactNode;
}

/** The scrolling column of cards on a screen, with pull to refresh. */
export function ScrollContent({ ref, hasFloatingButton, children }: ScrollContentProps) {
  return (
    <ScrollView
      ref={ref}
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentPadding(hasFloatingButton), { gap: spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}
