import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccountOptions } from '@/services/generated/@tanstack/react-query.gen';
import { updateAccount } from '@/services/session';

/** Keeps the stored account current, so that a role or company change applies without signing in again. */
export function useAccountRefresh(): void {
  const { data: account } = useQuery(getAccountOptions());
  useEffect(() => {
    if (account) void updateAccount(account);
  }, [account]);
}
