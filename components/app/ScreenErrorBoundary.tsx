import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { ErrorView } from '@/components/common/StateViews';

/** Replaces a screen that threw while rendering. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.appName')}>
      <ErrorView error={error} onRetry={retry} />
    </Screen>
  );
}
