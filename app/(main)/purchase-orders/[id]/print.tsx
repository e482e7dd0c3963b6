import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PreviewScreen, SharePageBar } from '@/components/trade/PreviewScreen';
import { usePurchaseOrderPage } from '@/hooks/trade/usePrintouts';

export default function PurchaseOrderPreviewScreen() {
  const { t } = useTranslation();
  const query = usePurchaseOrderPage(useLocalSearchParams<{ id: string }>().id);
  return (
    <PreviewScreen
      title={t('printouts.purchaseOrder')}
      query={query}
      renderFooter={(html) => <SharePageBar html={html} />}
    />
  );
}
