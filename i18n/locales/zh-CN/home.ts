import type { Translation } from '../../types';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greetings: {
    morning: '早上好，{{name}}',
    afternoon: '下午好，{{name}}',
    evening: '晚上好，{{name}}',
  },
  search: '搜索订单、款号、客户、物料',
  unreadMessages: '消息中心，{{count}} 条未读',
  pendingApprovals: '待我审批',
  openTasks: '待办任务',
  unreadAlerts: '未读预警',
  emptyTitle: '创建第一个客户或样衣',
  emptyMessage: '有了客户和款式，就可以开始接单。',
  actions: {
    newOrder: {
      title: '新建订单',
      hint: '录入或导入',
    },
    newSample: {
      title: '新建样衣',
      hint: '拍照建档',
    },
    suggestions: {
      title: '采购建议',
      hint: '按订单缺料',
    },
    newPurchaseOrder: {
      title: '新建采购单',
      hint: '手工录入',
    },
    recordOutput: {
      title: '登记产量',
      hint: '按工人录入',
    },
    progress: {
      title: '生产进度',
      hint: '按订单查看',
    },
    issueStock: {
      title: '领料',
      hint: '按订单发料',
    },
    receiveGoods: {
      title: '采购入库',
      hint: '按采购单收货',
    },
    cashBook: {
      title: '出纳日记账',
      hint: '收款与付款',
    },
    receivables: {
      title: '应收',
      hint: '未收货款',
    },
  },
  salesGroup: '销售与单证',
  supplyGroup: '供应与生产',
  teamGroup: '协作',
  shortcuts: {
    samples: '样衣',
    customers: '客户',
    followUp: '跟单',
    salesPlan: '销售计划',
    tradeDocs: '发票箱单',
    lettersOfCredit: '信用证',
    customs: '海关合同',
    suggestions: '采购建议',
    purchaseOrders: '采购单',
    stock: '库存',
    production: '生产进度',
    tasks: '任务',
    messages: '消息',
    workLog: '工作日志',
    baseData: '基础资料',
  },
};
