import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { useContentWidth, useIsSingleColumn } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SOLID_BACKGROUNDS, TINTED_BACKGROUNDS } from '@/components/ui/tone-classes';
import type { DayInterval, DaySunTimes } from '@/lib/calendar/day-details';
import type { IntervalKind } from '@/lib/calendar/numbering';
import { listHourTicks, listIntervalSpans, type TimelineSpan } from '@/lib/calendar/timeline';
import { getIntervalName } from '@/lib/i18n/format-almanac';
import { convertToTwelveHour, getDayPeriod } from '@/lib/i18n/format-time';
import { useLocale, useSetting } from '@/lib/state/hooks';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_SIZES } from '@/lib/theme/tokens';
import { getFittingFontSize, getFontMetrics } from '@/lib/theme/typography';

/** The card's padding and border, on both sides. */
const CARD_INSETS = 26;
const AXIS_FONT_SIZE = 11.5;
const MIN_LABEL_FONT_SIZE = 10;
const NAAZIKA_TICKS = [0, 15, 30, 45, 60];

export function formatPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

export function TimelineBar({ span, className, ...props }: ViewProps & { span: TimelineSpan }) {
  return (
    <View
      className={clsx('absolute inset-y-0 items-center justify-center', className)}
      style={{ left: formatPercent(span.start), width: formatPercent(span.end - span.start) }}
      {...props}
    />
  );
}

export function HourAxis({ sunTimes }: { sunTimes: DaySunTimes }) {
  const locale = useLocale();
  const { timeZone } = useSetting('place');
  const { fontSize, lineHeight } = getFontMetrics(AXIS_FONT_SIZE * useTheme().textScale);
  const hourStep = useIsSingleColumn() ? 6 : 3;
  const halfWidth = hourStep / 24 / 2;
  const ticks = listHourTicks(sunTimes, timeZone, hourStep)
    .map(({ hour, position }) => ({ hour, start: position - halfWidth, end: position + halfWidth }))
    .filter(({ start, end }) => start >= 0 && end <= 1);

  return (
    <View style={{ height: lineHeight }}>
      {ticks.map(({ hour, ...span }) => (
        <TimelineBar key={hour} span={span}>
          <Text color="onSurfaceVariant" maxFontSize={fontSize}>
            {locale.t('timeline.hourTick', {
              hour: convertToTwelveHour(hour),
              period: getDayPeriod(locale, hour).toLowerCase(),
            })}
          </Text>
        </TimelineBar>
      ))}
    </View>
  );
}

export function NaazikaAxis() {
  const fontSize = AXIS_FONT_SIZE * useTheme().textScale;
  return (
    <View className="flex-row justify-between">
      {NAAZIKA_TICKS.map((naazika) => (
        <Text key={naazika} color="onSurfaceVariant" maxFontSize={fontSize}>
          {naazika}
        </Text>
      ))}
    </View>
  );
}

interface IntervalTrackProps {
  sunTimes: DaySunTimes;
  kind: IntervalKind;
  intervals: DayInterval[];
}

export function IntervalTrack({ sunTimes, kind, intervals }: IntervalTrackProps) {
  const locale = useLocale();
  const trackWidth = useContentWidth() - CARD_INSETS;
  const { lineHeight } = getFontMetrics(FONT_SIZES.caption * useTheme().textScale);
  const tone = kind === 'naal' ? 'primary' : 'festival';

  return (
    <View style={{ height: lineHeight + 2 }}>
      {listIntervalSpans(sunTimes, intervals).map((span, spanIndex) => {
        const name = getIntervalName(locale, kind, span.index);
        const maxFontSize = getFittingFontSize(` ${name} `, (span.end - span.start) * trackWidth);
        const isSolid = spanIndex % 2 === 0;
        return (
          <TimelineBar
            key={spanIndex}
            span={span}
            className={clsx('rounded-md', (isSolid ? SOLID_BACKGROUNDS : TINTED_BACKGROUNDS)[tone])}
          >
            {maxFontSize >= MIN_LABEL_FONT_SIZE && (
              <Text
                variant="caption"
                weight="semibold"
                color={isSolid ? 'onPrimary' : tone}
                maxFontSize={maxFontSize}
              >
                {name}
              </Text>
            )}
          </TimelineBar>
        );
      })}
    </View>
  );
}
