import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/lib/theme/theme-context';
import { MAX_CONTENT_WIDTH, PAGE_INSET, TOUCH_TARGET } from '@/lib/theme/tokens';

export const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MIN_MARGIN = 12;

/** The content width, at a text scale of 1, below which two columns become one. */
const TWO_COLUMN_MIN_WIDTH = 320;
/** The same measure, below which text needs the room that decorative icons would take. */
const DECORATIVE_ICON_MIN_WIDTH = 210;

/** Overrides the window's width inside a pane that is narrower than the window. */
export const PaneWidthContext = createContext<number | null>(null);

export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return use(PaneWidthContext) ?? width - left - right;
}

/** Returns the width between the page insets. */
export function useContentWidth(): number {
  return Math.min(usePaneWidth(), MAX_CONTENT_WIDTH) - 2 * PAGE_INSET;
}

export function useIsSingleColumn(): boolean {
  return useContentWidth() / useTheme().textScale < TWO_COLUMN_MIN_WIDTH;
}

export function useHasRoomForIcons(): boolean {
  return useContentWidth() / useTheme().textScale >= DECORATIVE_ICON_MIN_WIDTH;
}

export function useTabBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MIN_MARGIN);
}

/** What floats over the end of a screen's content. */
export type BottomOverlay = 'none' | 'tabBar' | 'button' | 'tabBarAndButton';

/** Returns the bottom padding that keeps content clear of the home bar and of `overlay`. */
export function useBottomClearance(overlay: BottomOverlay): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarMargin = useTabBarMargin();
  const { textScale } = useTheme();
  const hasTabBar = overlay === 'tabBar' || overlay === 'tabBarAndButton';
  const hasButton = overlay === 'button' || overlay === 'tabBarAndButton';
  const buttonClearance = hasButton ? TOUCH_TARGET * Math.max(1, textScale) + PAGE_INSET : 0;
  return (hasTabBar ? tabBarMargin + TAB_BAR_HEIGHT : bottom) + buttonClearance + PAGE_INSET;
}

/** Returns the content container style that centres a page and insets it. */
export function usePageStyle(overlay: BottomOverlay) {
  return {
    paddingHorizontal: (usePaneWidth() - useContentWidth()) / 2,
    paddingBottom: useBottomClearance(overlay),
  };
}
