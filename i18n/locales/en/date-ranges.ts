export const dateRanges = {
  period: 'Period',
  today: 'Today',
  last7Days: 'Last 7 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  custom: 'Choose dates',
  from: 'From',
  to: 'To',
};

export const dateErrors = {
  date_in_future: 'Choose today or an earlier date.',
  invalid_date_range: 'The end date is before the start date.',
};
