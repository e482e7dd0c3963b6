const ROUTE_PREFIXES = {
  order: '/orders',
  sample: '/samples',
  shipment: '/shipments',
  purchase_order: '/purchase-orders',
  material: '/stock',
  approval: '/approvals',
  task: '/tasks',
  ledger_entry: '/finance/entries',
  trade_doc: '/trade-docs',
  letter_of_credit: '/letters-of-credit',
  customs_contract: '/customs-contracts',
};

/** Returns the route of the screen that shows a record, or null if `recordType` has no screen of its own. */
export function getRecordRoute(recordType: string | null, recordId: string | null): string | null {
  const prefix = Object.entries(ROUTE_PREFIXES).find(([type]) => type === recordType)?.[1];
  return prefix && recordId ? `${prefix}/${recordId}` : null;
}
