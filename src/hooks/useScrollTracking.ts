import {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

/** `scrollOffset` follows the list whose `onScroll` is `handleScroll`. */
export function useScrollTracking() {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  return { scrollOffset, handleScroll };
}
