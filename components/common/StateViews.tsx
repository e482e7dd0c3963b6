/** The empty, error and no-permission states of a screen or a card. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasRole } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { formatAllowedRoles } from '@/lib/roles';
import { spacing, type Tone, tones } from '@/lib/tokens';
import { getErrorStatus, isNetworkError, translateError } from '@/services/api-errors';
import type { Role } from '@/services/generated';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Screen } from './Screen';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyListViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Pass false when the user's role lacks the action. */
  action?: { label: string; onPress: () => void } | false;
}

export function EmptyListView({ icon, title, message, tone = 'brand', action }: EmptyListViewProps) {
  const colors = useColors();
  return (
    <Column gap="lg" align="center" style={styles.state}>
      <View style={[styles.circle, { backgroundColor: colors[tones[tone].tint] }]}>
        <Icon name={icon} size={32} color={tones[tone].color} />
      </View>
      <Column gap="xs" align="center">
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button compact variant={tone === 'brand' ? 'primary' : 'outline'} {...action} />}
    </Column>
  );
}

export function NoResultsView({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyListView
      icon="magnify"
      tone="info"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.clearFilters'), onPress: onClearFilters }}
    />
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (getErrorStatus(error) === 403) return <NoPermissionView message={translateError(error)} />;
  return (
    <EmptyListView
      icon={isNetworkError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

function NoPermissionView({ message }: { message: string }) {
  const { t } = useTranslation();
  return <EmptyListView icon="lock-outline" title={t('common.noPermission')} message={message} />;
}

interface RoleGateProps {
  roles: Role[];
  /** The title of the screen that replaces `children` for other roles. */
  title: string;
  isTab?: boolean;
  children: ReactNode;
}

/** Renders a whole screen for `roles` and administrators; other users are told which roles have it. */
export function RoleGate({ roles, title, isTab, children }: RoleGateProps) {
  const { t } = useTranslation();
  if (useHasRole(...roles)) return children;
  return (
    <Screen title={title} isTab={isTab}>
      <NoPermissionView message={t('errors.role_required', { roles: formatAllowedRoles(roles) })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 40, paddingHorizontal: spacing.xl },
  circle: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
});
