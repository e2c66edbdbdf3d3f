import { useNavigation } from 'expo-router';
import { useState } from 'react';

const PAGE_ROW_COUNT = 16;

/**
 * Feeds a FlashList one page at a time, because its layout cost is proportional to its length.
 * A change of `listKey` returns to the first page.
 */
export function useRowLimit(rowCount: number, listKey = '') {
  const navigation = useNavigation();
  const [pages, setPages] = useState({ listKey, rowLimit: PAGE_ROW_COUNT });
  const rowLimit = pages.listKey === listKey ? pages.rowLimit : PAGE_ROW_COUNT;

  function addPage() {
    // A hidden list can measure its rows as empty, and so report its end after every page.
    if (rowLimit < rowCount && navigation.isFocused()) {
      setPages({ listKey, rowLimit: 2 * rowLimit });
    }
  }

  return { rowLimit, pagingProps: { onEndReached: addPage, onEndReachedThreshold: 0.5 } };
}
