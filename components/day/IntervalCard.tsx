import BellPlus from 'lucide-react-native/icons/bell-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Moon } from '@/components/art/Moon';
import { openNewReminder } from '@/components/navigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DayDetails, DayInterval } from '@/lib/calendar/day-details';
import { getPaksha, type IntervalKind } from '@/lib/calendar/numbering';
import { formatDuration, formatIntervalEnd, getIntervalName } from '@/lib/i18n/format-almanac';
import { useLocale, useSetting } from '@/lib/state/hooks';
import type { IsoDate } from '@/lib/time/iso-date';

function IntervalHeading({ kind, index }: { kind: IntervalKind; index: number | undefined }) {
  const { t } = useLocale();
  const isKnownThidhi = kind === 'thidhi' && index !== undefined;
  return (
    <View className="flex-row items-center gap-1 pr-5">
      {isKnownThidhi ? (
        <Moon thidhiIndex={index} size={16} />
      ) : (
        <Icon icon={Sparkles} color="festival" size={16} />
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {t(isKnownThidhi ? `almanac.${getPaksha(index)}Heading` : `almanac.${kind}`)}
      </Text>
    </View>
  );
}

function IntervalEnd({ interval, date }: { interval: DayInterval; date: IsoDate }) {
  const locale = useLocale();
  const { timeZone } = useSetting('place');
  return (
    <>
      <Text weight="medium">{formatIntervalEnd(locale, interval, date, timeZone)}</Text>
      {interval.duration && (
        <Text variant="caption" color="onSurfaceVariant">
          {formatDuration(locale, interval.duration)}
        </Text>
      )}
    </>
  );
}

export function IntervalCard({ day, kind }: { day: DayDetails; kind: IntervalKind }) {
  const locale = useLocale();
  const [first, ...laterIntervals] = day[`${kind}s`];
  const name = getIntervalName(locale, kind, first?.index);
  const formatThen = ({ index }: DayInterval) =>
    locale.t('almanac.then', { name: getIntervalName(locale, kind, index) });

  // The last one is tomorrow's. Any before it contains no sunrise, so it is shown in full here.
  const containedIntervals = laterIntervals.slice(0, -1);
  const lastInterval = laterIntervals.at(-1);

  return (
    <Card className="grow p-3">
      <IntervalHeading kind={kind} index={first?.index} />
      <Text variant="title" weight="bold">
        {name}
      </Text>
      {first && day.sunTimes && <IntervalEnd interval={first} date={day.date} />}
      {containedIntervals.map((interval) => (
        <View key={interval.index} className="mt-2 border-t border-outline pt-2">
          <Text weight="bold">{formatThen(interval)}</Text>
          <IntervalEnd interval={interval} date={day.date} />
        </View>
      ))}
      {lastInterval && (
        <Text variant="caption" weight="medium" color="primary">
          {formatThen(lastInterval)}
        </Text>
      )}
      {first && (
        <IconButton
          icon={BellPlus}
          label={locale.t('day.remindAbout', { name })}
          size={18}
          onPress={() => openNewReminder({ date: day.date, type: kind })}
          className="absolute -right-0.5 -top-0.5"
        />
      )}
    </Card>
  );
}
