export const home = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  search: 'Search orders, styles, customers',
  unreadMessages: 'Message centre, {{count}} unread',
  pendingApprovals: 'To approve',
  openTasks: 'Open tasks',
  unreadAlerts: 'Unread alerts',
  emptyTitle: 'Create your first customer or sample',
  emptyMessage: 'An order starts with a customer and a style.',
  actions: {
    newOrder: {
      title: 'New order',
      hint: 'Enter or import',
    },
    newSample: {
      title: 'New sample',
      hint: 'Start with a photo',
    },
    suggestions: {
      title: 'What to buy',
      hint: 'From open orders',
    },
    newPurchaseOrder: {
      title: 'New PO',
      hint: 'Enter by hand',
    },
    recordOutput: {
      title: 'Record output',
      hint: 'By worker',
    },
    progress: {
      title: 'Progress',
      hint: 'By order',
    },
    issueStock: {
      title: 'Issue stock',
      hint: 'To an order',
    },
    receiveGoods: {
      title: 'Receive goods',
      hint: 'Against a PO',
    },
    cashBook: {
      title: 'Cash book',
      hint: 'Money in and out',
    },
    receivables: {
      title: 'Receivables',
      hint: 'What is owed',
    },
  },
  salesGroup: 'Sales and documents',
  supplyGroup: 'Supply and production',
  teamGroup: 'Team',
  shortcuts: {
    samples: 'Samples',
    customers: 'Customers',
    followUp: 'Follow-up',
    salesPlan: 'Sales plan',
    tradeDocs: 'Invoices',
    lettersOfCredit: 'L/Cs',
    customs: 'Customs',
    suggestions: 'Suggestions',
    purchaseOrders: 'POs',
    stock: 'Stock',
    production: 'Production',
    tasks: 'Tasks',
    messages: 'Messages',
    workLog: 'Work log',
    baseData: 'Base data',
  },
};
