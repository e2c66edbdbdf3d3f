import { HeroPanel } from '@/components/art/HeroPanel';
import type { DayDetails } from '@/lib/calendar/day-details';
import { ME_MONTH } from '@/lib/calendar/numbering';
import { formatEventLabel } from '@/lib/i18n/format-almanac';
import { formatMalayalamDay } from '@/lib/i18n/format-date';
import { formatHijriDate, formatSakaDate } from '@/lib/i18n/format-day';
import { MISSING_VALUE, joinPhrases } from '@/lib/i18n/locale';
import { useLocale, useToday } from '@/lib/state/hooks';

export function DayHero({ day }: { day: DayDetails }) {
  const locale = useLocale();
  const isToday = day.date === useToday();
  const era = locale.t('almanac.era', { year: day.malayalamDate?.year ?? MISSING_VALUE });
  const [mainEvent] = day.events;

  return (
    <HeroPanel
      meMonth={day.malayalamDate?.month ?? ME_MONTH.dhanu}
      eyebrow={joinPhrases(isToday && locale.t('date.today'), era)}
      title={formatMalayalamDay(locale, day.malayalamDate)}
      lines={[formatHijriDate(locale, day), formatSakaDate(locale, day)]}
      pill={mainEvent && formatEventLabel(locale, mainEvent)}
    />
  );
}
