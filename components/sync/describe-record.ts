/** Summarises a queued record from its request body. */
import { t } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import { formatDate } from '@/lib/dates';
import { formatMoney, formatNumber, sumIntegers } from '@/lib/numbers';
import type { Operation } from '@/lib/queued-operations';
import { formatPieces, joinDetails } from '@/lib/units';
import { translateErrorDetail } from '@/services/api-errors';
import type { ErrorResponse } from '@/services/generated';
import { getQueuedRecords } from '@/services/sync/queue';
import type { QueuedRecord, RecordBody } from '@/stores/sync-queue';

const ICONS: Record<Operation, IconName> = {
  adjustStock: 'scale-balance',
  createAmendment: 'file-edit-outline',
  createColour: 'palette-outline',
  createCostItem: 'calculator-variant-outline',
  createCustomsContract: 'file-certificate-outline',
  createCustomsEntry: 'file-certificate-outline',
  createLedgerEntry: 'cash-multiple',
  createLetterOfCredit: 'bank-outline',
  createMaterial: 'layers-outline',
  createMilestone: 'flag-outline',
  createOrder: 'clipboard-text-outline',
  createOrderComment: 'comment-text-outline',
  createParty: 'storefront-outline',
  createPayrollRun: 'account-cash-outline',
  createProductionRecord: 'factory',
  createPurchaseOrder: 'cart-outline',
  createSample: 'hanger',
  createShipment: 'ferry',
  createSize: 'ruler',
  createSuggestedPurchaseOrders: 'cart-outline',
  createTask: 'checkbox-marked-circle-outline',
  createTradeDoc: 'file-document-outline',
  createWorker: 'account-hard-hat-outline',
  createWorkLog: 'notebook-outline',
  createWorkshop: 'factory',
  issueOrderMaterials: 'tray-arrow-up',
  issueStock: 'tray-arrow-up',
  receivePurchaseOrder: 'tray-arrow-down',
  receiveStock: 'tray-arrow-down',
  returnStock: 'keyboard-return',
  reverseStockMovement: 'undo-variant',
  sendMessage: 'message-text-outline',
  uploadSamplePhoto: 'image-outline',
};
const NAME_FIELDS = ['title', 'text', 'lcNo', 'contractNo', 'styleNo', 'name', 'code'];
const DATE_FIELDS = ['date', 'shipDate', 'dueDate', 'expiry'];
const MAX_NAME_COUNT = 3;
/** The values of `type` or `kind` that name a record better than its operation does. */
const SUBTYPES = [
  'customer',
  'supplier',
  'invoice',
  'packing_list',
  'receivable',
  'payable',
  'cash_in',
  'cash_out',
] as const;

export interface RecordSummary {
  icon: IconName;
  /** The kind of record, such as "Sales order". */
  kind: string;
  title: string;
  details: string;
}

function listTexts(body: RecordBody, fields: string[]): string[] {
  return fields
    .map((field) => body[field])
    .filter((value): value is string => typeof value === 'string' && value !== '');
}

function formatFigure({ amount, currency, qty, lines }: RecordBody): string | undefined {
  if (typeof amount === 'string')
    return typeof currency === 'string' ? formatMoney(amount, currency) : formatNumber(amount);
  if (typeof qty === 'number') return formatPieces(qty);
  if (typeof qty === 'string') return t('sync.quantity', { qty: formatNumber(qty) });
  if (!Array.isArray(lines)) return undefined;
  const cartonCount = sumIntegers(lines.map((line: RecordBody) => Number(line.cartonCount ?? 0)));
  if (cartonCount > 0) return t('sync.cartonCount', { count: cartonCount });
  // Pieces are integers; material quantities are decimal strings, in units that cannot be added.
  const pieceCounts = lines.map((line: RecordBody) => line.qty).filter((value) => typeof value === 'number');
  if (pieceCounts.length === 0) return t('sync.lineCount', { count: lines.length });
  return formatPieces(sumIntegers(pieceCounts));
}

function formatKind({ operation, body }: QueuedRecord): string {
  const subtype = SUBTYPES.find((name) => name === body.type || name === body.kind);
  return t(subtype ? `sync.subtypes.${subtype}` : `sync.operations.${operation}`);
}

/** The customer comes first, and the owner, who is usually the user, is left out. */
function listReferenceNames({ body, referencedIds, labels }: QueuedRecord): string[] {
  const isCustomer = (id: string) => Number(id === body.customerId);
  return referencedIds
    .filter((id) => id !== body.ownerId)
    .sort((first, second) => isCustomer(second) - isCustomer(first))
    .flatMap((id) => labels[id] ?? []);
}

export function describeQueuedRecord(record: QueuedRecord): RecordSummary {
  const { operation, body } = record;
  const kind = formatKind(record);
  const referenceNames = listReferenceNames(record);
  const [title = kind, ...otherNames] = [...listTexts(body, NAME_FIELDS), ...referenceNames].slice(0, MAX_NAME_COUNT);
  const [date] = listTexts(body, DATE_FIELDS);
  return {
    icon: ICONS[operation],
    kind,
    title,
    details: joinDetails(...otherNames, formatFigure(body), date && formatDate(date)),
  };
}

/** The cause of a rejection in the user's language. A field error is more specific than `validation_failed`. */
export function translateRejection(rejection: ErrorResponse): string {
  return translateErrorDetail(Object.values(rejection.fields)[0] ?? rejection);
}

/** "Pending sync" for a picker item that only the sync queue has. */
export function getPendingLabel(item: { id: string }): string | undefined {
  return getQueuedRecords().some(({ id }) => id === item.id) ? t('sync.pending') : undefined;
}
