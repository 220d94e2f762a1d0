import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useScrollTracking } from '../../../hooks/useScrollTracking';

/**
 * Moves a bar with the end of a list's header until it reaches `topInset`.
 * FlashList's sticky headers are copies, in which a text field loses focus.
 */
export function usePinnedBar(topInset: number) {
  const [headerHeight, setHeaderHeight] = useState<number | null>(null);
  const [barHeight, setBarHeight] = useState(0);
  const { scrollOffset, handleScroll } = useScrollTracking();
  return {
    barHeight,
    scrollOffset,
    /** The scroll offset at which the bar reaches `topInset`. */
    pinOffset: Math.max(0, (headerHeight ?? 0) - topInset),
    barStyle: useAnimatedStyle(() => ({
      opacity: headerHeight === null ? 0 : 1,
      transform: [
        {
          translateY: Math.max(
            topInset,
            (headerHeight ?? 0) - scrollOffset.get(),
          ),
        },
      ],
    })),
    handleScroll,
    measureHeader: (event: LayoutChangeEvent) =>
      setHeaderHeight(event.nativeEvent.layout.height),
    measureBar: (event: LayoutChangeEvent) =>
      setBarHeight(event.nativeEvent.layout.height),
  };
}
