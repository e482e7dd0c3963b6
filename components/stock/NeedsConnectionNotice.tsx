import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useConnectivityStore } from '@/stores/connectivity';

/** For the stock forms that cannot be queued, because they depend on the current balance. */
export function NeedsConnectionNotice() {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  return isOnline ? null : <Notice tone="warning" icon="cloud-off-outline" title={t('stock.needsConnection')} />;
}
