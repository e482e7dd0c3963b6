import { auth, account, company, staff, accountErrors } from './account';
import { approvals, approvalErrors } from './approvals';
import { baseData, baseDataErrors } from './base-data';
import {
  common,
  tabs,
  roles,
  orderStages,
  formats,
  calendar,
  units,
  validation,
  currencies,
  commonErrors,
} from './common';
import { customs, customsErrors } from './customs';
import { dateRanges, dateErrors } from './date-ranges';
import {
  finance,
  ledger,
  payments,
  cashBook,
  payroll,
  costs,
  reports,
  financeErrors,
  financeActivity,
} from './finance';
import {
  orderList,
  followUp,
  followUpTemplate,
  risks,
  globalSearch,
  followUpErrors,
  followUpActivity,
} from './follow-up';
import { home } from './home';
import { inbox, inboxErrors } from './inbox';
import { credits, creditErrors, creditActivity } from './letters-of-credit';
import { orderDetail, activity } from './order-detail';
import { sizeMatrix, orderEditor, amendments, orderEditorErrors, orderEditorActivity } from './order-editor';
import { printouts } from './printouts';
import { processes, production, productionErrors, productionActivity } from './production';
import {
  supply,
  suggestions,
  purchasing,
  receipts,
  orderMaterials,
  purchasingErrors,
  purchasingActivity,
} from './purchasing';
import { salesPlan, salesPlanErrors } from './sales-plan';
import { samples, samplePhotos, bomEditor, samplesErrors } from './samples';
import { shipments, shipmentsErrors, shipmentsActivity } from './shipments';
import { spreadsheets, spreadsheetErrors } from './spreadsheets';
import { stock, stockErrors, stockActivity } from './stock';
import { sync, syncErrors } from './sync';
import { tasks, taskErrors } from './tasks';
import { timeZones } from './time-zones';
import { tradeDocs, packing, tradeDocErrors, tradeDocActivity, countdown } from './trade-docs';
import { workLogs, workLogErrors } from './work-logs';

export const en = {
  auth,
  account,
  company,
  staff,
  approvals,
  baseData,
  common,
  tabs,
  roles,
  orderStages,
  formats,
  calendar,
  units,
  validation,
  currencies,
  customs,
  dateRanges,
  finance,
  ledger,
  payments,
  cashBook,
  payroll,
  costs,
  reports,
  orderList,
  followUp,
  followUpTemplate,
  risks,
  globalSearch,
  home,
  inbox,
  credits,
  orderDetail,
  activity,
  sizeMatrix,
  orderEditor,
  amendments,
  printouts,
  processes,
  production,
  supply,
  suggestions,
  purchasing,
  receipts,
  orderMaterials,
  salesPlan,
  samples,
  samplePhotos,
  bomEditor,
  shipments,
  spreadsheets,
  stock,
  sync,
  tasks,
  timeZones,
  tradeDocs,
  packing,
  countdown,
  workLogs,
  errors: {
    ...accountErrors,
    ...approvalErrors,
    ...baseDataErrors,
    ...commonErrors,
    ...customsErrors,
    ...dateErrors,
    ...financeErrors,
    ...followUpErrors,
    ...inboxErrors,
    ...creditErrors,
    ...orderEditorErrors,
    ...productionErrors,
    ...purchasingErrors,
    ...salesPlanErrors,
    ...samplesErrors,
    ...shipmentsErrors,
    ...spreadsheetErrors,
    ...stockErrors,
    ...syncErrors,
    ...taskErrors,
    ...tradeDocErrors,
    ...workLogErrors,
  },
  activityEvents: {
    ...financeActivity,
    ...followUpActivity,
    ...creditActivity,
    ...orderEditorActivity,
    ...productionActivity,
    ...purchasingActivity,
    ...shipmentsActivity,
    ...stockActivity,
    ...tradeDocActivity,
  },
};
