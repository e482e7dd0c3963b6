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
  /** Names the customer and the order in place of the type and the pieces. */
  isOrderShown?: boolean;
  /** Defaults to opening the document. */
  onPress?: () => void;
}

export function TradeDocRow({ document, isOrderShown, onPress }: TradeDocRowProps) {
  const { t } = useTranslation();
  const { id, type, docNo, voidedAt } = document;
  const isInvoice = type === 'invoice';
  const subtitle = isOrderShown
    ? joinDetails(document.customerName, document.orderNo)
    : joinDetails(t(`tradeDocs.${type}`), formatPieces(document.totalQty));
  const problemTag = voidedAt ? (
    <StatusTag tone="neutral" label={t('tradeDocs.voided')} />
  ) : (
    document.hasMismatch && <StatusTag tone="danger" label={t('tradeDocs.mismatch')} />
  );
  return (
    <AmountRow
      leading={<IconTile name={TRADE_DOC_ICONS[type]} tone={voidedAt ? 'neutral' : TONES[type]} />}
      title={docNo}
      subtitle={subtitle}
      amount={
        isInvoice
          ? formatMoney(document.totalAmount, document.currency)
          : t('packing.cartonCount', { count: document.cartons })
      }
      isVoided={voidedAt !== null}
      detail={problemTag || formatDate(document.date)}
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
