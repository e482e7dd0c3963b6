import type { Translation } from '../../types';
import type * as en from '../en/inbox';

export const inbox: Translation<typeof en.inbox> = {
  alerts: '预警中心',
  messages: '消息中心',
  channelName: '预警和消息',
  segments: { inbox: '收件箱', colleagues: '同事' },
  kind: '类型',
  kinds: {
    low_stock: '库存偏低',
    ship_date: '交期',
    milestone_overdue: '节点逾期',
    lc_expiry: '信用证',
    customs_expiry: '海关合同',
    approval: '审批',
    task: '任务',
    message: '同事消息',
  },
  unread: '未读',
  unreadCount: '未读 {{count}}',
  markAllRead: '全部标为已读',
  markedAllRead: '已全部标为已读',
  noAlerts: '暂无预警',
  noAlertsMessage: '库存偏低、交期临近、节点逾期和单证到期都会在这里提醒。',
  noMessages: '还没有消息',
  noMessagesMessage: '同事消息、审批通知和任务通知会显示在这里。',
  noConversations: '还没有对话',
  noConversationsMessage: '给同事发消息，对方会收到通知。',
  noColleagues: '管理员可以在“我的”中邀请同事。',
  chooseColleague: '选择同事',
  deniedTitle: '手机通知已关闭',
  deniedMessage: '所有提醒仍会显示在这里。点此前往系统设置开启。',
  compose: '发消息',
  message: '消息',
  messagePlaceholder: '输入消息',
  send: '发送',
  ownMessage: '我：{{text}}',
  privacyHint: '只有你们两人能看到这段对话。',
  colleagueDeactivated: '该同事已停用，无法接收消息。',
};

export const inboxErrors: Translation<typeof en.inboxErrors> = { message_to_self: '请选择自己以外的同事。' };
