import type { Translation } from '../../types';
import type * as en from '../en/letters-of-credit';

export const credits: Translation<typeof en.credits> = {
  title: '信用证',
  name: '信用证',
  searchPlaceholder: '信用证号、订单号或客户',
  add: '登记信用证',
  edit: '修改信用证',
  emptyTitle: '还没有信用证',
  emptyMessage: '财务把信用证登记到订单后，这里会显示各项期限的倒计时。',
  status: {
    received: '已收证',
    presented: '已交单',
    paid: '已收汇',
    expired: '已过期',
  },
  lcNo: '信用证号',
  amount: '金额',
  tolerance: '金额浮动',
  issuingBank: '开证行',
  receivedDate: '收证日期',
  latestShipDate: '最迟装运日',
  expiry: '有效期',
  presentationDeadline: '交单期限',
  presentationDays: '交单天数',
  presentedDate: '交单日期',
  paidDate: '收汇日期',
  deadlines: '期限',
  details: '详细信息',
  shipped: '已出货',
  orderShipDate: '订单交期 {{date}}',
  afterShipment: '{{date}}出货后 {{days}} 天内，且不超过有效期',
  ifShippedLast: '出货后 {{days}} 天内，且不超过有效期',
  invoiced: '已开票',
  outsideTerms: '与条款不符',
  askForAmendment: '请联系客户改证，否则银行可能拒付。',
  warnings: {
    ship_date_too_late: '订单交期 {{shipDate}} 晚于最迟装运日。',
    currency_differs: '订单币种为 {{orderCurrency}}，信用证币种为 {{currency}}。',
    amount_exceeded: '发票合计 {{invoicedAmount}}，超过信用证允许的金额。',
  },
  present: '标记已交单',
  pay: '标记已收汇',
  payHint: '此操作不记账，到账金额请点“登记收款”录入。',
  undoPresented: '撤销“已交单”',
  undoPaid: '撤销“已收汇”',
};

export const creditErrors: Translation<typeof en.creditErrors> = {
  lc_paid: '信用证已收汇，不能修改。',
  lc_expiry_before_shipment: '有效期不能早于最迟装运日。',
};

export const creditActivity: Translation<typeof en.creditActivity> = {
  lc_received: '登记了信用证 {{lcNo}}',
  lc_updated: '修改了信用证 {{lcNo}}',
  lc_presented: '信用证 {{lcNo}} 已交单',
  lc_paid: '信用证 {{lcNo}} 已收汇',
  lc_reverted: '撤销了信用证 {{lcNo}} 的上一步状态',
};
