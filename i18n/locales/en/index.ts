import { auth, account, company, staff, accountErrors } from './account';
import { baseData, baseDataErrors } from './base-data';
import { common, tabs, roles, orderStages, formats, units, validation, currencies, commonErrors } from './common';
import { customs, customsErrors } from './customs';
import { home } from './home';
import { credits, creditErrors, creditActivity } from './letters-of-credit';
import { printouts } from './printouts';
import { tradeDocs, packing, tradeDocErrors, tradeDocActivity, countdown } from './trade-docs';

export const en = {
  auth,
  account,
  company,
  staff,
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
  home,
  credits,
  printouts,
  tradeDocs,
  packing,
  countdown,
  errors: {
    ...accountErrors,
    ...baseDataErrors,
    ...commonErrors,
    ...customsErrors,
    ...creditErrors,
    ...tradeDocErrors,
  },
  activityEvents: {
    ...creditActivity,
    ...tradeDocActivity,
  },
};
