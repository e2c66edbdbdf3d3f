import { ChipField } from '@/components/ui/ChipGroup';
import { DateFields } from '@/components/ui/DateFields';
import { Columns } from '@/components/ui/Field';
import { buildOptions } from '@/components/ui/option';
import { SelectField } from '@/components/ui/Select';
import { INTERVAL_COUNTS, MAX_ME_DAY, ME_MONTHS_IN_YEAR_ORDER } from '@/lib/calendar/numbering';
import { listIntegers } from '@/lib/collections';
import { getQualifiedIntervalName } from '@/lib/i18n/format-almanac';
import { getMonthName } from '@/lib/i18n/format-date';
import { formatRepeat } from '@/lib/i18n/format-reminder';
import { EARLIEST_DATE, buildRule } from '@/lib/reminders/draft';
import {
  isIntervalType,
  isMalayalamMonthType,
  listAllowedRepeats,
  listAllowedTypes,
} from '@/lib/reminders/reminder';
import { useCalendar, useLocale } from '@/lib/state/hooks';

import { EventField } from './EventField';
import { NaalFinder } from './NaalFinder';
import type { RuleFieldProps } from './rule-field-props';

function DayField({ rule, onChange }: RuleFieldProps) {
  const locale = useLocale();
  const kind = rule.type;
  if (!isIntervalType(kind)) {
    return (
      <SelectField
        label={locale.t('date.day')}
        value={rule.meDay}
        options={buildOptions(listIntegers(1, MAX_ME_DAY), String)}
        onChange={(meDay) => onChange({ meDay })}
      />
    );
  }
  return (
    <SelectField
      label={locale.t(`almanac.${kind}`)}
      value={rule[`${kind}Index`]}
      options={buildOptions(listIntegers(1, INTERVAL_COUNTS[kind]), (index) =>
        getQualifiedIntervalName(locale, kind, index),
      )}
      onChange={(index) =>
        onChange(kind === 'naal' ? { naalIndex: index } : { thidhiIndex: index })
      }
    />
  );
}

function MalayalamFields({ rule, onChange }: RuleFieldProps) {
  const locale = useLocale();
  return (
    <Columns>
      <DayField key={rule.type} rule={rule} onChange={onChange} />
      {rule.repeat !== 'monthly' && (
        <SelectField
          label={locale.t('date.month')}
          value={rule.meMonth}
          options={buildOptions(ME_MONTHS_IN_YEAR_ORDER, (meMonth) =>
            getMonthName(locale, 'meMonths', meMonth),
          )}
          onChange={(meMonth) => onChange({ meMonth })}
        />
      )}
    </Columns>
  );
}

export function RuleFields({
  rule,
  areErrorsVisible,
  onChange,
}: RuleFieldProps & { areErrorsVisible: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const { lastDate } = useCalendar();
  const { seriesId } = buildRule(rule);

  return (
    <>
      <ChipField
        label={t('editor.remindBy')}
        value={rule.type}
        options={buildOptions(listAllowedTypes(rule.observanceRule), (type) =>
          t(`reminderType.${type}`),
        )}
        onChange={(type) => onChange({ type })}
      />
      {isMalayalamMonthType(rule.type) && <MalayalamFields rule={rule} onChange={onChange} />}
      {isIntervalType(rule.type) && <NaalFinder rule={rule} onChange={onChange} />}
      {rule.type === 'gregorian' && (
        <DateFields
          date={rule.gregorianDate}
          range={{ firstDate: EARLIEST_DATE, lastDate }}
          onChange={(gregorianDate) => onChange({ gregorianDate })}
        />
      )}
      {rule.type === 'event' && (
        <EventField rule={rule} isErrorVisible={areErrorsVisible} onChange={onChange} />
      )}
      <ChipField
        label={t('editor.repeat')}
        value={rule.repeat}
        options={buildOptions(listAllowedRepeats(rule.type), (repeat) =>
          formatRepeat(locale, repeat, seriesId),
        )}
        onChange={(repeat) => onChange({ repeat })}
      />
    </>
  );
}
