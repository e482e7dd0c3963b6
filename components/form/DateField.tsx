import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { useToday } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from '@/hooks/useForm';
import { MAX_DATE, MIN_DATE } from '@/lib/calendar';
import { formatFullDate, shiftDate } from '@/lib/dates';

import { Calendar } from './Calendar';
import { PickerButton, type PickerFrameProps } from './PickerField';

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

export function DateSheet(props: DateSheetProps) {
  const { title, isOpen, close, value, onChange, minDate = MIN_DATE, maxDate = MAX_DATE, shortcuts } = props;
  const { t } = useTranslation();
  const today = useToday();
  const defaultShortcuts = [
    { label: t('common.today'), date: today },
    ...(maxDate === today ? [{ label: t('common.yesterday'), date: shiftDate(today, -1) }] : []),
  ];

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
            .filter(({ date }) => date >= minDate && date <= maxDate)
            .map(({ label, date }) => (
              <Chip key={label} label={label} isSelected={date === value} onPress={() => selectDate(date)} />
            ))}
        </ChipGroup>
      }
    >
      <Calendar value={value} minDate={minDate} maxDate={maxDate} onSelect={selectDate} />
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
