export const printouts = {
  proforma: 'Proforma invoice',
  statusReport: 'Status report',
  purchaseOrder: 'Purchase order',
  sharePdf: 'Share PDF',
  completeProfile: 'Add your company’s English name and address for the letterhead.',
  askToCompleteProfile: 'Ask an administrator to add the company’s English name and address.',
};
