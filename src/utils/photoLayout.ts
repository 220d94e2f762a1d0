import type { DisplayPhoto, Rendition } from '../types/piece';

function toPercent(fraction: number) {
  return `${fraction * 100}%` as const;
}

/**
 * Fits the located piece, or else the whole photo, into a frame. `mask` is
 * relative to the frame and `image` to the mask.
 */
export function getPhotoLayout(
  photo: DisplayPhoto,
  rendition: Rendition,
  frameAspectRatio: number,
) {
  const wholePhoto = { x: 0, y: 0, ...photo };
  const crop = photo.crop ?? wholePhoto;
  const relativeWidth = crop.width / crop.height / frameAspectRatio;
  // The server has already cut the thumbnail to the crop.
  const source = rendition === 'thumb' ? crop : wholePhoto;
  return {
    mask: {
      width: toPercent(Math.min(1, relativeWidth)),
      height: toPercent(Math.min(1, 1 / relativeWidth)),
    },
    image: {
      left: toPercent((source.x - crop.x) / crop.width),
      top: toPercent((source.y - crop.y) / crop.height),
      width: toPercent(source.width / crop.width),
      height: toPercent(source.height / crop.height),
    },
  };
}
