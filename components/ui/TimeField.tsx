import { listIntegers } from '@/lib/collections';
import { formatHour, formatTimeOfDay } from '@/lib/i18n/format-time';
import { useLocale } from '@/lib/state/hooks';
import { padTwoDigits } from '@/lib/time/iso-date';
import { buildTimeOfDay, getTimeParts, type TimeOfDay } from '@/lib/time/time-of-day';

import { FieldButton } from './Field';
import { buildOptions } from './option';
import { PickerSheet, Select, SelectGroup } from './Select';
import { useSheet } from './Sheet';

interface TimePickerProps {
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}

export function TimePicker({ time, onChange }: TimePickerProps) {
  const locale = useLocale();
  const parts = getTimeParts(time);
  return (
    <SelectGroup>
      <Select
        label={locale.t('time.hour')}
        value={parts.hour}
        options={buildOptions(listIntegers(0, 23), (hour) => formatHour(locale, hour))}
        onChange={(hour) => onChange(buildTimeOfDay({ ...parts, hour }))}
      />
      <Select
        label={locale.t('time.minute')}
        value={parts.minute}
        options={buildOptions(listIntegers(0, 59), padTwoDigits)}
        onChange={(minute) => onChange(buildTimeOfDay({ ...parts, minute }))}
      />
    </SelectGroup>
  );
}

export function TimeField({ label, ...pickerProps }: TimePickerProps & { label: string }) {
  const locale = useLocale();
  const sheet = useSheet();
  return (
    <>
      <FieldButton
        label={label}
        value={formatTimeOfDay(locale, pickerProps.time)}
        onPress={sheet.open}
      />
      <PickerSheet title={label} {...sheet.control}>
        <TimePicker {...pickerProps} />
      </PickerSheet>
    </>
  );
}
