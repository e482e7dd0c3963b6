/** The creates that are queued without a connection, by the name of their generated request function. */
export const QUEUED_OPERATIONS = [
  'createColour',
  'createCostItem',
  'createCustomsContract',
  'createCustomsEntry',
  'createLedgerEntry',
  'createLetterOfCredit',
  'createMaterial',
  'createMilestone',
  'createOrder',
  'createOrderComment',
  'createParty',
  'createProductionRecord',
  'createPurchaseOrder',
  'createSample',
  'createShipment',
  'createSize',
  'createTask',
  'createTradeDoc',
  'createWorker',
  'createWorkLog',
  'createWorkshop',
  'receivePurchaseOrder',
  'receiveStock',
  'returnStock',
  'sendMessage',
  'uploadSamplePhoto',
] as const;

/** The creates that depend on current figures. They are refused without a connection and never replayed unasked. */
export const ONLINE_ONLY_OPERATIONS = [
  'adjustStock',
  'createAmendment',
  'createPayrollRun',
  'createSuggestedPurchaseOrders',
  'issueOrderMaterials',
  'issueStock',
  'reverseStockMovement',
] as const;

export type QueuedOperation = (typeof QUEUED_OPERATIONS)[number];
export type Operation = QueuedOperation | (typeof ONLINE_ONLY_OPERATIONS)[number];

export function isOnlineOnly(operation: Operation): boolean {
  return ONLINE_ONLY_OPERATIONS.some((name) => name === operation);
}
