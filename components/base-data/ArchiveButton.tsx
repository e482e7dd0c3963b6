import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useApiAction } from '@/hooks/useApiAction';
import { showSnackbar } from '@/services/feedback';

interface ArchiveButtonProps {
  record: { id: string; version: number; archived: boolean };
  update: (options: { path: { id: string }; body: { version: number; archived: boolean } }) => Promise<unknown>;
  onDone?: () => void;
}

/** Archives or restores a base data record. Both are reversible, so neither asks first. */
export function ArchiveButton({ record: { id, version, archived }, update, onDone }: ArchiveButtonProps) {
  const { t } = useTranslation();
  const toggle = useApiAction(
    async () => {
      await update({ path: { id }, body: { version, archived: !archived } });
      return t(archived ? 'baseData.restoredMessage' : 'baseData.archivedMessage');
    },
    {
      onSuccess: (message) => {
        showSnackbar(message);
        onDone?.();
      },
    },
  );
  return (
    <Button
      variant="outline"
      icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
      label={t(archived ? 'baseData.restore' : 'baseData.archive')}
      isLoading={toggle.isPending}
      onPress={toggle.run}
    />
  );
}
