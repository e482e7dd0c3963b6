import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation, zh } from 'react-native-paper-dates';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { useToday } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from '@/hooks/useForm';
import { formatFullDate, shiftDate, toIsoDate } from '@/lib/dates';
import { spacing } from '@/lib/tokens';

import { PickerButton, type PickerFrameProps } from './PickerField';

registerTranslation('en', enGB);
registerTranslation('zh', zh);

interface DateOptions {
  minDate?: string;
  maxDate?: string;
  /** One-tap dates above the calendar. Defaults to today, and yesterday for a date that cannot be in the future. */
  shortcuts?: { label: string; date: string }[];
}

interface DateSheetProps extends SheetControl, DateOptions {
  title: string;
  value: string;
  onChange: (isoDate: string) => void;
}

export function DateSheet({ isOpen, close, title, value, onChange, minDate, maxDate, shortcuts }: DateSheetProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const colors = useColors();
  const today = useToday();
  const defaultShortcuts = [
    { label: t('common.today'), date: today },
    ...(maxDate === today ? [{ label: t('common.yesterday'), date: shiftDate(today, -1) }] : []),
  ];
  const isInRange = (date: string) => date >= (minDate ?? date) && date <= (maxDate ?? date);

  function selectDate(isoDate: string): void {
    close();
    onChange(isoDate);
  }

  return (
    <Sheet
      isOpen={isOpen}
      close={close}
      title={title}
      header={
        <ChipGroup>
          {(shortcuts ?? defaultShortcuts)
            .filter(({ date }) => isInRange(date))
            .map(({ label, date }) => (
              <Chip key={label} label={label} isSelected={date === value} onPress={() => selectDate(date)} />
            ))}
        </ChipGroup>
      }
    >
      <View style={styles.calendar}>
        <ThemeProvider theme={{ ...theme, colors: { ...theme.colors, primary: colors.text, onPrimary: colors.card } }}>
          <Calendar
            mode="single"
            locale={i18n.language}
            startWeekOnMonday
            date={value ? parseISO(value) : undefined}
            validRange={{
              startDate: minDate ? parseISO(minDate) : undefined,
              endDate: maxDate ? parseISO(maxDate) : undefined,
            }}
            startYear={2000}
            endYear={2099}
            onChange={({ date }) => date && selectDate(toIsoDate(date))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

/** A `YYYY-MM-DD` date, or `''` while none is chosen. */
export function DateField(props: FieldProps<string> & PickerFrameProps & DateOptions) {
  const { value, onChange, onBlur: _onBlur, minDate, maxDate, shortcuts, ...frame } = props;
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        {...frame}
        icon="calendar-blank-outline"
        text={value ? formatFullDate(value) : undefined}
        onPress={sheet.open}
        onClear={() => onChange('')}
      />
      <DateSheet
        {...sheet}
        title={frame.label}
        value={value}
        onChange={onChange}
        minDate={minDate}
        maxDate={maxDate}
        shortcuts={shortcuts}
      />
    </>
  );
}

const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: -spacing.sm } });
