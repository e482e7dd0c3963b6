import { auth, account, company, staff, accountErrors } from './account';
import { approvals, approvalErrors } from './approvals';
import { baseData, baseDataErrors } from './base-data';
import { common, tabs, roles, orderStages, formats, units, validation, currencies, commonErrors } from './common';
import { customs, customsErrors } from './customs';
import { orderList, followUp, followUpTemplate, risks, globalSearch, followUpErrors, followUpActivity } from './follow-up';
import { home } from './home';
import { credits, creditErrors, creditActivity } from './letters-of-credit';
import { sizeMatrix, orderEditor, amendments, orderEditorErrors, orderEditorActivity } from './order-editor';
import { printouts } from './printouts';
import { salesPlan, salesPlanErrors } from './sales-plan';
import { samples, samplePhotos, bomEditor, samplesErrors } from './samples';
import { timeZones } from './time-zones';
import { tradeDocs, packing, tradeDocErrors, tradeDocActivity, countdown } from './trade-docs';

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
  units,
  validation,
  currencies,
  customs,
  orderList,
  followUp,
  followUpTemplate,
  risks,
  globalSearch,
  home,
  credits,
  sizeMatrix,
  orderEditor,
  amendments,
  printouts,
  salesPlan,
  samples,
  samplePhotos,
  bomEditor,
  timeZones,
  tradeDocs,
  packing,
  countdown,
  errors: {
    ...accountErrors,
    ...approvalErrors,
    ...baseDataErrors,
    ...commonErrors,
    ...customsErrors,
    ...followUpErrors,
    ...creditErrors,
    ...orderEditorErrors,
    ...salesPlanErrors,
    ...samplesErrors,
    ...tradeDocErrors,
  },
  activityEvents: {
    ...followUpActivity,
    ...creditActivity,
    ...orderEditorActivity,
    ...tradeDocActivity,
  },
};
