import { useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { TOUCH_TARGET } from '@/lib/theme/tokens';

/**
 * Gives a FlashList more rows as the user scrolls, because its layout cost grows with its length.
 * A change of `listKey` returns to the first page.
 */
export function useRowLimit(rowCount: number, listKey = '') {
  // Every row is taller than a touch target, so the first page always scrolls.
  const firstPageRowCount = Math.ceil(useWindowDimensions().height / TOUCH_TARGET);
  const [pages, setPages] = useState({ listKey, pageCount: 1 });
  const pageCount = pages.listKey === listKey ? pages.pageCount : 1;
  const rowLimit = pageCount * firstPageRowCount;

  // `onEndReached` would also fire while the list is hidden and measures its rows as empty.
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    if (isNearEnd && rowLimit <= rowCount) setPages({ listKey, pageCount: 2 * pageCount });
  }

  return { rowLimit, handleScroll };
}
