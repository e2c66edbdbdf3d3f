import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SwipePager, type Paging } from '@/components/ui/SwipePager';
import { getDayDetails, type DayDetails } from '@/lib/calendar/day-details';
import { useCalendar, useLocale, useSetting } from '@/lib/state/hooks';
import { addDays, type IsoDate } from '@/lib/time/iso-date';

import { DayActions } from './DayActions';
import { DayEvents } from './DayEvents';
import { DayHeader } from './DayHeader';
import { DayHero } from './DayHero';
import { DayReminders } from './DayReminders';
import { DayTimeline } from './DayTimeline';
import { IntervalCard } from './IntervalCard';
import { SunCard } from './SunCard';

function DataNotice({ day }: { day: DayDetails }) {
  const { t } = useLocale();
  if (!day.malayalamDate || day.naals.length === 0 || day.thidhis.length === 0) {
    return (
      <Notice
        icon={CircleAlert}
        tone="festival"
        title={t('day.missingTitle')}
        body={t('day.missingBody')}
      />
    );
  }
  if (day.sunTimes) return null;
  return <Notice icon={SunMoon} title={t('day.polarTitle')} body={t('day.polarBody')} />;
}

interface DayViewProps {
  date: IsoDate;
  onChangeDate(date: IsoDate): void;
  /** Banners shown under the header. */
  children?: ReactNode;
}

/** The layout shared by Today, Day Detail and the tablet's second pane. */
export function DayView({ date, onChangeDate, children }: DayViewProps) {
  const calendar = useCalendar();
  const day = getDayDetails(calendar, date, useSetting('place'), useSetting('hijriOffset'));
  // The timeline and the events are lower on the page, so they follow the rest of a new day.
  const deferredDay = useDeferredValue(day);
  const paging: Paging = {
    onPrevious: date > calendar.firstDate ? () => onChangeDate(addDays(date, -1)) : null,
    onNext: date < calendar.lastDate ? () => onChangeDate(addDays(date, 1)) : null,
  };

  return (
    <View className="gap-3">
      <DayHeader date={date} paging={paging} />
      {children}
      <SwipePager pageKey={date} {...paging}>
        <View className="gap-3">
          <DayHero day={day} />
          <DataNotice day={day} />
          <Columns>
            <IntervalCard day={day} kind="naal" />
            <IntervalCard day={day} kind="thidhi" />
          </Columns>
          <SunCard sunTimes={day.sunTimes} />
          <DayReminders date={date} />
          <DayActions day={day} />
          <DayTimeline day={deferredDay} />
          <DayEvents events={deferredDay.events} />
        </View>
      </SwipePager>
    </View>
  );
}
