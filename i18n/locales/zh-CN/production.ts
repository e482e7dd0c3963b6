import type { Translation } from '../../types';
import type * as en from '../en/production';

export const processes: Translation<typeof en.processes> = {
  cutting: '裁剪',
  sewing: '车缝',
  washing: '水洗',
  pressing: '整烫',
  packing: '包装（成品）',
};

export const production: Translation<typeof en.production> = {
  title: '生产进度',
  views: { order: '按订单', workshop: '按车间', worker: '按工人', records: '产量记录' },
  anyDate: '不限日期',
  details: '明细',
  order: '订单',
  workshop: '车间',
  worker: '工人',
  nextWorker: '下一位工人',
  process: '工序',
  otherProcess: '其他',
  processName: '工序名称',
  qty: '数量',
  pieces: '件',
  pieceRate: '工价',
  finished: '成品',
  allProcesses: '全部工序',
  finishedOf: '成品 {{qty, decimal}} / {{orderQty, decimal}} 件',
  ofOrderedQty: '订单共 {{qty, decimal}} 件',
  lastOutput: '最近记录 {{date}}',
  dailyOutput: '每日产量',
  dayDescription: '{{date}}：成品 {{finishedQty, decimal}} 件，全部工序 {{outputQty, decimal}} 件',
  outputIn: '{{range}}的产量',
  outputOnCurrentOrders: '未结案订单的累计产量',
  outputToDate: '累计产量',
  noOrdersTitle: '没有待生产的订单',
  noOrdersMessage: '订单确认后，会在这里显示生产进度。',
  noOutput: '暂无产量',
  noOutputMessage: '每天登记产量，即可按订单、车间和工人查看进度。',
  outputRecord: '产量记录',
  record: '登记产量',
  recordLate: '补录产量',
  recordAnother: '再记一条',
  recordedSoFar: '{{process}}已登记 {{qty, decimal}} / {{orderQty, decimal}} 件',
  outsideFactoryHint: '外发工厂不用选工人。',
  saved: '产量已登记',
  queued: '已保存在本机，待同步',
  correct: '录错了？作废重录',
  excessTitle: '超出订单数量',
  excessMessage:
    '{{process}}累计将达 {{totalQty, decimal}} 件。订单数量为 {{orderQty, decimal}} 件，含溢装最多 {{maxQty, decimal}} 件。',
  recordAnyway: '仍然登记',
  void: '作废',
  voided: '已作废',
  voidTitle: '作废这条记录？',
  voidMessage: '{{orderNo}} 的{{process}} {{qty, decimal}} 件将不再计入进度和工资。',
  voidedMessage: '记录已作废',
};

export const productionErrors: Translation<typeof en.productionErrors> = {
  order_not_confirmed: '{{orderNo}} 尚未确认。',
  output_after_order_ended: '{{orderNo}} 已于 {{endedDate, day}}结束，请选择当天或更早的日期。',
  output_exceeds_tolerance: '该工序累计将达 {{totalQty, decimal}} 件，超过上限 {{maxQty, decimal}} 件。',
  output_in_approved_payroll: '这条记录已计入审核通过的工资表，不能作废。',
};

export const productionActivity: Translation<typeof en.productionActivity> = {
  output_recorded: '登记产量：{{workshopName}} {{process, process}} {{qty, decimal}} 件',
  output_voided: '作废产量 {{process, process}} {{qty, decimal}} 件：{{reason}}',
};
