import { clsx } from 'clsx';
import { View } from 'react-native';

import { listIntegers } from '@/lib/collections';
import { getMonthName } from '@/lib/i18n/format-date';
import type { Locale } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/state/hooks';
import {
  buildIsoDate,
  getDateParts,
  isIsoDate,
  listYears,
  type DateParts,
  type DateRange,
} from '@/lib/time/iso-date';

import { FieldError } from './Field';
import { useIsSingleColumn } from './layout';
import { buildOptions, type Option } from './option';
import { SelectField } from './Select';

export function buildMonthOptions(locale: Locale): Option<number>[] {
  return buildOptions(listIntegers(1, 12), (month) => getMonthName(locale, 'months', month));
}

interface DateFieldsProps {
  /** `YYYY-MM-DD`. It can be impossible (31 February), because no choice is silently altered. */
  date: string;
  range: DateRange;
  onChange(date: string): void;
}

export function DateFields({ date, range, onChange }: DateFieldsProps) {
  const locale = useLocale();
  const isRow = !useIsSingleColumn();
  const parts = getDateParts(date);
  const changeParts = (change: Partial<DateParts>) =>
    onChange(buildIsoDate({ ...parts, ...change }));

  return (
    <View className="gap-1">
      <View className={clsx('gap-2', isRow && 'flex-row')}>
        <View className={isRow ? 'flex-[2]' : 'shrink-0'}>
          <SelectField
            label={locale.t('date.day')}
            value={parts.day}
            options={buildOptions(listIntegers(1, 31), String)}
            onChange={(day) => changeParts({ day })}
          />
        </View>
        <View className={isRow ? 'flex-[3]' : 'shrink-0'}>
          <SelectField
            label={locale.t('date.month')}
            value={parts.month}
            options={buildMonthOptions(locale)}
            onChange={(month) => changeParts({ month })}
          />
        </View>
        <View className={isRow ? 'flex-[2]' : 'shrink-0'}>
          <SelectField
            label={locale.t('date.year')}
            value={parts.year}
            options={buildOptions(listYears(range), String)}
            onChange={(year) => changeParts({ year })}
          />
        </View>
      </View>
      <FieldError error={isIsoDate(date) ? undefined : locale.t('date.nonexistent')} />
    </View>
  );
}
