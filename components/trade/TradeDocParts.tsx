/** The parts that the invoice and packing list screens share. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { IconButton } from '@/components/common/Button';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  type InvoiceRead,
  type PackingListRead,
  type TradeDocReference,
  type TradeDocType,
  voidTradeDoc,
} from '@/services/generated';

import { SavedMismatchNotice } from './MismatchNotice';
import { TRADE_DOC_ICONS } from './TradeDocRow';

interface TradeDocProps {
  document: InvoiceRead | PackingListRead;
}

export function TradeDocActions({ document }: TradeDocProps) {
  const { t } = useTranslation();
  const voidSheet = useDisclosure();
  const { id, docNo, allowedActions } = document;
  return (
    <>
      <IconButton
        icon="eye-outline"
        label={t('tradeDocs.preview')}
        onPress={() => router.push(`/trade-docs/${id}/preview`)}
      />
      <ActionMenu
        title={docNo}
        actions={[
          allowedActions.includes('edit') && {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => router.push(`/trade-docs/${id}/edit`),
          },
          allowedActions.includes('void') && {
            label: t('tradeDocs.void'),
            icon: 'cancel',
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      <ReasonSheet
        {...voidSheet}
        title={t('tradeDocs.voidDocument', { docNo })}
        message={t(document.type === 'invoice' ? 'tradeDocs.voidInvoiceMessage' : 'tradeDocs.voidPackingListMessage')}
        submitLabel={t('tradeDocs.void')}
        onSubmit={(reason) => voidTradeDoc({ path: { id }, body: { reason } })}
      />
    </>
  );
}

/** Says why `document` cannot be sent, if it cannot. */
export function TradeDocNotice({ document }: TradeDocProps) {
  const { t } = useTranslation();
  if (document.voidedAt)
    return <Notice tone="warning" icon="cancel" title={t('tradeDocs.voided')} message={document.voidReason} />;
  return <SavedMismatchNotice type={document.type} mismatch={document.mismatch} />;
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
