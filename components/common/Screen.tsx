import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsTabScreenContext, useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Goes back, or to Home when the screen was opened directly by a link or a notification. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenProps {
  title: string;
  /** A tab's root screen has a large title and no back button. */
  isTab?: boolean;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Fixed content under the title: a search field, chips, segments or tabs. */
  header?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function Screen({ title, isTab = false, actions, header, onBack = goBack, children }: ScreenProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View style={{ backgroundColor: colors.card, paddingTop: insets.top }}>
        <Row gap="none" style={[styles.titleBar, isTab && styles.tabTitleBar]}>
          {!isTab && (
            <View style={styles.side}>
              <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
            </View>
          )}
          <Text variant={isTab ? 'screenTitle' : 'header'} role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <View style={[styles.side, styles.actions, { minWidth: actionsWidth }]}>
            <Row gap="none" onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
              {actions}
            </Row>
          </View>
        </Row>
        {header ? (
          <Column gap="sm" style={styles.header}>
            {header}
          </Column>
        ) : null}
      </View>
      <OfflineBanner />
      <IsTabScreenContext value={isTab}>
        <View style={styles.screen}>{children}</View>
      </IsTabScreenContext>
    </View>
  );
}

export interface BottomBarProps {
  above?: ReactNode;
  /** False when something below the bar, such as a keypad, clears the home indicator instead. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** The fixed bar of main actions. Place it after the scrolling content; its children form a row. */
export function BottomBar({ above, hasBottomInset = true, children }: BottomBarProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const paddingBottom = hasBottomInset ? Math.max(bottomInset, spacing.md) : spacing.md;
  return (
    <Column
      gap="sm"
      style={[styles.bottomBar, { backgroundColor: colors.card, borderColor: colors.divider, paddingBottom }]}
    >
      {above}
      <Row gap="md">{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  titleBar: { minHeight: 52, paddingHorizontal: spacing.xs },
  tabTitleBar: { minHeight: 56, paddingLeft: spacing.lg },
  title: { flexShrink: 1 },
  // Equal sides centre a short title; each keeps only the width of its buttons beside a long one.
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bottomBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
