import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { IssueForm } from '@/components/stock/IssueForm';

export default function IssueStockScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['warehouse']} title={t('stock.issue.title')}>
      <IssueForm />
    </RoleGate>
  );
}
