import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { IconButton } from '@/components/common/Button';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showSnackbar } from '@/services/feedback';
import { type InvoiceRead, type PackingListRead, voidTradeDoc } from '@/services/generated';

export function TradeDocActions({ document }: { document: InvoiceRead | PackingListRead }) {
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
        onSubmit={async (reason) => {
          await voidTradeDoc({ path: { id }, body: { reason } });
          showSnackbar(t('tradeDocs.documentVoided', { docNo }));
        }}
      />
    </>
  );
}
