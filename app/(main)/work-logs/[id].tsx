import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { WorkLogForm } from '@/components/work-logs/WorkLogForm';
import { useFreshWorkLog } from '@/hooks/work-logs/useWorkLogs';

export default function EditWorkLogScreen() {
  const { t } = useTranslation();
  const query = useFreshWorkLog(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('workLogs.edit')} query={query}>
      {(log) => <WorkLogForm log={log} />}
    </QueryScreen>
  );
}
