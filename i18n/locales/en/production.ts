export const processes = {
  cutting: 'Cutting',
  sewing: 'Sewing',
  washing: 'Washing',
  pressing: 'Pressing',
  packing: 'Packing (finished)',
};

export const production = {
  title: 'Production',
  views: { order: 'Orders', workshop: 'Workshops', worker: 'Workers', records: 'Records' },
  anyDate: 'Any date',
  details: 'Details',
  order: 'Order',
  workshop: 'Workshop',
  worker: 'Worker',
  nextWorker: 'Next worker',
  process: 'Process',
  otherProcess: 'Other',
  processName: 'Process name',
  qty: 'Quantity',
  pieces: 'pcs',
  pieceRate: 'Piece rate',
  finished: 'Finished',
  allProcesses: 'All processes',
  finishedOf: '{{qty, decimal}} of {{orderQty, decimal}} pcs finished',
  ofOrderedQty: 'On orders of {{qty, decimal}} pcs',
  lastOutput: 'Last output {{date}}',
  dailyOutput: 'Daily output',
  dayDescription: '{{date}}: {{finishedQty, decimal}} finished, {{outputQty, decimal}} in all processes',
  outputIn: 'Output, {{range}}',
  outputOnCurrentOrders: 'Output on orders not yet closed',
  outputToDate: 'Output to date',
  noOrdersTitle: 'No orders to produce',
  noOrdersMessage: 'Confirmed orders appear here with their progress.',
  noOutput: 'No output yet',
  noOutputMessage: 'Record each day’s pieces to follow progress by order, workshop and worker.',
  outputRecord: 'Output record',
  record: 'Record output',
  recordLate: 'Record late output',
  recordAnother: 'Record another',
  recordedSoFar: '{{process}}: {{qty, decimal}} of {{orderQty, decimal}} pcs so far',
  outsideFactoryHint: 'An outside factory needs no worker.',
  saved: 'Output recorded',
  queued: 'Saved on this phone, pending sync',
  correct: 'Wrong entry? Void it',
  excessTitle: 'More than the order allows',
  excessMessage:
    '{{process}} would total {{totalQty, decimal}} pcs. The order is for {{orderQty, decimal}}, or {{maxQty, decimal}} with its tolerance.',
  recordAnyway: 'Record anyway',
  void: 'Void',
  voided: 'Voided',
  voidTitle: 'Void this record?',
  voidMessage: '{{process}}, {{qty, decimal}} pcs on {{orderNo}} will no longer count towards progress or wages.',
  voidedMessage: 'Record voided',
};

export const productionErrors = {
  order_not_confirmed: '{{orderNo}} is not confirmed yet.',
  output_after_order_ended: '{{orderNo}} ended on {{endedDate, day}}. Choose that date or an earlier one.',
  output_exceeds_tolerance:
    'This process would total {{totalQty, decimal}} pcs, above the limit of {{maxQty, decimal}}.',
  output_in_approved_payroll: 'This record is in an approved payroll, so it cannot be voided.',
};

export const productionActivity = {
  output_recorded: 'Recorded output at {{workshopName}}: {{process, process}}, {{qty, decimal}} pcs',
  output_voided: 'Voided output ({{process, process}}, {{qty, decimal}} pcs): {{reason}}',
};
