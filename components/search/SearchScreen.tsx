import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { usePageStyle } from '@/components/ui/layout';
import { buildOptions } from '@/components/ui/option';
import { TabTitle } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useIsKeyboardVisible } from '@/components/ui/use-is-keyboard-visible';
import { EVENT_CATEGORIES, type EventCategory } from '@/lib/calendar/calendar-event';
import { useLocale } from '@/lib/state/hooks';

import { SearchResults } from './SearchResults';

const FILTERS = ['all', ...EVENT_CATEGORIES] as const;

export function SearchScreen() {
  const { t } = useLocale();
  const { paddingHorizontal } = usePageStyle('tabBar');
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<EventCategory | null>(null);
  // The title is hidden while typing, so that results stay visible above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const deferredQuery = useDeferredValue(query);

  const filters = (
    <ChipGroup
      label={t('search.category')}
      value={category ?? 'all'}
      options={buildOptions(FILTERS, (filter) => t(`event.${filter}`))}
      onChange={(filter) => setCategory(filter === 'all' ? null : filter)}
    />
  );

  return (
    <View className="flex-1">
      <View className="gap-3 pb-2" style={{ paddingHorizontal }}>
        {isKeyboardVisible ? <View /> : <TabTitle title={t('tabs.search')} />}
        <SearchField label={t('search.placeholder')} query={query} onChange={setQuery} />
      </View>
      <SearchResults
        query={deferredQuery}
        category={category}
        filters={filters}
        onReset={() => {
          setQuery('');
          setCategory(null);
        }}
      />
    </View>
  );
}
