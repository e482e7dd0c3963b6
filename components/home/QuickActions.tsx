import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { radius, spacing } from '@/lib/tokens';
import type { Role } from '@/services/generated';

const ACTIONS = {
  newOrder: { icon: 'plus-circle', route: '/orders/new' },
  newSample: { icon: 'camera-plus', route: '/samples/new' },
  suggestions: { icon: 'cart', route: '/supply?segment=suggestions' },
  newPurchaseOrder: { icon: 'plus-circle', route: '/purchase-orders/new' },
  recordOutput: { icon: 'plus-circle', route: '/production/new' },
  progress: { icon: 'chart-box', route: '/production' },
  issueStock: { icon: 'tray-arrow-up', route: '/stock/issue' },
  receiveGoods: { icon: 'tray-arrow-down', route: '/supply?segment=purchase-orders' },
  cashBook: { icon: 'book-open-variant', route: '/finance/cash-book' },
  receivables: { icon: 'hand-coin', route: '/finance/receivables' },
} as const satisfies Record<string, { icon: IconName; route: string }>;

const ACTIONS_BY_ROLE: Record<Role, (keyof typeof ACTIONS)[]> = {
  admin: ['newOrder', 'newSample'],
  sales: ['newOrder', 'newSample'],
  buyer: ['suggestions', 'newPurchaseOrder'],
  production: ['recordOutput', 'progress'],
  warehouse: ['issueStock', 'receiveGoods'],
  finance: ['cashBook', 'receivables'],
};

/** The two most frequent jobs of the user's role. */
export function QuickActions() {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row align="stretch">
      {ACTIONS_BY_ROLE[useAccount().user.role].map((name, index) => {
        const isPrimary = index === 0;
        return (
          <Touchable
            key={name}
            aria-label={t(`home.actions.${name}.title`)}
            onPress={() => router.navigate(ACTIONS[name].route)}
            style={[styles.action, { backgroundColor: isPrimary ? colors.inverse : colors.card }]}
          >
            <Icon name={ACTIONS[name].icon} size={isNarrow ? 22 : 28} color={isPrimary ? 'brand' : 'accent'} />
            <Column gap="none" flex>
              <Text
                variant={isNarrow ? 'secondary' : 'title'}
                weight="semibold"
                color={isPrimary ? 'onInverse' : 'text'}
              >
                {t(`home.actions.${name}.title`)}
              </Text>
              {!isNarrow && (
                <Text variant="caption" color={isPrimary ? 'onInverseSecondary' : 'secondary'}>
                  {t(`home.actions.${name}.hint`)}
                </Text>
              )}
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
});
