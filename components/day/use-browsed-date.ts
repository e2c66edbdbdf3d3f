import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';

import { useHomeDate } from '@/lib/state/hooks';
import type { IsoDate } from '@/lib/time/iso-date';

interface BrowsedDate {
  date: IsoDate;
  homeDate: IsoDate;
  /** Null returns to `homeDate`. */
  setDate(date: IsoDate | null): void;
}

/** The date that a tab shows. It follows today until the user moves, or presses the tab again. */
export function useBrowsedDate(): BrowsedDate {
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  const homeDate = useHomeDate();
  const [chosenDate, setDate] = useState<IsoDate | null>(null);
  if (chosenDate === homeDate) setDate(null);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) setDate(null);
      }),
    [navigation],
  );

  return { date: chosenDate ?? homeDate, homeDate, setDate };
}
