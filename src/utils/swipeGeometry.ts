const PROJECTION_TIME_S = 0.15;
const PAGE_SWIPE_FRACTION = 0.3;
const DISMISS_DISTANCE = 140;

/** How much further a drag travels when released at `velocity` points/s. */
export function getFlingDistance(velocity: number) {
  'worklet';
  return velocity * PROJECTION_TIME_S;
}

/** The change of page index, -1, 0 or 1, that a horizontal swipe asks for. */
export function getPageStep(
  translationX: number,
  velocityX: number,
  pageWidth: number,
) {
  'worklet';
  const distance = translationX + getFlingDistance(velocityX);
  const direction = Math.sign(translationX);
  return distance * direction > pageWidth * PAGE_SWIPE_FRACTION
    ? -direction
    : 0;
}

export function isDismissSwipe(translationY: number, velocityY: number) {
  'worklet';
  return translationY + getFlingDistance(velocityY) > DISMISS_DISTANCE;
}
