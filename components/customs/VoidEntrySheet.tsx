import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/form/ReasonSheet';
import { describeEntry } from '@/lib/customs';
import { showSnackbar } from '@/services/feedback';
import { type CustomsEntryRead, voidCustomsEntry } from '@/services/generated';

export function VoidEntrySheet({ entry, close }: { entry: CustomsEntryRead; close: () => void }) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      isOpen
      close={close}
      title={t('customs.voidEntry')}
      message={t('customs.voidEntryMessage', describeEntry(entry))}
      submitLabel={t('customs.voidEntry')}
      onSubmit={async (reason) => {
        await voidCustomsEntry({ path: { id: entry.id }, body: { reason } });
        showSnackbar(t('customs.entryVoided'));
      }}
    />
  );
}
