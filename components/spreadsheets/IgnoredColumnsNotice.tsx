import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';

export function IgnoredColumnsNotice({ columns }: { columns: string[] }) {
  const { t } = useTranslation();
  if (columns.length === 0) return null;
  return (
    <Notice
      tone="info"
      title={t('spreadsheets.ignoredColumns', { columns: columns.join(t('formats.listSeparator')) })}
    />
  );
}
