import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { FormSheet } from '@/components/form/FormSheet';
import { EmailField, TextField } from '@/components/form/TextField';
import { usePdfSharing, useTradeDocPrinter } from '@/hooks/trade/usePrintouts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { email, longText } from '@/lib/validation';
import { getErrorStatus } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';
import type { InvoiceRead, PackingListRead } from '@/services/generated';
import { uploadFile } from '@/services/upload';

const MAIL_FAILURE_STATUS = 502;
const schema = z.object({ recipient: email, message: longText });

type TradeDoc = InvoiceRead | PackingListRead;

/** E-mail and Share. Both stay visible but disabled during a mismatch. */
export function SendBar({ document, above }: { document: TradeDoc; above?: ReactNode }) {
  const { t } = useTranslation();
  const emailSheet = useDisclosure();
  const { share, isSharing } = usePdfSharing(useTradeDocPrinter(document));
  if (document.voidedAt) return null;

  function shareInstead(): void {
    emailSheet.close();
    share();
  }

  return (
    <BottomBar above={above}>
      <Button
        flex
        variant="outline"
        icon="email-outline"
        label={t('tradeDocs.email')}
        disabled={!document.allowedActions.includes('email')}
        onPress={emailSheet.open}
      />
      <Button
        flex
        icon="share-variant-outline"
        label={t('common.share')}
        disabled={!document.allowedActions.includes('share')}
        isLoading={isSharing}
        onPress={share}
      />
      {emailSheet.isOpen && <EmailSheet document={document} close={emailSheet.close} onShare={shareInstead} />}
    </BottomBar>
  );
}

function EmailSheet({ document, close, onShare }: { document: TradeDoc; close: () => void; onShare: () => void }) {
  const { t } = useTranslation();
  const { fileStore } = useDeviceServices();
  const printPdf = useTradeDocPrinter(document);
  const [hasMailFailed, setHasMailFailed] = useState(false);
  const form = useForm({
    schema,
    initialValues: { recipient: document.customerEmail ?? '', message: '' },
    onSubmit: async (fields) => {
      try {
        await uploadFile(fileStore, `/trade-docs/${document.id}/email`, await printPdf(), fields);
      } catch (error) {
        setHasMailFailed(getErrorStatus(error) === MAIL_FAILURE_STATUS);
        throw error;
      }
      close();
      showSnackbar(t('tradeDocs.sent', { recipient: fields.recipient }));
    },
  });
  return (
    <FormSheet
      form={form}
      close={close}
      title={t('tradeDocs.emailDocument', { docNo: document.docNo })}
      submitLabel={t('tradeDocs.send')}
    >
      <EmailField {...form.getField('recipient')} label={t('tradeDocs.recipient')} />
      <TextField
        {...form.getField('message')}
        label={t('tradeDocs.message')}
        hint={t('tradeDocs.messageHint')}
        multiline
        isOptional
      />
      {hasMailFailed && (
        <Button variant="outline" icon="share-variant-outline" label={t('tradeDocs.shareInstead')} onPress={onShare} />
      )}
    </FormSheet>
  );
}
