import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useSyncCounts } from '@/hooks/useQueuedRecords';
import { formatTimestamp } from '@/lib/dates';
import { MIN_TOUCH_SIZE, spacing, tones } from '@/lib/tokens';
import { useConnectivityStore } from '@/stores/connectivity';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: 'warning' | 'danger';
  icon: IconName;
  text: string;
  /** Makes the banner a link to the sync screen. */
  linkLabel?: string;
}

function Banner({ tone, icon, text, linkLabel }: BannerProps) {
  const style = [styles.banner, { backgroundColor: useColors()[tones[tone].tint] }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="secondary" weight="medium" color={tone} flex>
        {text}
      </Text>
    </>
  );
  if (linkLabel === undefined) {
    return (
      <View role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => router.push('/sync')} style={[style, styles.link]}>
      {content}
      <Text variant="secondary" weight="semibold" color={tone}>
        {linkLabel}
      </Text>
    </Touchable>
  );
}

/** Reports a lost connection with the age of the data shown, and records that have not reached the server. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const { pendingCount, rejectedCount } = useSyncCounts();
  const hasLink = !usePathname().startsWith('/sync') && pendingCount + rejectedCount > 0;

  if (isOnline) {
    if (!hasLink) return null;
    return rejectedCount > 0 ? (
      <Banner
        tone="danger"
        icon="cloud-alert-outline"
        text={t('sync.rejectedBanner', { count: rejectedCount })}
        linkLabel={t('sync.review')}
      />
    ) : (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        text={t('sync.waitingBanner', { count: pendingCount })}
        linkLabel={t('sync.review')}
      />
    );
  }

  const activeQueries = queryClient.getQueryCache().findAll({ type: 'active' });
  const updatedAt = Math.min(...activeQueries.map((query) => query.state.dataUpdatedAt).filter(Boolean));
  const text = Number.isFinite(updatedAt)
    ? t('common.offlineSince', { time: formatTimestamp(new Date(updatedAt).toISOString()) })
    : t('common.offline');
  const countLabel =
    rejectedCount > 0
      ? t('sync.rejectedCount', { count: rejectedCount })
      : t('sync.pendingCount', { count: pendingCount });
  return <Banner tone="warning" icon="cloud-off-outline" text={text} linkLabel={hasLink ? countLabel : undefined} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  link: { minHeight: MIN_TOUCH_SIZE },
});
