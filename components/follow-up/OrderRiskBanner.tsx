import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useRiskDescriber } from '@/hooks/follow-up/useRiskDescriber';
import { useOrderTracking } from '@/hooks/orders/useOrders';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { isScheduleRisk, type Risk } from '@/lib/risks';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';
import type { OrderRead } from '@/services/generated';

const COLLAPSED_RISK_COUNT = 3;

/** Names each cause for which `order` is at risk, with a link to where it is fixed. Renders nothing otherwise. */
export function OrderRiskBanner({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().dangerTint;
  const expansion = useDisclosure();
  const risks = useOrderTracking(order.id).data?.risks ?? [];
  const describeCause = useRiskDescriber();
  if (risks.length === 0) return null;

  const isCollapsed = !expansion.isOpen && risks.length > COLLAPSED_RISK_COUNT + 1;
  const visibleRisks = isCollapsed ? risks.slice(0, COLLAPSED_RISK_COUNT) : risks;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      {visibleRisks.map((risk, index) => (
        <BannerRow key={index} icon="alert-circle" label={describeCause(risk)} onPress={() => openRiskSource(risk)} />
      ))}
      {isCollapsed && (
        <BannerRow
          icon="dots-horizontal"
          label={t('risks.more', { count: risks.length - visibleRisks.length })}
          onPress={expansion.open}
        />
      )}
    </View>
  );
}

function openRiskSource(risk: Risk): void {
  if ('purchaseOrderId' in risk && risk.purchaseOrderId) {
    router.push(`/purchase-orders/${risk.purchaseOrderId}`);
  } else {
    router.setParams({ tab: isScheduleRisk(risk) ? 'follow-up' : 'materials' });
  }
}

function BannerRow({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={20} color="danger" />
      <Text weight="medium" color="danger" flex>
        {label}
      </Text>
      <Icon name="chevron-right" size={20} color="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
});
