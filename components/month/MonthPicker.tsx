import { ChipGroup } from '@/components/ui/ChipGroup';
import { buildMonthOptions } from '@/components/ui/DateFields';
import { buildOptions } from '@/components/ui/option';
import { Select } from '@/components/ui/Select';
import { useCalendar, useLocale } from '@/lib/state/hooks';
import { buildIsoDate, getDateParts, listYears, type IsoDate } from '@/lib/time/iso-date';

interface MonthPickerProps {
  month: IsoDate;
  onChange(month: IsoDate): void;
  onDone(): void;
}

export function MonthPicker({ month: monthDate, onChange, onDone }: MonthPickerProps) {
  const locale = useLocale();
  const calendar = useCalendar();
  const parts = getDateParts(monthDate);

  function selectMonth(month: number) {
    onChange(buildIsoDate({ ...parts, month }));
    onDone();
  }

  return (
    <>
      <Select
        label={locale.t('date.year')}
        value={parts.year}
        options={buildOptions(listYears(calendar), String)}
        onChange={(year) => onChange(buildIsoDate({ ...parts, year }))}
      />
      <ChipGroup
        isGrid
        label={locale.t('date.month')}
        value={parts.month}
        options={buildMonthOptions(locale)}
        onChange={selectMonth}
      />
    </>
  );
}
