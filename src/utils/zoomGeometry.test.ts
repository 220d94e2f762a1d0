import {
  applyDoubleTap,
  applyPan,
  applyPinch,
  clampToViewport,
  getZoomRange,
} from './zoomGeometry';

const PORTRAIT = { width: 400, height: 800 };
const LANDSCAPE = { width: 800, height: 400 };
const PHOTO = { width: 4000, height: 3000, crop: null };
const RANGE = getZoomRange(PHOTO, PORTRAIT, PORTRAIT);
const ZOOMED_RECT = { x: -600, y: -200, width: 1600, height: 1200 };

describe('getZoomRange', () => {
  const banknotePhoto = {
    ...PHOTO,
    crop: { x: 800, y: 700, width: 2400, height: 1200, shape: 'rectangle' },
  };

  it('opens a photo without a crop whole and centred', () => {
    expect(RANGE.initialRect).toEqual({
      x: 0,
      y: 250,
      width: 400,
      height: 300,
    });
  });

  it('fills a landscape screen with the located banknote', () => {
    const { initialRect } = getZoomRange(banknotePhoto, LANDSCAPE, LANDSCAPE);

    const scale = initialRect.width / banknotePhoto.width;
    expect(initialRect.x + banknotePhoto.crop.x * scale).toBeCloseTo(0);
    expect(banknotePhoto.crop.width * scale).toBeCloseTo(LANDSCAPE.width);
  });

  it('keeps the located banknote within the safe area', () => {
    const safeArea = { width: 700, height: 400 };

    const { initialRect } = getZoomRange(banknotePhoto, LANDSCAPE, safeArea);

    const scale = initialRect.width / banknotePhoto.width;
    expect(banknotePhoto.crop.width * scale).toBeCloseTo(safeArea.width);
  });

  it('leaves a margin around a located coin', () => {
    const crop = { x: 1000, y: 500, width: 2000, height: 2000, shape: 'disc' };

    const { initialRect } = getZoomRange(
      { ...PHOTO, crop },
      PORTRAIT,
      PORTRAIT,
    );

    const scale = initialRect.width / PHOTO.width;
    expect(initialRect.x + crop.x * scale).toBeCloseTo(14);
  });

  it('zooms out from the located piece to the whole photo', () => {
    expect(getZoomRange(banknotePhoto, PORTRAIT, PORTRAIT).minWidth).toBe(400);
  });

  it('zooms a large photo in to one point per pixel', () => {
    expect(RANGE.maxWidth).toBe(4000);
  });

  it('zooms a small photo in five times', () => {
    const smallPhoto = { width: 400, height: 300, crop: null };

    expect(getZoomRange(smallPhoto, PORTRAIT, PORTRAIT).maxWidth).toBe(2000);
  });
});

describe('applyPinch', () => {
  const focalPoint = { x: 100, y: 325 };

  it('keeps the detail under the focal point', () => {
    const rect = applyPinch(RANGE.initialRect, 3, focalPoint, RANGE);

    expect(rect).toEqual({ x: -200, y: 100, width: 1200, height: 900 });
  });

  it('stops at the maximum zoom', () => {
    expect(applyPinch(ZOOMED_RECT, 50, focalPoint, RANGE).width).toBe(4000);
  });

  it('stops at the whole photo', () => {
    expect(applyPinch(ZOOMED_RECT, 0.01, focalPoint, RANGE).width).toBe(400);
  });
});

describe('applyPan', () => {
  it('follows the finger within the bounds', () => {
    const rect = applyPan(ZOOMED_RECT, { x: 40, y: -20 }, PORTRAIT);

    expect(rect).toMatchObject({ x: -560, y: -220 });
  });

  it('damps only the axis that passes an edge', () => {
    const rect = applyPan({ ...ZOOMED_RECT, x: 0 }, { x: 40, y: 40 }, PORTRAIT);

    expect(rect).toMatchObject({ x: 10, y: -160 });
  });
});

describe('clampToViewport', () => {
  it('closes a gap at the top left', () => {
    const rect = clampToViewport({ ...ZOOMED_RECT, x: 30, y: 50 }, PORTRAIT);

    expect(rect).toMatchObject({ x: 0, y: 0 });
  });

  it('closes a gap at the bottom right', () => {
    const movedRect = { ...ZOOMED_RECT, x: -5000, y: -5000 };

    const rect = clampToViewport(movedRect, PORTRAIT);

    expect(rect).toMatchObject({ x: -1200, y: -400 });
  });

  it('centres an axis that the photo does not fill', () => {
    const wideRect = { x: -100, y: 0, width: 800, height: 600 };

    const rect = clampToViewport(wideRect, PORTRAIT);

    expect(rect).toMatchObject({ x: -100, y: 100 });
  });
});

describe('applyDoubleTap', () => {
  const tapPoint = { x: 100, y: 350 };

  it('zooms in 2.5 times about the tap', () => {
    const rect = applyDoubleTap(RANGE.initialRect, tapPoint, RANGE);

    expect(rect).toEqual({ x: -150, y: 100, width: 1000, height: 750 });
  });

  it('zooms out when zoomed in', () => {
    const rect = applyDoubleTap(ZOOMED_RECT, tapPoint, RANGE);

    expect(rect).toEqual(RANGE.initialRect);
  });
});
