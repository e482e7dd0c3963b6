import { auth, account, company, staff, accountErrors } from './account';
import { baseData, baseDataErrors } from './base-data';
import { common, tabs, roles, orderStages, formats, units, validation, currencies, commonErrors } from './common';
import { home } from './home';

export const zhCN = {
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
  home,
  errors: {
    ...accountErrors,
    ...baseDataErrors,
    ...commonErrors,
  },
  activityEvents: {},
};
