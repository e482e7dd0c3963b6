import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PreviewScreen, SharePageBar } from '@/components/trade/PreviewScreen';
import { useProformaPage } from '@/hooks/trade/usePrintouts';

export default function ProformaPreviewScreen() {
  const { t } = useTranslation();
  const query = useProformaPage(useLocalSearchParams<{ id: string }>().id);
  return (
    <PreviewScreen
      title={t('printouts.proforma')}
      query={query}
      renderFooter={(html) => <SharePageBar html={html} filePrefix="Proforma" />}
    />
  );
}
