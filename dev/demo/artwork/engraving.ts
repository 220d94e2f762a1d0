import type { Page } from '@playwright/test';

import {
  blurGrid,
  clampUnit,
  type Color,
  encodeImage,
  getSample,
  getSlope,
  renderHeights,
} from './raster';

/** Ink coverage of parallel lines whose width grows with `darkness`. */
function getLineCoverage(phase: number, darkness: number): number {
  const distance = Math.abs(phase - Math.round(phase)) * 2;
  return clampUnit((darkness - distance) * 3.5 + 0.5);
}

/** Renders `motif` as a line engraving and returns a PNG data URL. */
export async function renderEngraving(
  page: Page,
  motif: string,
  ink: Color,
): Promise<string> {
  const heights = await renderHeights(page, motif);
  const surroundings = blurGrid(heights, 9);
  return encodeImage((index, x, y) => {
    const height = getSample(heights, index);
    const volume = getSample(surroundings, index);
    const [slopeX, slopeY] = getSlope(heights, index);
    const [volumeSlopeX, volumeSlopeY] = getSlope(surroundings, index);
    const isBackground = height < 0.08;
    const darkness = isBackground
      ? 0.4 + volume * 1.4
      : 0.36 -
        height * 0.24 -
        4 * (slopeX + slopeY) -
        14 * (volumeSlopeX + volumeSlopeY) +
        4 * Math.max(0, volume - height);
    const lines = getLineCoverage(y * 62 + volume * 5, darkness);
    const crossLines = getLineCoverage((x + y * 0.5) * 52, darkness - 0.22);
    const contour = clampUnit((Math.hypot(slopeX, slopeY) - 0.05) * 14);
    return { color: ink, opacity: Math.max(lines, crossLines, contour) };
  });
}
