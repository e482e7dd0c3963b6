/** How a document's form confirms a save and where it goes next. */
import { router } from 'expo-router';
import { t } from 'i18next';

import { goBack } from '@/components/common/Screen';
import { showSnackbar } from '@/services/feedback';

/** Replaces the form with the new record at `route`. `route` is undefined when the record was queued. */
export function finishCreate(route: string | undefined, message = t('common.saved')): void {
  showSnackbar(route ? message : t('sync.queued'));
  if (route) router.replace(route);
  else goBack();
}

export function finishUpdate(): void {
  showSnackbar(t('common.saved'));
  goBack();
}
