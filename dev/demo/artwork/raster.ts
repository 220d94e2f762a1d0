import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Random } from './random';
import { createHeightMapSvg, interpolate } from './shapes';

/** Width and height, in pixels, of every `Grid`. */
export const GRID_SIZE = 1000;
/** One value per pixel, in row-major order. */
export type Grid = Float32Array;
export type Color = [red: number, green: number, blue: number];
export type Scene = { width: number; height: number; content: string };

async function loadSvg(page: Page, svg: string, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<style>body{margin:0}body>svg{display:block}</style>${svg}`,
  );
}

export async function renderJpeg(page: Page, scene: Scene): Promise<Buffer> {
  const { width, height, content } = scene;
  const svg = `<svg viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${content}</svg>`;
  await loadSvg(page, svg, width, height);
  return page.screenshot({ type: 'jpeg', quality: 72 });
}

/** Rasterises `shapes` to heights, with bevelled edges and rounded surfaces. */
export async function renderHeights(page: Page, shapes: string): Promise<Grid> {
  await loadSvg(page, createHeightMapSvg(shapes), GRID_SIZE, GRID_SIZE);
  const { data } = PNG.sync.read(await page.screenshot());
  const levels = createGrid(index => data.readUInt8(index * 4) / 255);
  const bevelled = blurGrid(levels, 1);
  const rounded = blurGrid(levels, 4);
  return createGrid(index => {
    const bevelledHeight = getSample(bevelled, index);
    const roundedHeight = getSample(rounded, index);
    return (
      0.45 * bevelledHeight +
      0.2 * roundedHeight +
      0.5 * Math.min(bevelledHeight, roundedHeight)
    );
  });
}

/** Returns the value at `index`, or 0 outside `grid`. */
export function getSample(grid: Grid, index: number): number {
  return grid[index] ?? 0;
}

export function createGrid(getValue: (index: number) => number): Grid {
  const grid = new Float32Array(GRID_SIZE * GRID_SIZE);
  for (let index = 0; index < grid.length; index++) {
    grid[index] = getValue(index);
  }
  return grid;
}

/** Box-blurs each row and transposes, so that two calls blur both axes. */
function blurRowsAndTranspose(source: Grid, radius: number): Grid {
  const output = new Float32Array(source.length);
  for (let y = 0; y < GRID_SIZE; y++) {
    const rowStart = y * GRID_SIZE;
    let sum = 0;
    for (let x = -radius; x < GRID_SIZE; x++) {
      sum +=
        x + radius < GRID_SIZE ? getSample(source, rowStart + x + radius) : 0;
      sum -= x > radius ? getSample(source, rowStart + x - radius - 1) : 0;
      if (x >= 0) {
        output[x * GRID_SIZE + y] = sum / (2 * radius + 1);
      }
    }
  }
  return output;
}

export function blurGrid(source: Grid, radius: number): Grid {
  let output = source;
  for (let pass = 0; pass < 4; pass++) {
    output = blurRowsAndTranspose(output, radius);
  }
  return output;
}

/** Zero-mean noise, mostly within ±1, with features about `radius` wide. */
export function createNoise(random: Random, radius: number): Grid {
  const amplitude = 2.5 * (2 * radius + 1);
  return blurGrid(
    createGrid(() => (random() - 0.5) * amplitude),
    radius,
  );
}

/** Height change across two pixels; positive where the surface faces left or up. */
export function getSlope(heights: Grid, index: number): [number, number] {
  return [
    getSample(heights, index + 1) - getSample(heights, index - 1),
    getSample(heights, index + GRID_SIZE) -
      getSample(heights, index - GRID_SIZE),
  ];
}

export function clampUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function mixColors(start: Color, end: Color, ratio: number): Color {
  const amount = clampUnit(ratio);
  return [
    interpolate(start[0], end[0], amount),
    interpolate(start[1], end[1], amount),
    interpolate(start[2], end[2], amount),
  ];
}

/** Returns a PNG data URL. `shadePixel` receives x and y from -1 to 1. */
export function encodeImage(
  shadePixel: (
    index: number,
    x: number,
    y: number,
  ) => { color: Color; opacity: number },
): string {
  const png = new PNG({ width: GRID_SIZE, height: GRID_SIZE });
  for (let index = 0; index < GRID_SIZE * GRID_SIZE; index++) {
    const x = (2 * (index % GRID_SIZE)) / GRID_SIZE - 1;
    const y = (2 * Math.floor(index / GRID_SIZE)) / GRID_SIZE - 1;
    const { color, opacity } = shadePixel(index, x, y);
    png.data[index * 4] = color[0];
    png.data[index * 4 + 1] = color[1];
    png.data[index * 4 + 2] = color[2];
    png.data[index * 4 + 3] = 255 * clampUnit(opacity);
  }
  const bytes = PNG.sync.write(png, { deflateLevel: 1, filterType: 1 });
  return `data:image/png;base64,${bytes.toString('base64')}`;
}
