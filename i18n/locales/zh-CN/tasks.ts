import type { Translation } from '../../types';
import type * as en from '../en/tasks';

export const tasks: Translation<typeof en.tasks> = {
  title: '任务',
  teamTitle: '全公司任务',
  detailTitle: '任务详情',
  add: '新建任务',
  edit: '编辑任务',
  segments: { mine: '我的', assigned: '我分配的', done: '已完成', teamOpen: '未完成', teamDone: '已完成' },
  empty: {
    mine: { title: '没有待办任务', message: '分配给您的任务会显示在这里。' },
    assigned: { title: '还没有分配任务', message: '分配任务后，同事会收到通知。' },
    teamDone: { title: '还没有已完成的任务', message: '公司所有已完成的任务都会显示在这里。' },
    teamOpen: { title: '没有未完成的任务', message: '公司所有未完成的任务都会显示在这里。' },
    done: { title: '还没有已完成的任务', message: '标记完成的任务会显示在这里。' },
  },
  overdue: '已逾期',
  later: '以后',
  nothingLater: '今天之后暂无安排',
  done: '已完成',
  dueToday: '今天到期',
  tomorrow: '明天',
  inOneWeek: '一周后',
  daysLate_other: '逾期 {{count}} 天',
  from: '来自 {{name}}',
  ownTask: '自己的任务',
  titleField: '标题',
  titlePlaceholder: '要做什么？',
  assignee: '负责人',
  creator: '分配人',
  dueDate: '截止日期',
  order: '关联订单',
  createdAt: '创建时间',
  doneAt: '完成时间',
  sendMessage: '发消息',
  markDone: '标记完成',
  reopen: '重新打开',
  undo: '撤销',
  added: '任务已添加',
  assigned: '任务已分配，已通知{{name}}。',
  completed: '任务已完成',
  reopened: '任务已重新打开',
};

export const taskErrors: Translation<typeof en.taskErrors> = {
  not_task_creator: '只有任务创建人或管理员可以修改。',
};
