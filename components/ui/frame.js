import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../lib/theme/tokens';

/** The side margin that centres a `'column'` or a `'grid'` in a wide window. `'full'` keeps the page margin. */
export function useGutter(width = 'column') {
  const window = useWindowDimensions();
  return width === 'full' ? space.page : Math.max(space.page, (window.width - size[width]) / 2);
}

export const useContentWidth = (width) => useWindowDimensions().width - 2 * useGutter(width);

export const useIsNarrow = () => useWindowDimensions().width < 360;

/** The room under whatever floats or is pinned at the bottom of the screen. */
export const useBottomEdge = () => Math.max(useSafeAreaInsets().bottom, space.m);

/** The room that scrolling content leaves at its end, to clear the home bar and the tab bar. */
export function useBottomClearance() {
  const underTabBar = use(BottomTabBarHeightContext) !== undefined;
  return useBottomEdge() + space.l + (underTabBar ? size.tabBar : 0);
}
