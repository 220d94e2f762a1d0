import type { Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import type { PNG } from 'pngjs';
import { getCenter } from '../src/utils/geometry';
import type { Account } from './support/Account';
import {
  choosePhotos,
  failRequests,
  getField,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  decodeJpeg,
  findBounds,
  getBrightness,
  getColor,
  getRowBrightness,
  renderText,
  writePhoto,
} from './support/pixels';

const PHOTO_SIZE = { width: 4000, height: 3000 };
const SMALL_PHOTO_SIZE = { width: 900, height: 1200 };
/** The change of brightness that JPEG encoding and resampling can cause. */
const NOISE_LEVEL = 16;
/** Half the brightness of white text at 60% opacity on black. */
const TEXT_THRESHOLD = 76;
const GRADIENT = `
  <radialGradient id="rings" r="0.2" spreadMethod="reflect">
    <stop stop-color="gold"/><stop offset="1" stop-color="steelblue"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#rings)"/>`;

test.use({ deviceScaleFactor: 3 });

function writePlainPhoto(page: Page, color: string) {
  const shapes = `<rect width="100%" height="100%" fill="${color}"/>`;
  return writePhoto(page, SMALL_PHOTO_SIZE, shapes);
}

/** Adds an APP1 segment with `xmp` after the start marker of a JPEG file. */
async function insertXmp(photoPath: string, xmp: string) {
  const jpeg = await readFile(photoPath);
  const payload = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${xmp}`);
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  await writeFile(photoPath, [
    jpeg.subarray(0, 2),
    header,
    payload,
    jpeg.subarray(2),
  ]);
}

/** The preview's share sheet downloads the file. */
async function readSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

async function shareCard(page: Page) {
  await pressButton(page, 'Share');
  await pressButton(page, /^Share as image/);
  return decodeJpeg(page, await readSharedFile(page, 'Share image'));
}

async function sendWithWatermark(page: Page, watermarkText: string) {
  await pressButton(page, 'Share');
  await pressButton(page, /^Send photo with watermark/);
  await getField(page, 'Watermark text').fill(watermarkText);
  await pressButton(page, 'Save');
  return readSharedFile(page, 'Send photo');
}

async function openPiece(
  page: Page,
  account: Account,
  photoPath: string,
  fields = {},
) {
  await account.addPiece({ denomination: '1 real', ...fields }, [photoPath]);
  await signIn(page, account);
  await pressButton(page, /1 real/);
}

function findDifference(image: PNG, otherImage: PNG) {
  return findBounds(
    image,
    (x, y) =>
      Math.abs(getBrightness(image, x, y) - getBrightness(otherImage, x, y)) >
      NOISE_LEVEL,
  );
}

/** The exported image, and the bounds in which it differs from the photo. */
async function exportWatermark(page: Page, photoPath: string, text: string) {
  const image = await decodeJpeg(page, await sendWithWatermark(page, text));
  const size = { width: image.width, height: image.height };
  const plainImage = await decodeJpeg(page, await readFile(photoPath), size);
  return { image, size, bounds: findDifference(image, plainImage)! };
}

function findTextBounds(image: PNG) {
  return findBounds(
    image,
    (x, y) => getBrightness(image, x, y) > TEXT_THRESHOLD,
  )!;
}

/** Samples light text on black on a grid of 120 × 30, whatever its size. */
function sampleTextMask(image: PNG) {
  const { x, y, width, height } = findTextBounds(image);
  return Array.from({ length: 120 * 30 }, (_, index) => {
    const sampleX = Math.floor(x + (((index % 120) + 0.5) * width) / 120);
    const sampleY = Math.floor(
      y + ((Math.floor(index / 120) + 0.5) * height) / 30,
    );
    return getBrightness(image, sampleX, sampleY) > TEXT_THRESHOLD;
  });
}

/** The intersection over union of the texts of two images, from 0 to 1. */
function measureTextOverlap(image: PNG, otherImage: PNG) {
  const mask = sampleTextMask(image);
  const otherMask = sampleTextMask(otherImage);
  const intersection = mask.filter((isSet, index) => isSet && otherMask[index]);
  const union = mask.filter((isSet, index) => isSet || otherMask[index]);
  return intersection.length / union.length;
}

test.describe('Send photo with watermark', () => {
  test('draws the text from Settings at the bottom right', async ({
    page,
    account,
  }) => {
    const photoPath = await writePhoto(
      page,
      PHOTO_SIZE,
      '<rect width="100%" height="100%"/>',
    );
    await account.addPiece({ denomination: '1 real' }, [photoPath]);
    await signIn(page, account);
    await openTab(page, 'Settings');
    await pressButton(page, /^Watermark/);
    await getField(page, 'Watermark text').fill('Coll-X');
    await pressButton(page, 'Save');
    await openTab(page, 'Collection');
    await pressButton(page, /1 real/);

    await pressButton(page, 'Share');
    await pressButton(page, /^Send photo with watermark/);
    const image = await decodeJpeg(
      page,
      await readSharedFile(page, 'Send photo'),
    );

    const expectedText = await renderText(
      page,
      'Coll-X',
      'Commissioner-SemiBold',
    );
    // One differing letter lowers the overlap to about 0.75.
    expect(measureTextOverlap(image, expectedText)).toBeGreaterThan(0.85);
    const bounds = findTextBounds(image);
    expect(bounds.x).toBeGreaterThan(0.8 * image.width);
    expect(bounds.y).toBeGreaterThan(0.88 * image.height);
  });

  test('changes the photo only at the bottom right', async ({
    page,
    account,
  }) => {
    const photoPath = await writePhoto(page, PHOTO_SIZE, GRADIENT);
    await openPiece(page, account, photoPath);

    const { size, bounds } = await exportWatermark(page, photoPath, 'Coll-X');

    expect(size).toEqual({ width: 2048, height: 1536 });
    expect(bounds.x).toBeGreaterThan(0.8 * size.width);
    expect(bounds.y).toBeGreaterThan(0.88 * size.height);
    expect(bounds.width).toBeGreaterThan(0.08 * size.width);
  });

  for (const { color, darkest, brightest } of [
    { color: 'white', darkest: 0.4, brightest: 1 },
    { color: 'black', darkest: 0, brightest: 0.6 },
  ]) {
    test(`is legible at 60% opacity on a ${color} photo`, async ({
      page,
      account,
    }) => {
      const photoPath = await writePlainPhoto(page, color);
      await openPiece(page, account, photoPath);

      const { image, bounds } = await exportWatermark(
        page,
        photoPath,
        'Coll-X',
      );

      const center = getCenter(bounds);
      const textRow = getRowBrightness(image, Math.round(center.y)).slice(
        center.x - bounds.width / 4,
        center.x + bounds.width / 4,
      );
      expect(Math.min(...textRow) / 255).toBeCloseTo(darkest, 1);
      expect(Math.max(...textRow) / 255).toBeCloseTo(brightest, 1);
    });
  }

  test('fits 40 wide characters on one line', async ({ page, account }) => {
    const photoPath = await writePlainPhoto(page, 'black');
    await openPiece(page, account, photoPath);

    const { bounds } = await exportWatermark(page, photoPath, 'W'.repeat(40));

    expect(bounds.x).toBeGreaterThan(0);
    expect(bounds.x + bounds.width).toBeLessThan(SMALL_PHOTO_SIZE.width);
    expect(bounds.width / bounds.height).toBeGreaterThan(40);
  });

  test('drops the location of an unsent photo', async ({ page, account }) => {
    const photoPath = await writePlainPhoto(page, 'gray');
    await insertXmp(photoPath, '<exif:GPSLatitude>40,25N</exif:GPSLatitude>');
    await failRequests(page, /\/photos$/);
    await signIn(page, account);
    await pressButton(page, 'New piece');
    await getField(page, 'Denomination').fill('1 real');
    await pressButton(page, 'Gallery');
    await choosePhotos(page, [photoPath]);
    await expect(page.getByRole('button', { name: /Photo 1/ })).toBeVisible();
    await pressButton(page, 'Save');
    await pressButton(page, /1 real/);

    const jpeg = await sendWithWatermark(page, 'Coll-X');

    expect(jpeg.includes('GPSLatitude')).toBe(false);
  });
});

test.describe('Share as image', () => {
  test('exports a 1080 × 1350 card with the photo of a medal', async ({
    page,
    account,
  }) => {
    const photoPath = await writePlainPhoto(page, 'red');
    await openPiece(page, account, photoPath, { type: 'medal' });

    const card = await shareCard(page);

    expect([card.width, card.height]).toEqual([1080, 1350]);
    const { red, green } = getColor(card, 540, 560);
    expect(red - green).toBeGreaterThan(240);
  });

  test('exports the same card with and without prices', async ({
    page,
    account,
  }) => {
    const fields = { denomination: '1 real', year: 1780, condition: 'vf' };
    await account.addPiece(fields);
    await account.addPiece({ ...fields, pricePaid: '38', sellingPrice: '55' });
    await signIn(page, account);
    const tiles = page.getByRole('button', { name: /1 real/ });

    await tiles.first().click();
    const pricedCard = await shareCard(page);
    await page.reload();
    await tiles.nth(1).click();
    const unpricedCard = await shareCard(page);

    expect(findDifference(pricedCard, unpricedCard)).toBeNull();
  });
});
