// A photo rect is the position and size of a whole photo in the viewport, in
// points. Zooming scales it and panning translates it.
import type { DisplayPhoto } from '../types/piece';
import {
  clampValue,
  getCenter,
  getFitScale,
  type Point,
  type Rect,
  scaleRect,
  scaleSize,
  type Size,
  translateRect,
} from './geometry';

/** A disc crop ends at the rim, whereas a rectangle includes a margin. */
const DISC_FILL_FRACTION = 0.93;
const DOUBLE_TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;
const ZOOM_TOLERANCE = 1.02;
export const OVERSCROLL_DAMPING = 0.25;

interface ZoomRange {
  /** The photo rect before any gesture. */
  initialRect: Rect;
  minWidth: number;
  maxWidth: number;
}

function clampOffset(offset: number, length: number, viewportLength: number) {
  'worklet';
  const freeLength = viewportLength - length;
  return freeLength > 0 ? freeLength / 2 : clampValue(offset, freeLength, 0);
}

/** Leaves no gap at an edge, and centres an axis that the photo does not fill. */
export function clampToViewport(photoRect: Rect, viewport: Size): Rect {
  'worklet';
  return {
    ...photoRect,
    x: clampOffset(photoRect.x, photoRect.width, viewport.width),
    y: clampOffset(photoRect.y, photoRect.height, viewport.height),
  };
}

/**
 * A photo opens with its located piece fitted to `safeArea`, or else whole. It
 * zooms out to the whole photo, and in to at least one point per pixel.
 */
export function getZoomRange(
  photo: Pick<DisplayPhoto, 'width' | 'height' | 'crop'>,
  viewport: Size,
  safeArea: Size,
): ZoomRange {
  const piece = photo.crop ?? { x: 0, y: 0, ...photo };
  const pieceCenter = getCenter(piece);
  const fillFraction = photo.crop?.shape === 'disc' ? DISC_FILL_FRACTION : 1;
  const minScale = getFitScale(photo, viewport);
  const scale = Math.max(minScale, getFitScale(piece, safeArea) * fillFraction);
  const centeredRect = {
    x: viewport.width / 2 - pieceCenter.x * scale,
    y: viewport.height / 2 - pieceCenter.y * scale,
    ...scaleSize(photo, scale),
  };
  return {
    initialRect: clampToViewport(centeredRect, viewport),
    minWidth: photo.width * minScale,
    maxWidth: photo.width * Math.max(1, scale * MAX_ZOOM),
  };
}

export function isZoomedIn(photoRect: Rect, range: ZoomRange) {
  'worklet';
  return photoRect.width > range.initialRect.width * ZOOM_TOLERANCE;
}

export function applyPinch(
  photoRect: Rect,
  scale: number,
  focalPoint: Point,
  { minWidth, maxWidth }: ZoomRange,
): Rect {
  'worklet';
  const width = clampValue(photoRect.width * scale, minWidth, maxWidth);
  return scaleRect(photoRect, width / photoRect.width, focalPoint);
}

/** Translates by `offset`, damped on an axis that ends out of bounds. */
export function applyPan(photoRect: Rect, offset: Point, viewport: Size): Rect {
  'worklet';
  const movedRect = translateRect(photoRect, offset);
  const clampedRect = clampToViewport(movedRect, viewport);
  return translateRect(photoRect, {
    x: offset.x * (clampedRect.x === movedRect.x ? 1 : OVERSCROLL_DAMPING),
    y: offset.y * (clampedRect.y === movedRect.y ? 1 : OVERSCROLL_DAMPING),
  });
}

/** Zooms in about `tapPoint`, or back out when already zoomed in. */
export function applyDoubleTap(
  photoRect: Rect,
  tapPoint: Point,
  range: ZoomRange,
): Rect {
  'worklet';
  if (isZoomedIn(photoRect, range)) {
    return range.initialRect;
  }
  const width = range.initialRect.width * DOUBLE_TAP_ZOOM;
  return scaleRect(photoRect, width / photoRect.width, tapPoint);
}
