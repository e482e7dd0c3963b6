import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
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
  const { id, type, docNo, voidedAt } = document;
  const isInvoice = type === 'invoice';
  const context = showsOrder ? [document.customerName, document.orderNo] : [t(`tradeDocs.${type}`)];
  const problemTag = voidedAt ? (
    <StatusTag tone="neutral" label={t('tradeDocs.voided')} />
  ) : (
    document.hasMismatch && <StatusTag tone="danger" label={t('tradeDocs.mismatch')} />
  );
  return (
    <AmountRow
      leading={<IconTile name={TRADE_DOC_ICONS[type]} tone={voidedAt ? 'neutral' : TONES[type]} />}
      title={docNo}
      subtitle={joinDetails(...context, formatDate(document.date))}
      amount={
        isInvoice
          ? formatMoney(document.totalAmount, document.currency)
          : t('packing.cartonCount', { count: document.cartons })
      }
      isVoided={voidedAt !== null}
      detail={problemTag || formatPieces(document.totalQty)}
      onPress={onPress ?? (() => router.push(`/trade-docs/${id}`))}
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
