import { type Page, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import type { Rect, Size } from '../../src/utils/geometry';

function decodeDataUrl(dataUrl: string) {
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Draws the image at `url` at `size`, or at its own, and encodes it anew. */
async function convertImage(
  page: Page,
  url: string,
  type: string,
  size?: Size,
) {
  const dataUrl = await page.evaluate(
    async options => {
      const image = new Image();
      image.src = options.url;
      await image.decode();
      const { width, height } = options.size ?? image;
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width, height });
      canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
      return canvas.toDataURL(options.type, 0.95);
    },
    { url, type, size },
  );
  return decodeDataUrl(dataUrl);
}

/** Renders SVG `shapes` to a JPEG file of `size`, and returns its path. */
export async function writePhoto(page: Page, size: Size, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">${shapes}</svg>`;
  const url = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  const photoPath = test.info().outputPath(`${randomUUID()}.jpg`);
  await writeFile(photoPath, await convertImage(page, url, 'image/jpeg'));
  return photoPath;
}

export async function decodeJpeg(page: Page, jpeg: Buffer, size?: Size) {
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return PNG.sync.read(await convertImage(page, url, 'image/png', size));
}

/** Draws `text` in white on black, in a font that the page has loaded. */
export async function renderText(page: Page, text: string, fontFamily: string) {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: 1000, height: 300 });
      const context = canvas.getContext('2d')!;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = 'white';
      context.font = `200px ${options.fontFamily}`;
      context.fillText(options.text, 20, 220);
      return canvas.toDataURL();
    },
    { text, fontFamily },
  );
  return PNG.sync.read(decodeDataUrl(dataUrl));
}

/** The device pixels of the page, or of `clip`, which is in points. */
export async function capturePixels(page: Page, clip?: Rect) {
  return PNG.sync.read(await page.screenshot({ clip }));
}

export function getColor({ data, width }: PNG, x: number, y: number) {
  const offset = 4 * (y * width + x);
  return {
    red: data[offset]!,
    green: data[offset + 1]!,
    blue: data[offset + 2]!,
  };
}

export function getBrightness(image: PNG, x: number, y: number) {
  const { red, green, blue } = getColor(image, x, y);
  return (red + green + blue) / 3;
}

export function getRowBrightness(image: PNG, y: number) {
  return Array.from({ length: image.width }, (_, x) =>
    getBrightness(image, x, y),
  );
}

/** The bounding box of the pixels that match; null when none does. */
export function findBounds(
  { width, height }: Size,
  isMatch: (x: number, y: number) => boolean,
): Rect | null {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (isMatch(x, y)) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = Math.max(bottom, y + 1);
      }
    }
  }
  return right > left
    ? { x: left, y: top, width: right - left, height: bottom - top }
    : null;
}
