import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Screen';
import { getYearBounds } from '@/lib/i18n/format-date';
import { useCalendar, useLocale, useServices, useToday } from '@/lib/state/hooks';
import { isDateInRange } from '@/lib/time/iso-date';

import { DayView } from './DayView';
import { TodayButton } from './TodayButton';
import { useBrowsedDate } from './use-browsed-date';
import { WelcomeBanner } from './WelcomeBanner';

function ClockNotice() {
  const { t } = useLocale();
  const calendar = useCalendar();
  const today = useToday();
  if (isDateInRange(today, calendar)) return null;
  return (
    <Notice
      icon={CalendarOff}
      tone="error"
      title={t('day.clockTitle')}
      body={t('day.clockBody', getYearBounds(calendar))}
    />
  );
}

export function TodayScreen() {
  const { appHost } = useServices();
  const { date, homeDate, setDate } = useBrowsedDate();
  const isHome = date === homeDate;

  useEffect(() => appHost.subscribeToForeground(() => setDate(null)), [appHost, setDate]);

  return (
    <View className="flex-1">
      <Page overlay={isHome ? 'tabBar' : 'tabBarAndButton'}>
        <View className="pt-4">
          <DayView date={date} onChangeDate={setDate}>
            <ClockNotice />
            <WelcomeBanner />
          </DayView>
        </View>
      </Page>
      {!isHome && <TodayButton hasTabBar onPress={() => setDate(null)} />}
    </View>
  );
}
