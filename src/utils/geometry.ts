export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = { x: number; y: number; width: number; height: number };

export function clampValue(value: number, minimum: number, maximum: number) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function translateRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return { ...rect, x: rect.x + offset.x, y: rect.y + offset.y };
}

/** Scales `rect` so that whatever lies at `focalPoint` stays there. */
export function scaleRect(rect: Rect, scale: number, focalPoint: Point): Rect {
  'worklet';
  return {
    x: focalPoint.x + (rect.x - focalPoint.x) * scale,
    y: focalPoint.y + (rect.y - focalPoint.y) * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

export function scaleSize(size: Size, scale: number): Size {
  return { width: size.width * scale, height: size.height * scale };
}

/** The largest scale at which `size` fits within `bounds`. */
export function getFitScale(size: Size, bounds: Size) {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Reduces `size`, in whole pixels, until no edge exceeds `maxEdge`. */
export function limitPixelSize(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
