import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { useShareWorkbook, type WorkbookRequest } from '@/hooks/spreadsheets/useShareWorkbook';
import { useToday } from '@/hooks/useAccount';

/** A header button that shares the screen's data as `<name> <date>.xlsx`. */
export function ExportButton({ name, request }: { name: string; request: WorkbookRequest }) {
  const { t } = useTranslation();
  const share = useShareWorkbook(`${name} ${useToday()}`, request);
  return (
    <IconButton
      icon="file-export-outline"
      label={t('spreadsheets.export')}
      isLoading={share.isPending}
      onPress={share.run}
    />
  );
}
