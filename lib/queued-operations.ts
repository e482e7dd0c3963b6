/**
 * The creates that are queued without a connection, by the name of their generated request function.
 * Stock issues, stock counts, reversals, amendments, payroll runs and approvals are absent: they depend on current figures.
 */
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

export type QueuedOperation = (typeof QUEUED_OPERATIONS)[number];
