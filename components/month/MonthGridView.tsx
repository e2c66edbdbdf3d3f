import { View } from 'react-native';

import { DayMarker, MARKER_KINDS } from '@/components/events/DayMarker';
import { usePaneWidth } from '@/components/ui/layout';
import { Legend, LegendItem } from '@/components/ui/Legend';
import { Text } from '@/components/ui/Text';
import { DAYS_PER_WEEK, type MonthGrid } from '@/lib/calendar/month-grid';
import { groupByKey } from '@/lib/collections';
import type { AgendaEntry } from '@/lib/reminders/agenda';
import { useLocale, useToday } from '@/lib/state/hooks';
import { SUNDAY, type IsoDate } from '@/lib/time/iso-date';

import { getMalayalamMonthColor } from './month-colors';
import { MonthCell } from './MonthCell';

/** A cell's width in units of its label's size. It gives a size of 10 on a 320 dp screen. */
const CELL_EM_WIDTH = 4.55;

interface MonthGridViewProps {
  grid: MonthGrid;
  agenda: AgendaEntry[];
  selectedDate: IsoDate | null;
  onPressDate(date: IsoDate): void;
}

export function MonthGridView({ grid, agenda, selectedDate, onPressDate }: MonthGridViewProps) {
  const { names, t } = useLocale();
  const today = useToday();
  const labelSize = usePaneWidth() / DAYS_PER_WEEK / CELL_EM_WIDTH;
  const entriesByDate = groupByKey(agenda, ({ date }) => date);

  return (
    <View>
      <View aria-hidden className="flex-row border-y border-outline bg-surfaceVariant py-1">
        {names.shortWeekdays.map((name, weekday) => (
          <View key={name} className="flex-1 items-center">
            <Text
              variant="caption"
              weight="semibold"
              color={weekday === SUNDAY ? 'holiday' : 'onSurfaceVariant'}
              maxFontSize={labelSize}
            >
              {name}
            </Text>
          </View>
        ))}
      </View>
      {grid.weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-px bg-outline pb-px">
          {week.map((day, weekday) =>
            day ? (
              <MonthCell
                key={weekday}
                day={day}
                labelSize={labelSize}
                malayalamColor={getMalayalamMonthColor(grid, day.malayalamDate?.month)}
                reminderCount={entriesByDate.get(day.date)?.length ?? 0}
                isToday={day.date === today}
                isSelected={day.date === selectedDate}
                onPress={onPressDate}
              />
            ) : (
              <View key={weekday} className="flex-1 bg-surfaceVariant" />
            ),
          )}
        </View>
      ))}
      <View className="px-page pt-2">
        <Legend>
          {MARKER_KINDS.map((kind) => (
            <LegendItem key={kind} label={t(`marker.${kind}`)}>
              <DayMarker kind={kind} />
            </LegendItem>
          ))}
        </Legend>
      </View>
    </View>
  );
}
