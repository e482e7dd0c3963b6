import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useToday } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { clampDate, listCalendarWeeks, WEEK_COUNT, WEEKDAYS } from '@/lib/calendar';
import { formatFullDate, formatPeriod } from '@/lib/dates';
import { getPeriod, getYear, listYearPeriods, shiftPeriod } from '@/lib/periods';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';

const WEEKDAY_ROW_HEIGHT = 28;
const GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + WEEK_COUNT * MIN_TOUCH_SIZE;
const MAX_FONT_SCALE = 1.3;

interface CalendarProps {
  /** `''` while no date is chosen. */
  value: string;
  minDate: string;
  maxDate: string;
  onSelect: (isoDate: string) => void;
}

/** The days of one month. Its title opens the months of the year, to reach a distant date. */
export function Calendar(props: CalendarProps) {
  const { value, minDate, maxDate } = props;
  const { t } = useTranslation();
  const today = useToday();
  const [minPeriod, maxPeriod] = [getPeriod(minDate), getPeriod(maxDate)];
  const [period, setPeriod] = useState(clampDate(getPeriod(value || today), minPeriod, maxPeriod));
  const [isYearView, setIsYearView] = useState(false);

  function renderPageButton(direction: 'previous' | 'next') {
    const monthCount = (isYearView ? 12 : 1) * (direction === 'next' ? 1 : -1);
    const targetPeriod = clampDate(shiftPeriod(period, monthCount), minPeriod, maxPeriod);
    return (
      <IconButton
        icon={direction === 'next' ? 'chevron-right' : 'chevron-left'}
        label={t(`calendar.${direction}${isYearView ? 'Year' : 'Month'}`)}
        disabled={isYearView ? getYear(targetPeriod) === getYear(period) : targetPeriod === period}
        onPress={() => setPeriod(targetPeriod)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <Row gap="none">
        <Touchable aria-expanded={isYearView} onPress={() => setIsYearView(!isYearView)} style={styles.title}>
          <Text variant="title">{formatPeriod(period, isYearView ? 'year' : 'monthAndYear')}</Text>
          <Icon name={isYearView ? 'menu-up' : 'menu-down'} color="secondary" />
        </Touchable>
        {renderPageButton('previous')}
        {renderPageButton('next')}
      </Row>
      {isYearView ? (
        <View style={styles.months}>
          {listYearPeriods(getYear(period)).map((month) => (
            <View key={month} style={styles.month}>
              <CalendarCell
                text={formatPeriod(month, 'shortMonth')}
                label={formatPeriod(month)}
                isSelected={month === period}
                isCurrent={month === getPeriod(today)}
                disabled={month < minPeriod || month > maxPeriod}
                isWide
                onPress={() => {
                  setPeriod(month);
                  setIsYearView(false);
                }}
              />
            </View>
          ))}
        </View>
      ) : (
        <DayGrid {...props} period={period} />
      )}
    </View>
  );
}

function DayGrid({ period, value, minDate, maxDate, onSelect }: CalendarProps & { period: string }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View>
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE} flex>
            {t(`calendar.weekdays.${weekday}`)}
          </Text>
        ))}
      </Row>
      {listCalendarWeeks(period).map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.day}>
              {date !== null && (
                <CalendarCell
                  text={String(Number(date.slice(-2)))}
                  label={formatFullDate(date)}
                  isSelected={date === value}
                  isCurrent={date === today}
                  disabled={date < minDate || date > maxDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

interface CalendarCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  /** Today, or the month that contains it. */
  isCurrent: boolean;
  disabled: boolean;
  isWide?: boolean;
  onPress: () => void;
}

function CalendarCell({ text, label, isSelected, isCurrent, disabled, isWide, onPress }: CalendarCellProps) {
  const colors = useColors();
  const outline = isCurrent && { borderWidth: 1, borderColor: colors.secondary };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.pill, isWide && styles.widePill, isSelected ? { backgroundColor: colors.brand } : outline]}>
        <Text
          weight={isSelected || isCurrent ? 'semibold' : 'regular'}
          color={isSelected ? 'onBrand' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tabular
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point columns need most of the sheet's padding on a 320-point screen.
  calendar: { marginHorizontal: -spacing.md },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.md },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
  day: { flex: 1, height: MIN_TOUCH_SIZE },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: `${100 / 3}%`, height: GRID_HEIGHT / 4 },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  pill: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  widePill: { width: 80 },
});
