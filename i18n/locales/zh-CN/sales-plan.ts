import type { Translation } from '../../types';
import type * as en from '../en/sales-plan';

export const salesPlan: Translation<typeof en.salesPlan> = {
  title: '销售计划',
  scopes: {
    company: '全公司',
    customer: '按客户',
    owner: '按跟单员',
  },
  bookedInYear: '{{year}} 年已接单',
  ofTarget: '完成目标 {{target}} 的 {{percent}}',
  noTarget: '未设目标',
  target: '目标',
  targetIn: '目标（{{currency}}）',
  booked: '已接单',
  shipped: '已出货',
  toGo: '差额',
  month: '月份',
  bookedPercent: '完成率 {{percent}}',
  piecesOfTarget: '已接单 {{booked}}，计划 {{target}}',
  describeMonth: '{{month}}：目标 {{target}}，已接单 {{booked}}，已出货 {{shipped}}',
  byMonth: '按月明细',
  noOrders: '没有交期在本月的订单。',
  shipsOn: '交期 {{date}}',
  showMore: '显示更多',
  emptyTitle: '{{year}} 年还没有计划',
  emptyMessage: '设定每月目标，与已接单和已出货金额对比。',
  editTargets: '设定目标',
  targetsTitle: '{{year}} 年目标',
  amount: '金额（{{currency}}）',
  pieces: '件数（选填）',
  amountOf: '{{month}}金额',
  piecesOf: '{{month}}件数',
  copyDown: '将 1 月复制到全年',
  yearTotal: '全年合计',
  monthPlan: '{{month}}销售计划',
  orderShare: '本单占目标的 {{percent}}。',
  chooseCustomer: '选择客户',
  chooseOwner: '选择跟单员',
};

export const salesPlanErrors: Translation<typeof en.salesPlanErrors> = {
  target_scope_conflict: '目标只能按客户或按跟单员设定，不能同时选择。',
  target_exists: '该月份已有目标。',
  target_periods_invalid: '每个月只能有一个目标，且须在所选年份内。',
};
