import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import type { DisplayPhoto } from '../../types/piece';
import { clampValue, type Point, type Rect } from '../../utils/geometry';
import { getZoomRange } from '../../utils/zoomGeometry';

export const TRANSITION = { duration: 280, easing: Easing.out(Easing.cubic) };

function getItem<Item>(items: Item[], index: number) {
  'worklet';
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside ${items.length} items`);
  }
  return item;
}

function useViewport() {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(() => {
    const safeArea: Rect = {
      x: left,
      y: top,
      width: width - left - right,
      height: height - top - bottom,
    };
    return { viewport: { width, height }, safeArea };
  }, [width, height, top, right, bottom, left]);
}

/** The viewer's layout, and the shared values that its gestures write. */
export function useViewerState(photos: DisplayPhoto[], initialIndex: number) {
  const { viewport, safeArea } = useViewport();
  const pages = useMemo(
    () =>
      photos.map((photo, index) => ({
        index,
        photo,
        zoomRange: getZoomRange(photo, viewport, safeArea),
      })),
    [photos, viewport, safeArea],
  );

  /** React's copy of `currentIndex`, which the UI thread changes first. */
  const [renderedIndex, setRenderedIndex] = useState(initialIndex);
  const currentIndex = useSharedValue(initialIndex);
  /** The index of the page in view; fractional during a swipe. */
  const pagerPosition = useSharedValue(initialIndex);
  const photoRect = useSharedValue(
    getItem(pages, initialIndex).zoomRange.initialRect,
  );
  const dismissOffset = useSharedValue(0);
  const lensAnchor = useSharedValue<Point | null>(null);

  // A rotation frames the piece again. The lens stays on its anchor.
  useEffect(() => {
    photoRect.set(getItem(pages, currentIndex.get()).zoomRange.initialRect);
  }, [pages, currentIndex, photoRect]);

  function getCurrentZoomRange() {
    'worklet';
    return getItem(pages, currentIndex.get()).zoomRange;
  }

  /** Slides `step` pages on, or back to the current page when there is none. */
  function changePage(step: number) {
    'worklet';
    const index = clampValue(currentIndex.get() + step, 0, pages.length - 1);
    pagerPosition.set(withTiming(index, TRANSITION));
    if (index !== currentIndex.get()) {
      currentIndex.set(index);
      photoRect.set(getItem(pages, index).zoomRange.initialRect);
      lensAnchor.set(null);
      scheduleOnRN(setRenderedIndex, index);
    }
  }

  return {
    viewport,
    safeArea,
    pages,
    currentPage: getItem(pages, renderedIndex),
    currentIndex,
    pagerPosition,
    photoRect,
    dismissOffset,
    lensAnchor,
    getCurrentZoomRange,
    changePage,
  };
}

export type ViewerState = ReturnType<typeof useViewerState>;
export type ViewerPage = ViewerState['currentPage'];
