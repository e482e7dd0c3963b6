import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PreviewScreen, SharePageBar } from '@/components/trade/PreviewScreen';
import { useStatusReportPage } from '@/hooks/trade/usePrintouts';

export default function StatusReportPreviewScreen() {
  const { t } = useTranslation();
  const query = useStatusReportPage(useLocalSearchParams<{ id: string }>().id);
  return (
    <PreviewScreen
      title={t('printouts.statusReport')}
      query={query}
      renderFooter={(html) => <SharePageBar html={html} filePrefix="Status" />}
    />
  );
}
