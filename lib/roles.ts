import { t } from 'i18next';

import type { Role } from '@/services/generated';

export const ROLES: readonly Role[] = ['admin', 'sales', 'buyer', 'production', 'warehouse', 'finance'];

/** An administrator has every role. */
export function hasRole(role: Role, allowedRoles: readonly Role[]): boolean {
  return role === 'admin' || allowedRoles.includes(role);
}

export function formatAllowedRoles(allowedRoles: readonly string[]): string {
  const roles = ROLES.filter((role) => role === 'admin' || allowedRoles.includes(role));
  return roles.map((role) => t(`roles.${role}`)).join(t('formats.listSeparator'));
}
