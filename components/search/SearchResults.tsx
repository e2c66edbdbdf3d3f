import { FlashList, type FlashListRef } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { usePageStyle } from '@/components/ui/layout';
import { SectionTitle } from '@/components/ui/Section';
import { useRowLimit } from '@/components/ui/use-row-limit';
import type { CalendarEvent, EventCategory } from '@/lib/calendar/calendar-event';
import { findPartitionIndex } from '@/lib/collections';
import { getEventNameIndex, searchEvents } from '@/lib/events/search-events';
import { parseTypedDate } from '@/lib/events/typed-date';
import { formatMonthAndYear } from '@/lib/i18n/format-date';
import { useCalendar, useLocale, useToday } from '@/lib/state/hooks';
import { isSameMonth } from '@/lib/time/iso-date';

import { NoResults } from './NoResults';
import { TypedDateCard } from './TypedDateCard';

const FIRST_EARLIER_ROW_COUNT = 4;

interface ResultRowProps {
  event: CalendarEvent;
  previous: CalendarEvent | undefined;
  next: CalendarEvent | undefined;
}

function ResultRow({ event, previous, next }: ResultRowProps) {
  const locale = useLocale();
  const isFirst = !previous || !isSameMonth(previous.date, event.date);
  const isLast = !next || !isSameMonth(next.date, event.date);
  return (
    <View className={isLast ? 'pb-2' : 'pb-0'}>
      {isFirst && <SectionTitle title={formatMonthAndYear(locale, event.date)} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <View className="px-3.5">
          <EventRow event={event} />
        </View>
      </CardSegment>
    </View>
  );
}

interface SearchResultsProps {
  query: string;
  category: EventCategory | null;
  filters: ReactElement;
  onReset(): void;
}

export function SearchResults({ query, category, filters, onReset }: SearchResultsProps) {
  const { t } = useLocale();
  const calendar = useCalendar();
  const today = useToday();
  const pageStyle = usePageStyle('tabBar');
  const listRef = useRef<FlashListRef<CalendarEvent>>(null);

  const searchKey = `${category} ${query}`;
  const [earlier, setEarlier] = useState({ searchKey, rowCount: 0 });
  const earlierCount = earlier.searchKey === searchKey ? earlier.rowCount : 0;

  // Builds the index once the screen is visible, so that the first keystroke does not wait for it.
  useEffect(() => void getEventNameIndex(calendar), [calendar]);
  useEffect(() => void listRef.current?.scrollToTop({ animated: false }), [searchKey]);

  const typedDate = parseTypedDate(calendar, query, today);
  const matches = searchEvents(calendar, { query, category, fromDate: today });
  const upcomingIndex = findPartitionIndex(matches, ({ date }) => date < today);
  const anchorIndex = upcomingIndex < matches.length ? upcomingIndex : 0;
  const firstIndex = Math.max(0, anchorIndex - earlierCount);
  const { rowLimit, handleScroll } = useRowLimit(matches.length - anchorIndex, searchKey);
  const events = matches.slice(firstIndex, anchorIndex + rowLimit);

  const header = (
    <View className="gap-1 pb-1">
      {typedDate?.status === 'found' && <TypedDateCard date={typedDate.date} />}
      {(!typedDate || category !== null) && filters}
      {firstIndex > 0 && (
        <Button
          variant="text"
          icon={History}
          label={t('search.showEarlier')}
          onPress={() =>
            setEarlier({ searchKey, rowCount: 2 * earlierCount + FIRST_EARLIER_ROW_COUNT })
          }
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={events}
      renderItem={({ item, index }) => (
        <ResultRow event={item} previous={events[index - 1]} next={events[index + 1]} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResults typedDate={typedDate} onReset={onReset} />}
      onScroll={handleScroll}
      contentContainerStyle={pageStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
