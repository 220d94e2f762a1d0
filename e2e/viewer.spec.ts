import type { Locator, Page } from '@playwright/test';
import {
  getCenter,
  type Point,
  type Rect,
  scaleRect,
} from '../src/utils/geometry';
import { type Account, PHOTOS } from './support/Account';
import { getButton, getText, pressButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  capturePixels,
  findBounds,
  getColor,
  getRowBrightness,
  writePhoto,
} from './support/pixels';
import { dragFingers } from './support/touch';

const PIXEL_RATIO = 3;
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const TOLERANCE_POINTS = 2;

const PATTERN_SIZE = { width: 4000, height: 3000 };
/** In pixels. A 1600 px rendition cannot hold a period under 5. */
const LINE_PERIOD = 4;
const MARKER = { x: 1100, y: 1400, width: 120, height: 120 };
/** Vertical hairlines, and one red square whose position tests can measure. */
const TEST_PATTERN = `
  <rect width="100%" height="100%" fill="white"/>
  <path d="M0 1500H4000" stroke="black" stroke-width="3000" stroke-dasharray="${LINE_PERIOD / 2}"/>
  <rect x="${MARKER.x}" y="${MARKER.y}" width="${MARKER.width}" height="${MARKER.height}" fill="red"/>`;
const BANKNOTE_ON_TABLE = `
  <rect width="100%" height="100%" fill="darkslategray"/>
  <rect x="700" y="900" width="2600" height="1200" fill="tomato"/>`;
/** Points per photo pixel when the whole pattern is on a portrait screen. */
const FIT_SCALE = PORTRAIT.width / PATTERN_SIZE.width;
const LANDSCAPE_FIT_SCALE = LANDSCAPE.height / PATTERN_SIZE.height;
const FITTED_MARKER_WIDTH = MARKER.width * FIT_SCALE;

test.use({ deviceScaleFactor: PIXEL_RATIO, hasTouch: true });

async function openViewer(page: Page, account: Account, photoPaths: string[]) {
  await account.addPiece({ denomination: '1 real' }, photoPaths);
  await signIn(page, account);
  await pressButton(page, /1 real/);
  await pressButton(page, 'View full screen');
  await expect(page.getByTestId('viewer-full-image')).toBeAttached();
}

async function openTestPattern(page: Page, account: Account) {
  const photoPath = await writePhoto(page, PATTERN_SIZE, TEST_PATTERN);
  await openViewer(page, account, [photoPath]);
}

async function getBounds(locator: Locator) {
  return (await locator.boundingBox())!;
}

function getLens(page: Page) {
  return page.getByRole('img', { name: 'Magnified detail' });
}

async function enableMagnifier(page: Page) {
  await page.getByRole('switch', { name: 'Magnifier 2.5×' }).click();
  await expect(getLens(page)).toHaveAttribute('aria-busy', 'false');
}

/** Brightness and contrast are from 0 to 255; the period is in points. */
async function measureLensLines(page: Page) {
  const { x, y } = getCenter(await getBounds(getLens(page)));
  const strip = { x: x - 50, y, width: 100, height: 1 };
  const row = getRowBrightness(await capturePixels(page, strip), 1);
  const lineCount = row.filter(
    (brightness, index) => brightness < 128 && (row[index - 1] ?? 0) >= 128,
  ).length;
  return {
    brightness: Math.max(...row),
    contrast: Math.max(...row) - Math.min(...row),
    period: strip.width / lineCount,
  };
}

/** The bounds of the red pixels within `clip`, in points of the page. */
async function locateRedArea(page: Page, clip?: Rect) {
  const region = clip ?? { x: 0, y: 0, ...page.viewportSize()! };
  let pixelBounds: Rect | null = null;
  await expect(async () => {
    const image = await capturePixels(page, region);
    pixelBounds = findBounds(image, (x, y) => {
      const { red, green } = getColor(image, x, y);
      return red - green > 128;
    });
    expect(pixelBounds).not.toBeNull();
  }).toPass();
  const bounds = scaleRect(pixelBounds!, 1 / PIXEL_RATIO, { x: 0, y: 0 });
  return { ...bounds, x: region.x + bounds.x, y: region.y + bounds.y };
}

/** Expects sharp hairlines, 2.5 times as far apart as at `photoScale`. */
function expectSharpLens(page: Page, photoScale: number) {
  return expect(async () => {
    const { contrast, period } = await measureLensLines(page);
    expect(contrast).toBeGreaterThan(150);
    expect(period / (LINE_PERIOD * photoScale)).toBeCloseTo(2.5, 1);
  }).toPass();
}

function expectNear(actual: number, expected: number) {
  expect(Math.abs(actual - expected)).toBeLessThan(TOLERANCE_POINTS);
}

/** Touches the marker, and expects it 2.5 times as large in the lens's centre. */
async function expectLensToMagnifyMarker(page: Page) {
  const marker = await locateRedArea(page);
  await enableMagnifier(page);
  await dragFingers(page, { from: { x: 300, y: 300 }, to: getCenter(marker) });

  await expect(async () => {
    const lens = await getBounds(getLens(page));
    const magnifiedMarker = await locateRedArea(page, lens);
    expectNear(magnifiedMarker.width, 2.5 * marker.width);
    expectNear(getCenter(magnifiedMarker).x, getCenter(lens).x);
    expectNear(getCenter(magnifiedMarker).y, getCenter(lens).y);
  }).toPass();
}

function getPhotoRect(page: Page) {
  return getBounds(page.getByTestId('viewer-full-image'));
}

function expectPhotoWidth(page: Page, expectedWidth: number) {
  return expect
    .poll(async () => (await getPhotoRect(page)).width)
    .toBeCloseTo(expectedWidth, 1);
}

function pinchOpen(page: Page, { x, y }: Point) {
  return dragFingers(
    page,
    { from: { x, y: y - 40 }, to: { x, y: y - 280 } },
    { from: { x, y: y + 40 }, to: { x, y: y + 280 } },
  );
}

test.describe('the magnifier', () => {
  test('shows a sharp 2.5× detail of a 4000 px photo, also after a rotation to landscape', async ({
    page,
    account,
  }) => {
    await openTestPattern(page, account);

    await enableMagnifier(page);
    await expectSharpLens(page, FIT_SCALE);

    await page.setViewportSize(LANDSCAPE);
    await expectPhotoWidth(page, PATTERN_SIZE.width * LANDSCAPE_FIT_SCALE);
    await expectSharpLens(page, LANDSCAPE_FIT_SCALE);
  });

  test('finds no hairlines when it is served the medium rendition', async ({
    page,
    account,
  }) => {
    await page.route(/\/photos\/[\w-]+$/, route =>
      route.continue({ url: `${route.request().url()}/medium` }),
    );
    await openTestPattern(page, account);

    await enableMagnifier(page);

    await expect(async () => {
      const { contrast, brightness } = await measureLensLines(page);
      expect(brightness).toBeGreaterThan(100);
      expect(contrast).toBeLessThan(75);
    }).toPass();
  });

  test('centres the detail under the finger', async ({ page, account }) => {
    await openTestPattern(page, account);

    await expectLensToMagnifyMarker(page);
  });

  test('centres the detail on a zoomed photo', async ({ page, account }) => {
    await openTestPattern(page, account);

    await page.mouse.dblclick(100, 400);
    await expectPhotoWidth(page, 2.5 * PORTRAIT.width);

    await expectLensToMagnifyMarker(page);
  });

  test('centres the detail in landscape', async ({ page, account }) => {
    await openTestPattern(page, account);

    await page.setViewportSize(LANDSCAPE);
    await expectPhotoWidth(page, PATTERN_SIZE.width * LANDSCAPE_FIT_SCALE);

    await expectLensToMagnifyMarker(page);
  });
});

test('a banknote fills the screen when the phone is rotated', async ({
  page,
  account,
}) => {
  const photoPath = await writePhoto(page, PATTERN_SIZE, BANKNOTE_ON_TABLE);
  await openViewer(page, account, [photoPath]);

  await page.setViewportSize(LANDSCAPE);

  await expect(async () => {
    const banknote = await locateRedArea(page);
    expect(banknote.width).toBeGreaterThan(0.9 * LANDSCAPE.width);
    expect(banknote.width).toBeLessThan(LANDSCAPE.width);
  }).toPass();
});

test('a pinch zooms about its focal point', async ({ page, account }) => {
  await openTestPattern(page, account);
  const focalPoint = getCenter(await locateRedArea(page));

  await pinchOpen(page, focalPoint);

  await expect(async () => {
    const marker = await locateRedArea(page);
    expect(marker.width).toBeGreaterThan(3 * FITTED_MARKER_WIDTH);
    expectNear(getCenter(marker).x, focalPoint.x);
  }).toPass();
});

test('a pan stops at the edge of the photo', async ({ page, account }) => {
  await openTestPattern(page, account);
  await page.mouse.dblclick(100, 400);
  await expectPhotoWidth(page, 2.5 * PORTRAIT.width);

  await dragFingers(page, { from: { x: 40, y: 400 }, to: { x: 380, y: 400 } });

  await expect.poll(async () => (await getPhotoRect(page)).x).toBeCloseTo(0, 1);
});

test('a swipe to the left shows the next photo', async ({ page, account }) => {
  await openViewer(page, account, [PHOTOS.coinObverse, PHOTOS.coinReverse]);

  await dragFingers(page, { from: { x: 340, y: 400 }, to: { x: 60, y: 410 } });

  await expect(getText(page, '2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({
    ratio: 1,
  });
});

test('a swipe down closes the viewer', async ({ page, account }) => {
  await openViewer(page, account, [PHOTOS.coinObverse]);

  await dragFingers(page, { from: { x: 200, y: 300 }, to: { x: 210, y: 600 } });

  await expect(getButton(page, 'View full screen')).toBeVisible();
});

test('a tap hides the controls', async ({ page, account }) => {
  await openViewer(page, account, [PHOTOS.coinObverse]);

  await page.touchscreen.tap(200, 400);

  await expect(getButton(page, 'Close')).toBeHidden();
});
