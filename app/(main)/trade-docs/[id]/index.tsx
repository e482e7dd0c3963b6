import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { InvoiceDetail } from '@/components/trade/InvoiceDetail';
import { LetterheadNotice } from '@/components/trade/LetterheadNotice';
import { PackingListDetail } from '@/components/trade/PackingListDetail';
import { SendBar } from '@/components/trade/SendBar';
import { TradeDocActions } from '@/components/trade/TradeDocActions';
import { useTradeDoc } from '@/hooks/trade/useTradeDocs';

const MIN_WIDTH_FOR_TYPE_IN_TITLE = 375;

export default function TradeDocScreen() {
  const { t } = useTranslation();
  const query = useTradeDoc(useLocalSearchParams<{ id: string }>().id);
  const hasRoomForType = useWindowDimensions().width >= MIN_WIDTH_FOR_TYPE_IN_TITLE;
  const typeName = query.data && hasRoomForType ? `${t(`tradeDocs.${query.data.type}`)} ` : '';
  const title = query.data ? typeName + query.data.docNo : t('tradeDocs.documents');
  return (
    <Screen title={title} actions={query.data && <TradeDocActions document={query.data} />}>
      <QueryView query={query}>
        {(document) => (
          <>
            {document.type === 'invoice' ? (
              <InvoiceDetail invoice={document} />
            ) : (
              <PackingListDetail packingList={document} />
            )}
            <SendBar document={document} above={<LetterheadNotice />} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
