import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { finishUpdate } from '@/components/form/finish-save';
import { InvoiceForm } from '@/components/trade/InvoiceForm';
import { PackingListForm } from '@/components/trade/PackingListForm';
import { useInvoice, useInvoiceDraft, useTradeDoc } from '@/hooks/trade/useTradeDocs';
import { mergeInvoiceLines } from '@/lib/invoice-prices';
import { type InvoiceRead, type PackingListRead, type TradeDocUpdate, updateTradeDoc } from '@/services/generated';

export default function EditTradeDocScreen() {
  const { t } = useTranslation();
  const query = useTradeDoc(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('common.edit')} query={query}>
      {(document) => <TradeDocEditor document={document} />}
    </QueryScreen>
  );
}

interface EditorProps {
  title: string;
  onSubmit: (changes: Omit<TradeDocUpdate, 'version'>) => Promise<void>;
}

function TradeDocEditor({ document }: { document: InvoiceRead | PackingListRead }) {
  const { t } = useTranslation();
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(document);
  const editorProps: EditorProps = {
    title: t('tradeDocs.editDocument', { docNo: original.docNo }),
    onSubmit: async (changes) => {
      await updateTradeDoc({ path: { id: original.id }, body: { ...changes, version: original.version } });
      finishUpdate();
    },
  };
  return original.type === 'invoice' ? (
    <InvoiceEditor {...editorProps} invoice={original} />
  ) : (
    <PackingListEditor {...editorProps} packingList={original} />
  );
}

function InvoiceEditor({ invoice, ...props }: EditorProps & { invoice: InvoiceRead }) {
  return (
    <QueryScreen title={props.title} query={useInvoiceDraft(invoice.orderId)}>
      {(draft) => (
        <InvoiceForm {...props} draft={{ ...invoice, lines: mergeInvoiceLines(invoice.lines, draft.lines) }} />
      )}
    </QueryScreen>
  );
}

function PackingListEditor({ packingList, ...props }: EditorProps & { packingList: PackingListRead }) {
  const { pack, range } = useLocalSearchParams<{ pack?: string; range?: string }>();
  const rangeIndex = range ? Number(range) : null;
  return (
    <QueryScreen title={props.title} query={useInvoice(packingList.invoice.id)}>
      {(invoice) => (
        <PackingListForm
          {...props}
          invoice={invoice}
          packingList={packingList}
          initialSheet={pack ? 'pack' : rangeIndex}
        />
      )}
    </QueryScreen>
  );
}
