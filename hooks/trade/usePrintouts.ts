/** The printable pages, and the PDFs that are built from them. */
import { useMutation, useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { translateError } from '@/services/api-errors';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';
import { getTradeDocHtml, type TradeDocReference } from '@/services/generated';
import {
  getProformaHtmlOptions,
  getPurchaseOrderHtmlOptions,
  getStatusReportHtmlOptions,
  getTradeDocHtmlOptions,
} from '@/services/generated/@tanstack/react-query.gen';

/** Without a `responseType`, axios returns HTML as text and still parses the JSON body of an error. */
function buildPageRequest(id: string) {
  return { path: { id }, responseType: undefined };
}

export function useProformaPage(orderId: string) {
  return useQuery(getProformaHtmlOptions(buildPageRequest(orderId)));
}

export function useStatusReportPage(orderId: string) {
  return useQuery(getStatusReportHtmlOptions(buildPageRequest(orderId)));
}

export function usePurchaseOrderPage(purchaseOrderId: string) {
  return useQuery(getPurchaseOrderHtmlOptions(buildPageRequest(purchaseOrderId)));
}

export function useTradeDocPage(documentId: string) {
  return useQuery(getTradeDocHtmlOptions(buildPageRequest(documentId)));
}

/** Returns a function that prints the current page of `document`. The server refuses it if there is a mismatch. */
export function useTradeDocPrinter(document: TradeDocReference): () => Promise<LocalFile> {
  const { printer } = useDeviceServices();
  return async () => {
    const { data: html } = await getTradeDocHtml({ ...buildPageRequest(document.id), query: { final: true } });
    return printer.printToPdf(html, `${document.docNo}.pdf`);
  };
}

/** Opens the share sheet with the result of `printPdf`. A cancelled share looks like success, so none is reported. */
export function usePdfSharing(printPdf: () => Promise<LocalFile>) {
  const { shareSheet } = useDeviceServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareSheet.shareFile(await printPdf()),
    onError: (error) => showSnackbar(translateError(error)),
  });
  return { share: () => mutate(), isSharing: isPending };
}
