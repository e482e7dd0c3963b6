import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';

const TABS = [
  { routeName: 'index', label: 'home', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: 'orders', label: 'orders', icon: 'clipboard-text-outline', selectedIcon: 'clipboard-text' },
  { routeName: 'supply', label: 'supply', icon: 'package-variant-closed', selectedIcon: 'package-variant-closed' },
  { routeName: 'finance', label: 'finance', icon: 'wallet-outline', selectedIcon: 'wallet' },
  { routeName: 'me', label: 'me', icon: 'account-outline', selectedIcon: 'account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, surface]}>
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName, route?.params)}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: isSelected ? colors.brand : colors.card }]}>
              <Icon name={isSelected ? selectedIcon : icon} color={isSelected ? 'onBrand' : 'secondary'} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  pill: { width: 52, height: 28, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
