import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, Legend } from '@/components/common/BarChart';
import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { type OutputFilter, useDailyOutput, useOrderProduction } from '@/hooks/production/useProduction';
import { useToday } from '@/hooks/useAccount';
import { countRangeDays, type DateRange, formatDateRange, getTrailingRange, listRangeDates } from '@/lib/date-ranges';
import { formatDate } from '@/lib/dates';
import { formatNumber, sumIntegers } from '@/lib/numbers';
import type { ColorName } from '@/lib/tokens';

const DEFAULT_DAY_COUNT = 14;
const MIN_DAY_COUNT = 7;
const MAX_DAY_COUNT = 31;

/** Returns the last days of `range` that fit the chart, extended backwards when it is too short to compare. */
function getChartRange(range: DateRange | null, defaultEndDate: string): DateRange {
  if (!range) return getTrailingRange(defaultEndDate, DEFAULT_DAY_COUNT);
  return getTrailingRange(range.endDate, Math.min(Math.max(countRangeDays(range), MIN_DAY_COUNT), MAX_DAY_COUNT));
}

export function DailyOutputCard({ filter, range }: { filter: OutputFilter; range: DateRange | null }) {
  const { t } = useTranslation();
  const today = useToday();
  const lastOutputDate = useOrderProduction(filter.orderId ?? '').data?.lastOutputDate;
  const chartRange = getChartRange(range, lastOutputDate ?? today);
  const query = useDailyOutput({ ...filter, ...chartRange });
  const [selectedDate, setSelectedDate] = useState('');
  return (
    <QueryView query={query} isInline>
      {({ items }) => {
        const days = listRangeDates(chartRange).map(
          (date) => items.find((item) => item.date === date) ?? { date, outputQty: 0, finishedQty: 0 },
        );
        const selectedDay = days.find((day) => day.date === selectedDate);
        const summedDays = selectedDay ? [selectedDay] : days;
        const period = selectedDay ? formatDate(selectedDay.date) : formatDateRange(chartRange);
        return (
          <Card>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="title" role="heading">
                {t('production.dailyOutput')}
              </Text>
              <Text variant="caption">{period}</Text>
            </Row>
            <Row gap="xl" wrap>
              <ChartTotal
                label={t('production.finished')}
                color="accent"
                qty={sumIntegers(summedDays.map((day) => day.finishedQty))}
              />
              <ChartTotal
                label={t('production.allProcesses')}
                color="brandSoft"
                qty={sumIntegers(summedDays.map((day) => day.outputQty))}
              />
            </Row>
            <BarChart
              columns={days.map(({ date, outputQty, finishedQty }) => ({
                label: String(Number(date.slice(-2))),
                description: t('production.dayDescription', { date: formatDate(date), outputQty, finishedQty }),
                bars: [
                  { value: outputQty, color: 'brandSoft' },
                  { value: finishedQty, color: 'accent' },
                ],
              }))}
              selectedIndex={selectedDay && days.indexOf(selectedDay)}
              onSelect={(index) => setSelectedDate(days[index] === selectedDay ? '' : (days[index]?.date ?? ''))}
            />
          </Card>
        );
      }}
    </QueryView>
  );
}

function ChartTotal({ label, color, qty }: { label: string; color: ColorName; qty: number }) {
  return (
    <Column gap="none" align="flex-start">
      <Legend items={[{ label, color }]} />
      <Text variant="screenTitle" tabular>
        {formatNumber(qty)}
      </Text>
    </Column>
  );
}
