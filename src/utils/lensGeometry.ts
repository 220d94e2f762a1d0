// The anchor is the magnified detail, as fractions of the photo's width and
// height. The target is the same detail in viewport points.
import {
  clampValue,
  getCenter,
  type Point,
  type Rect,
  scaleRect,
  type Size,
  translateRect,
} from './geometry';

export const LENS_MAGNIFICATION = 2.5;

const LENS_VIEWPORT_FRACTION = 0.215;
const MAX_LENS_RADIUS = 130;
/** From the target to the rim of the lens. */
const FINGER_CLEARANCE = 36;

export function getLensRadius({ width, height }: Size) {
  const radius = Math.min(width, height) * LENS_VIEWPORT_FRACTION;
  return Math.min(Math.round(radius), MAX_LENS_RADIUS);
}

/** The anchor of the photo's point that is nearest to `touchPoint`. */
export function getLensAnchor(touchPoint: Point, photoRect: Rect): Point {
  'worklet';
  return {
    x: clampValue((touchPoint.x - photoRect.x) / photoRect.width, 0, 1),
    y: clampValue((touchPoint.y - photoRect.y) / photoRect.height, 0, 1),
  };
}

/** The visible point nearest to `anchor`; without one, the viewport's centre. */
export function getLensTarget(
  anchor: Point | null,
  photoRect: Rect,
  { width, height }: Size,
): Point {
  'worklet';
  if (!anchor) {
    return { x: width / 2, y: height / 2 };
  }
  return {
    x: clampValue(photoRect.x + anchor.x * photoRect.width, 0, width),
    y: clampValue(photoRect.y + anchor.y * photoRect.height, 0, height),
  };
}

/**
 * The lens is above `target` and inside `safeArea`. Near the top it moves along
 * an arc to the left of the target, or to the right when the left has no room.
 */
export function getLensCenter(
  target: Point,
  radius: number,
  safeArea: Rect,
): Point {
  'worklet';
  const distance = radius + FINGER_CLEARANCE;
  const minX = safeArea.x + radius;
  const maxX = safeArea.x + safeArea.width - radius;
  const y = Math.max(target.y - distance, safeArea.y + radius);
  const offsetY = clampValue(target.y - y, 0, distance);
  const offsetX = Math.sqrt(distance ** 2 - offsetY ** 2);
  const isOnLeft =
    target.x - offsetX >= minX || target.x > getCenter(safeArea).x;
  const x = isOnLeft ? target.x - offsetX : target.x + offsetX;
  return { x: clampValue(x, minX, maxX), y };
}

/** The magnified photo rect, relative to the lens, with `target` in its centre. */
export function getMagnifiedRect(
  photoRect: Rect,
  target: Point,
  radius: number,
): Rect {
  'worklet';
  return translateRect(scaleRect(photoRect, LENS_MAGNIFICATION, target), {
    x: radius - target.x,
    y: radius - target.y,
  });
}
