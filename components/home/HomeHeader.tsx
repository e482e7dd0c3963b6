import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ unreadMessageCount }: { unreadMessageCount: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { user, company } = useAccount();
  const isNarrow = useIsNarrowScreen();
  return (
    <Column style={[styles.header, { backgroundColor: colors.brand }]}>
      <Row>
        <Column gap="none" flex>
          <Text variant={isNarrow ? 'header' : 'screenTitle'} color="onBrand" role="heading" numberOfLines={2}>
            {t(`home.greetings.${getDayPeriod(new Date().getHours())}`, { name: user.name })}
          </Text>
          <Text variant="secondary" color="onBrand" numberOfLines={1}>
            {joinDetails(company.name, t(`roles.${user.role}`))}
          </Text>
        </Column>
        <View style={styles.bell}>
          <IconButton
            icon={unreadMessageCount > 0 ? 'bell-badge-outline' : 'bell-outline'}
            color="onBrand"
            label={t('home.unreadMessages', { count: unreadMessageCount })}
            onPress={() => router.push('/messages')}
          />
        </View>
      </Row>
      <Touchable
        aria-label={t('common.search')}
        onPress={() => router.push('/search')}
        style={[styles.search, { backgroundColor: colors.card }]}
      >
        <Icon name="magnify" size={20} color="secondary" />
        <Text color="secondary" numberOfLines={1} flex>
          {t('home.search')}
        </Text>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bell: { marginRight: -10 },
  search: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
