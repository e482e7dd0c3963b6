import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { formatTimestamp } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import { useConnectivityStore } from '@/stores/connectivity';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const queryClient = useQueryClient();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  if (isOnline) return null;

  const activeQueries = queryClient.getQueryCache().findAll({ type: 'active' });
  const updatedAt = Math.min(...activeQueries.map((query) => query.state.dataUpdatedAt).filter(Boolean));
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="secondary" weight="medium" color="warning" flex>
        {Number.isFinite(updatedAt)
          ? t('common.offlineSince', { time: formatTimestamp(new Date(updatedAt).toISOString()) })
          : t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
