import type { Translation } from '../../types';
import type * as en from '../en/date-ranges';

export const dateRanges: Translation<typeof en.dateRanges> = {
  period: '时间段',
  today: '今天',
  last7Days: '近 7 天',
  thisMonth: '本月',
  lastMonth: '上月',
  thisYear: '今年',
  custom: '自选日期',
  from: '开始日期',
  to: '结束日期',
};

export const dateErrors: Translation<typeof en.dateErrors> = {
  date_in_future: '请选择今天或更早的日期。',
  invalid_date_range: '结束日期早于开始日期。',
};
