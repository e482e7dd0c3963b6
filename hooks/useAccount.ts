import { useState } from 'react';

import { getTodayInTimeZone } from '@/lib/dates';
import { hasRole } from '@/lib/roles';
import type { AccountRead, Role } from '@/services/generated';
import { useSessionStore } from '@/stores/session';

/** The signed-in user and company. Only for screens behind sign-in. */
export function useAccount(): AccountRead {
  const session = useSessionStore((state) => state.session);
  // A screen can render once more between sign-out and its removal.
  const [sessionAtMount] = useState(session);
  const account = session ?? sessionAtMount;
  if (!account) throw new Error('useAccount requires a signed-in session');
  return account;
}

/** Whether the user has one of `roles`. An administrator has every role. */
export function useHasRole(...roles: Role[]): boolean {
  return hasRole(useAccount().user.role, roles);
}

/** The current `YYYY-MM-DD` date in the company's time zone. */
export function useToday(): string {
  return getTodayInTimeZone(useAccount().company.timeZone);
}
