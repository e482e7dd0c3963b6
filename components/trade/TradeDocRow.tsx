import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type IconName, IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { StatusTag } from '@/components/common/StatusTag';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import type { Tone } from '@/lib/tokens';
import { formatPieces, joinDetails } from '@/lib/units';
import type { TradeDocReference, TradeDocSummary, TradeDocType } from '@/services/generated';

const TRADE_DOC_ICONS: Record<TradeDocType, IconName> = {
  invoice: 'file-document-outline',
  packing_list: 'package-variant-closed',
};
const TONES: Record<TradeDocType, Tone> = { invoice: 'brand', packing_list: 'info' };

interface TradeDocRowProps {
  document: TradeDocSummary;
  /** Also names the customer and the order. */
  showsOrder?: boolean;
  /** Defaults to opening the document. */
  onPress?: () => void;
}

export function TradeDocRow({ document, showsOrder, onPress }: TradeDocRowProps) {
  const { t } = useTranslation();
  const { type } = document;
  const total =
    type === 'invoice'
      ? formatMoney(document.totalAmount, document.currency)
      : joinDetails(t('packing.cartonCount', { count: document.cartons }), formatPieces(document.totalQty));
  const date = formatDate(document.date);
  return (
    <ListRow
      leading={<IconTile name={TRADE_DOC_ICONS[type]} tone={document.voidedAt ? 'neutral' : TONES[type]} />}
      title={
        showsOrder ? joinDetails(document.docNo, document.customerName) : `${t(`tradeDocs.${type}`)} ${document.docNo}`
      }
      subtitle={showsOrder ? `${joinDetails(document.orderNo, date)}\n${total}` : joinDetails(total, date)}
      color={document.voidedAt ? 'secondary' : undefined}
      trailing={
        document.voidedAt ? (
          <StatusTag tone="neutral" label={t('tradeDocs.voided')} />
        ) : (
          document.hasMismatch && <StatusTag tone="danger" label={t('tradeDocs.mismatch')} />
        )
      }
      hasChevron={!document.voidedAt && !document.hasMismatch}
      onPress={onPress ?? (() => router.push(`/trade-docs/${document.id}`))}
    />
  );
}

export function TradeDocLinkRow({ type, document }: { type: TradeDocType; document: TradeDocReference }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile name={TRADE_DOC_ICONS[type]} tone="neutral" />}
      title={`${t(`tradeDocs.${type}`)} ${document.docNo}`}
      onPress={() => router.push(`/trade-docs/${document.id}`)}
    />
  );
}
