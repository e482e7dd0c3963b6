import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { LetterheadNotice } from '@/components/trade/LetterheadNotice';
import { PreviewScreen } from '@/components/trade/PreviewScreen';
import { SendBar } from '@/components/trade/SendBar';
import { useTradeDocPage } from '@/hooks/trade/usePrintouts';
import { useTradeDoc } from '@/hooks/trade/useTradeDocs';

export default function TradeDocPreviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useTradeDoc(id).data;
  return (
    <PreviewScreen
      title={document?.docNo ?? t('tradeDocs.preview')}
      query={useTradeDocPage(id)}
      renderFooter={() =>
        document && (
          <SendBar
            document={document}
            above={
              document.mismatch ? <Notice tone="danger" title={t('tradeDocs.correctToShare')} /> : <LetterheadNotice />
            }
          />
        )
      }
    />
  );
}
