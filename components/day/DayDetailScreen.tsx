import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Page, StackHeader } from '@/components/ui/Screen';
import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { getYearBounds } from '@/lib/i18n/format-date';
import { useCalendar, useHomeDate, useLocale } from '@/lib/state/hooks';
import { isDateInRange, isIsoDate, type IsoDate } from '@/lib/time/iso-date';

import { DayView } from './DayView';
import { TodayButton } from './TodayButton';

function DayDetail({ initialDate }: { initialDate: IsoDate }) {
  const { t } = useLocale();
  const homeDate = useHomeDate();
  const [date, setDate] = useState(initialDate);

  return (
    <View className="flex-1">
      <StackHeader title={t('day.title')} />
      <Page overlay="button">
        <DayView date={date} onChangeDate={setDate} />
      </Page>
      {date !== homeDate && <TodayButton hasTabBar={false} onPress={() => setDate(homeDate)} />}
    </View>
  );
}

export function DayDetailScreen() {
  const { t } = useLocale();
  const calendar = useCalendar();
  const { date } = useLocalSearchParams();

  if (!isIsoDate(date)) {
    return <UnavailableScreen title={t('day.invalidTitle')} body={t('day.invalidBody')} />;
  }
  if (!isDateInRange(date, calendar)) {
    const body = t('day.outOfRangeBody', getYearBounds(calendar));
    return <UnavailableScreen title={t('day.outOfRangeTitle')} body={body} />;
  }
  return <DayDetail key={date} initialDate={date} />;
}
