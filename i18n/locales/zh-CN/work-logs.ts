import type { Translation } from '../../types';
import type * as en from '../en/work-logs';

export const workLogs: Translation<typeof en.workLogs> = {
  title: '工作日志',
  segments: { mine: '我的', team: '全公司', compare: '对比' },
  add: '写日志',
  edit: '编辑日志',
  writeToday: '写今天的日志',
  emptyTitle: '还没有日志',
  emptyMessage: '每天记下做了什么，之后可以并排对比不同日期或不同同事。',
  text: '工作内容',
  textPlaceholder: '进展、问题和下一步计划',
  textHint: '公司所有同事都能看到。',
  existsTitle: '这一天已有日志',
  existsMessage: '点此编辑，或选择其他日期。',
  compareBy: '对比方式',
  modes: { dates: '两个日期', users: '两位同事' },
  user: '同事',
  firstUser: '同事一',
  secondUser: '同事二',
  firstDate: '日期一',
  secondDate: '日期二',
  chooseSecondUser: '请选择另一位同事进行对比',
  noEntry: '这一天没有日志。',
  completedTasks_other: '完成 {{count}} 项任务',
};

export const workLogErrors: Translation<typeof en.workLogErrors> = {
  not_work_log_author: '只有作者本人可以修改日志。',
  work_log_exists: '这一天已有日志，请编辑原日志或选择其他日期。',
  work_log_in_future: '请选择今天或更早的日期。',
};
