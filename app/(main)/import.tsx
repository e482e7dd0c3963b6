import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { BaseDataImport } from '@/components/spreadsheets/BaseDataImport';
import { OrderImport } from '@/components/spreadsheets/OrderImport';
import type { ImportSubject } from '@/hooks/spreadsheets/useImportPreview';

export default function ImportScreen() {
  const { t } = useTranslation();
  const { subject = 'orders' } = useLocalSearchParams<{ subject?: ImportSubject }>();
  return (
    <RoleGate roles={subject === 'orders' ? ['sales'] : ['admin']} title={t(`spreadsheets.titles.${subject}`)}>
      {subject === 'orders' ? <OrderImport /> : <BaseDataImport kind={subject} />}
    </RoleGate>
  );
}
