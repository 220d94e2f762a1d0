import { limitPixelSize, type Size } from './geometry';

/** Equal to the server's MEDIUM_EDGE. */
const MEDIUM_EDGE = 1600;

/** The pixel size of the medium rendition of a photo of `fullSize`. */
export function getMediumSize(fullSize: Size) {
  return limitPixelSize(fullSize, MEDIUM_EDGE);
}
