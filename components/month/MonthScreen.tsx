import { useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { DayView } from '@/components/day/DayView';
import { TodayButton } from '@/components/day/TodayButton';
import { useBrowsedDate } from '@/components/day/use-browsed-date';
import { openDay } from '@/components/navigation';
import { PaneWidthContext, useBottomClearance, usePaneWidth } from '@/components/ui/layout';
import { Page } from '@/components/ui/Screen';
import { SwipePager, type Paging } from '@/components/ui/SwipePager';
import { getMonthGrid } from '@/lib/calendar/month-grid';
import { listAgenda } from '@/lib/reminders/agenda';
import { useAgendaSource, useCalendar } from '@/lib/state/hooks';
import { TWO_PANE_MIN_WIDTH } from '@/lib/theme/tokens';
import { addMonths, clampDate, getMonthRange, type IsoDate } from '@/lib/time/iso-date';

import { MonthAgenda } from './MonthAgenda';
import { MonthGridView } from './MonthGridView';
import { MonthHeader } from './MonthHeader';

const DAY_PANE_WIDTH = 390;

interface MonthPaneProps {
  /** The first date of the month. */
  month: IsoDate;
  selectedDate: IsoDate | null;
  onChangeMonth(month: IsoDate): void;
  onPressDate(date: IsoDate): void;
}

function MonthPane({ month, selectedDate, onChangeMonth, onPressDate }: MonthPaneProps) {
  const source = useAgendaSource();
  const { calendar, place } = source;
  const paddingBottom = useBottomClearance('tabBarAndButton');
  const grid = getMonthGrid(calendar, month, place);
  const nextMonth = addMonths(month, 1);
  const paging: Paging = {
    onPrevious: month > calendar.firstDate ? () => onChangeMonth(addMonths(month, -1)) : null,
    onNext: nextMonth <= calendar.lastDate ? () => onChangeMonth(nextMonth) : null,
  };

  // The grid renders first; the reminders and the lists below it follow.
  const listedMonth = useDeferredValue<IsoDate | null>(month, null);
  const agenda = listedMonth ? listAgenda(source, getMonthRange(listedMonth)) : [];

  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <MonthHeader month={month} grid={grid} paging={paging} onChangeMonth={onChangeMonth} />
      <SwipePager pageKey={month} {...paging}>
        <MonthGridView
          grid={grid}
          agenda={agenda}
          selectedDate={selectedDate}
          onPressDate={onPressDate}
        />
      </SwipePager>
      {listedMonth !== null && <MonthAgenda month={listedMonth} agenda={agenda} />}
    </ScrollView>
  );
}

export function MonthScreen() {
  const calendar = useCalendar();
  const { date, homeDate, setDate } = useBrowsedDate();
  const width = usePaneWidth();
  const hasDayPane = width >= TWO_PANE_MIN_WIDTH;
  const month = getMonthRange(date).firstDate;
  const isHome = hasDayPane ? date === homeDate : month === getMonthRange(homeDate).firstDate;

  return (
    <View className="flex-1 flex-row">
      <PaneWidthContext value={hasDayPane ? width - DAY_PANE_WIDTH : width}>
        <View className="flex-1">
          <MonthPane
            month={month}
            selectedDate={hasDayPane ? date : null}
            onChangeMonth={(newMonth) => setDate(clampDate(newMonth, calendar))}
            onPressDate={hasDayPane ? setDate : openDay}
          />
          {!isHome && <TodayButton hasTabBar onPress={() => setDate(null)} />}
        </View>
      </PaneWidthContext>
      {hasDayPane && (
        <PaneWidthContext value={DAY_PANE_WIDTH}>
          <View className="border-l border-outline" style={{ width: DAY_PANE_WIDTH }}>
            <Page overlay="tabBar">
              <View className="pt-4">
                <DayView date={date} onChangeDate={setDate} />
              </View>
            </Page>
          </View>
        </PaneWidthContext>
      )}
    </View>
  );
}
