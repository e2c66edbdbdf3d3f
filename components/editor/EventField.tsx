import { SearchableField } from '@/components/ui/SearchableField';
import { searchSeries } from '@/lib/events/search-events';
import { formatShortDate } from '@/lib/i18n/format-date';
import { getSeriesName } from '@/lib/i18n/format-reminder';
import { useCalendar, useLocale, useToday } from '@/lib/state/hooks';

import type { RuleFieldProps } from './rule-field-props';

export function EventField({
  rule: { seriesId },
  isErrorVisible,
  onChange,
}: RuleFieldProps & { isErrorVisible: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const calendar = useCalendar();
  const today = useToday();

  const searchOptions = (query: string) =>
    searchSeries(calendar, query, today).map((event) => ({
      value: event.seriesId,
      label: getSeriesName(locale, calendar, event.seriesId),
      description: formatShortDate(locale, event.date),
    }));

  return (
    <SearchableField
      label={t('reminderType.event')}
      value={seriesId ?? ''}
      valueLabel={seriesId ? getSeriesName(locale, calendar, seriesId) : t('editor.chooseEvent')}
      searchLabel={t('editor.searchEvents')}
      emptyMessage={t('search.emptyTitle')}
      error={isErrorVisible && !seriesId ? t('editor.eventRequired') : undefined}
      searchOptions={searchOptions}
      onChange={(chosenId) => onChange({ seriesId: chosenId })}
    />
  );
}
