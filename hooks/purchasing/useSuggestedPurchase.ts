import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiAction } from '@/hooks/useApiAction';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { showSnackbar } from '@/services/feedback';
import { createSuggestedPurchaseOrders } from '@/services/generated';

export interface PurchaseLine {
  materialId: string;
  name: string;
  qty: string;
  supplierId: string | null;
}

export interface SuggestedPurchase {
  /** Creates the drafts, after asking for a supplier if a line has none. */
  start: (lines: PurchaseLine[]) => void;
  isPending: boolean;
  /** The lines that wait for `assignSupplier`. */
  linesWithoutSupplier: PurchaseLine[];
  /** Sets the supplier of `lines`, and creates the drafts once every line has one. */
  assignSupplier: (lines: PurchaseLine[], supplierId: string) => void;
  dismissSupplierPrompt: () => void;
}

interface SuggestedPurchaseOptions {
  /** Links the drafts to this order only. */
  orderId?: string;
  onCreated?: (draftCount: number) => void;
}

/** Creates one draft purchase order per supplier, and opens it when there is only one. */
export function useSuggestedPurchase({ orderId, onCreated }: SuggestedPurchaseOptions): SuggestedPurchase {
  const { t } = useTranslation();
  const create = useCreateRecord(createSuggestedPurchaseOrders);
  const [pendingLines, setPendingLines] = useState<PurchaseLine[]>([]);
  const action = useApiAction(
    (lines: PurchaseLine[]) =>
      create({
        body: { orderId, lines: lines.map(({ materialId, qty, supplierId }) => ({ materialId, qty, supplierId })) },
      }),
    {
      onSuccess: ({ record }) => {
        const drafts = record?.items ?? [];
        const [firstDraft] = drafts;
        if (!firstDraft) return;
        showSnackbar(t('suggestions.created', { count: drafts.length, poNo: firstDraft.poNo }));
        onCreated?.(drafts.length);
        if (drafts.length === 1) router.push(`/purchase-orders/${firstDraft.id}`);
      },
    },
  );
  function start(lines: PurchaseLine[]): void {
    if (lines.every((line) => line.supplierId)) action.run(lines);
    else setPendingLines(lines);
  }

  return {
    start,
    isPending: action.isPending,
    linesWithoutSupplier: pendingLines.filter((line) => !line.supplierId),
    assignSupplier: (lines, supplierId) =>
      start(pendingLines.map((line) => (lines.includes(line) ? { ...line, supplierId } : line))),
    dismissSupplierPrompt: () => setPendingLines([]),
  };
}
