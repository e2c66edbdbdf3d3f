import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Legend, LegendItem } from '@/components/ui/Legend';
import { Text } from '@/components/ui/Text';
import type { DayDetails, DaySunTimes } from '@/lib/calendar/day-details';
import { convertMsToNaazika } from '@/lib/calendar/naazika';
import { getTimelinePosition, getTimelineSpan } from '@/lib/calendar/timeline';
import { formatDuration } from '@/lib/i18n/format-almanac';
import { listAlmanacLines } from '@/lib/i18n/format-day';
import { useLocale, useSetting, useToday } from '@/lib/state/hooks';
import { useNow } from '@/lib/state/use-now';

import { HourAxis, IntervalTrack, NaazikaAxis, TimelineBar, formatPercent } from './TimelineParts';

// Rahu kaalam is solid and Gulika kaalam is an outline, so that colour is not the only signal.
const RAHU_CLASSES = 'rounded-[3px] bg-holiday';
const GULIKA_CLASSES = 'rounded-[3px] border-2 border-onSurfaceVariant';
const NIGHT_CLASSES = 'rounded-[4px] bg-outline opacity-60';

function NowLabel({ sunTimes }: { sunTimes: DaySunTimes }) {
  const locale = useLocale();
  const now = useNow();
  if (now < sunTimes.sunrise || now > sunTimes.nextSunrise) return null;

  const duration = formatDuration(locale, convertMsToNaazika(now - sunTimes.sunrise));
  return (
    <LegendItem label={locale.t('timeline.now', { duration })}>
      <View className="h-1.5 w-1.5 rounded-full bg-onSurface" />
    </LegendItem>
  );
}

function NowLine({ sunTimes }: { sunTimes: DaySunTimes }) {
  const position = getTimelinePosition(sunTimes, useNow());
  if (position < 0 || position > 1) return null;
  return (
    <View
      className="absolute -top-1 bottom-0 -ml-[3px] items-center"
      style={{ left: formatPercent(position) }}
    >
      <View className="h-1.5 w-1.5 rounded-full bg-onSurface" />
      <View className="w-[1.5px] flex-1 bg-onSurface" />
    </View>
  );
}

export function DayTimeline({ day }: { day: DayDetails }) {
  const locale = useLocale();
  const { t } = locale;
  const { timeZone } = useSetting('place');
  const isToday = day.date === useToday();
  const { sunTimes } = day;
  if (!sunTimes || day.naals.length === 0) return null;

  const night = getTimelineSpan(sunTimes, sunTimes.sunset, sunTimes.nextSunrise);
  const rahu = getTimelineSpan(sunTimes, sunTimes.rahuStart, sunTimes.rahuEnd);
  const gulika = getTimelineSpan(sunTimes, sunTimes.gulikaStart, sunTimes.gulikaEnd);

  return (
    <Card className="gap-1 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" weight="semibold">
          {t('timeline.title')}
        </Text>
        {isToday && <NowLabel sunTimes={sunTimes} />}
      </View>
      <View accessible role="img" aria-label={listAlmanacLines(locale, day, timeZone).join('. ')}>
        <HourAxis sunTimes={sunTimes} />
        <View className="mt-1 gap-1 py-1.5">
          <TimelineBar span={night} className={NIGHT_CLASSES} />
          <IntervalTrack sunTimes={sunTimes} kind="naal" intervals={day.naals} />
          <IntervalTrack sunTimes={sunTimes} kind="thidhi" intervals={day.thidhis} />
          <View className="h-2.5">
            <TimelineBar span={rahu} className={RAHU_CLASSES} />
            <TimelineBar span={gulika} className={GULIKA_CLASSES} />
          </View>
          {isToday && <NowLine sunTimes={sunTimes} />}
        </View>
        <NaazikaAxis />
      </View>
      <Legend>
        <LegendItem label={t('almanac.rahu')}>
          <View className={`h-2.5 w-3.5 ${RAHU_CLASSES}`} />
        </LegendItem>
        <LegendItem label={t('almanac.gulika')}>
          <View className={`h-2.5 w-3.5 ${GULIKA_CLASSES}`} />
        </LegendItem>
        <LegendItem label={t('timeline.night')}>
          <View className={`h-3.5 w-3.5 ${NIGHT_CLASSES}`} />
        </LegendItem>
      </Legend>
    </Card>
  );
}
