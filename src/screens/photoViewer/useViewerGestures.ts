import {
  type PanGestureActiveEvent,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Rect, translateRect } from '../../utils/geometry';
import { getLensAnchor } from '../../utils/lensGeometry';
import {
  getFlingDistance,
  getPageStep,
  isDismissSwipe,
} from '../../utils/swipeGeometry';
import {
  applyDoubleTap,
  applyPan,
  applyPinch,
  clampToViewport,
  isZoomedIn,
  OVERSCROLL_DAMPING,
} from '../../utils/zoomGeometry';
import { TRANSITION, type ViewerState } from './useViewerState';

const TOUCH_SLOP = 10;
const DOUBLE_TAP_SLOP = 32;
const DOUBLE_TAP_DELAY_MS = 250;
const FLING_TRANSITION = { ...TRANSITION, duration: 450 };

type DragMode = 'pan' | 'lens' | 'page' | 'dismiss';

interface Options {
  isLensVisible: boolean;
  onTap: () => void;
  onDismiss: () => void;
}

/** Every callback here is a worklet; only `onTap` and `onDismiss` reach React. */
export function useViewerGestures(
  {
    viewport,
    pages,
    pagerPosition,
    photoRect,
    dismissOffset,
    lensAnchor,
    getCurrentZoomRange,
    changePage,
  }: ViewerState,
  { isLensVisible, onTap, onDismiss }: Options,
) {
  const lastIndex = pages.length - 1;
  const dragOrigin = useSharedValue({ x: 0, y: 0 });
  const dragMode = useSharedValue<DragMode>('pan');

  function getDragMode(event: PanGestureActiveEvent): DragMode {
    'worklet';
    if (event.numberOfPointers > 1) {
      return 'pan';
    }
    if (isLensVisible) {
      return 'lens';
    }
    if (isZoomedIn(photoRect.get(), getCurrentZoomRange())) {
      return 'pan';
    }
    const { x, y } = dragOrigin.get();
    return Math.abs(event.x - x) > Math.abs(event.y - y) ? 'page' : 'dismiss';
  }

  function dragPhoto(event: PanGestureActiveEvent) {
    'worklet';
    const offset = { x: event.changeX, y: event.changeY };
    // Undamped during a pinch, so that the photo stays under both fingers.
    photoRect.set(
      event.numberOfPointers > 1
        ? translateRect(photoRect.get(), offset)
        : applyPan(photoRect.get(), offset, viewport),
    );
  }

  function dragPager(changeX: number) {
    'worklet';
    const position = pagerPosition.get();
    const damping =
      position < 0 || position > lastIndex ? OVERSCROLL_DAMPING : 1;
    pagerPosition.set(position - (changeX * damping) / viewport.width);
  }

  function animatePhoto(targetRect: Rect, transition: typeof TRANSITION) {
    'worklet';
    photoRect.set(
      withTiming(clampToViewport(targetRect, viewport), transition),
    );
  }

  function cancelSwipe() {
    'worklet';
    changePage(0);
    dismissOffset.set(withTiming(0, TRANSITION));
  }

  const drag = usePanGesture({
    averageTouches: true,
    minDistance: isLensVisible ? 0 : TOUCH_SLOP,
    onBegin: ({ x, y }) => {
      dragOrigin.set({ x, y });
      if (isLensVisible) {
        lensAnchor.set(getLensAnchor({ x, y }, photoRect.get()));
      }
    },
    onActivate: event => {
      dragMode.set(getDragMode(event));
    },
    onUpdate: event => {
      const mode = dragMode.get();
      if (mode === 'pan') {
        dragPhoto(event);
      } else if (mode === 'lens') {
        lensAnchor.set(getLensAnchor(event, photoRect.get()));
      } else if (mode === 'page') {
        dragPager(event.changeX);
      } else {
        dismissOffset.set(Math.max(0, event.translationY));
      }
    },
    onDeactivate: event => {
      const { canceled, translationX, translationY, velocityX, velocityY } =
        event;
      const mode = dragMode.get();
      if (mode === 'pan') {
        const offset = {
          x: getFlingDistance(velocityX),
          y: getFlingDistance(velocityY),
        };
        animatePhoto(translateRect(photoRect.get(), offset), FLING_TRANSITION);
      } else if (canceled) {
        cancelSwipe();
      } else if (mode === 'page') {
        changePage(getPageStep(translationX, velocityX, viewport.width));
      } else if (mode === 'dismiss') {
        if (isDismissSwipe(translationY, velocityY)) {
          scheduleOnRN(onDismiss);
        } else {
          cancelSwipe();
        }
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      dragMode.set('pan');
      cancelSwipe();
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      const range = getCurrentZoomRange();
      photoRect.set(
        applyPinch(photoRect.get(), scaleChange, focalPoint, range),
      );
    },
    onDeactivate: () => {
      animatePhoto(photoRect.get(), TRANSITION);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_SLOP,
    onActivate: event => {
      const range = getCurrentZoomRange();
      animatePhoto(applyDoubleTap(photoRect.get(), event, range), TRANSITION);
    },
  });

  const singleTap = useTapGesture({
    enabled: !isLensVisible,
    maxDistance: TOUCH_SLOP,
    onActivate: () => {
      scheduleOnRN(onTap);
    },
  });

  const taps = useExclusiveGestures(doubleTap, singleTap);
  return useSimultaneousGestures(drag, pinch, taps);
}
