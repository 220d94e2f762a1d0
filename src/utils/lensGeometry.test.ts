import fc from 'fast-check';
import {
  getLensAnchor,
  getLensCenter,
  getLensRadius,
  getLensTarget,
  getMagnifiedRect,
} from './lensGeometry';

const PORTRAIT = { width: 400, height: 800 };
const FITTED_RECT = { x: 0, y: 250, width: 400, height: 300 };
const ZOOMED_RECT = { x: -600, y: -200, width: 1600, height: 1200 };
const RADIUS = 80;
const FINGERTIP_RADIUS = 22;

describe('getMagnifiedRect', () => {
  it('is 2.5 times the zoomed photo', () => {
    const rect = getMagnifiedRect(ZOOMED_RECT, { x: 200, y: 400 }, RADIUS);

    expect(rect).toMatchObject({ width: 4000, height: 3000 });
  });

  it('puts the touched detail of a zoomed photo in the centre', () => {
    const touchPoint = { x: 40, y: 700 };
    const anchor = getLensAnchor(touchPoint, ZOOMED_RECT);

    const rect = getMagnifiedRect(ZOOMED_RECT, touchPoint, RADIUS);

    expect(rect.x + anchor.x * rect.width).toBeCloseTo(RADIUS);
    expect(rect.y + anchor.y * rect.height).toBeCloseTo(RADIUS);
  });

  it('puts a touched corner of the photo in the centre', () => {
    const rect = getMagnifiedRect(FITTED_RECT, { x: 0, y: 250 }, RADIUS);

    expect(rect).toMatchObject({ x: RADIUS, y: RADIUS });
  });
});

describe('getLensAnchor', () => {
  it('stops at the edge when the finger leaves the photo', () => {
    const anchor = getLensAnchor({ x: 100, y: 790 }, FITTED_RECT);

    expect(anchor).toEqual({ x: 0.25, y: 1 });
  });
});

describe('getLensTarget', () => {
  it('starts in the centre of the viewport', () => {
    const target = getLensTarget(null, ZOOMED_RECT, PORTRAIT);

    expect(target).toEqual({ x: 200, y: 400 });
  });

  it('stays on its detail after a rotation', () => {
    const anchor = getLensAnchor({ x: 100, y: 400 }, FITTED_RECT);
    const landscapeRect = { x: 160, y: 0, width: 480, height: 360 };
    const landscape = { width: 800, height: 360 };

    const target = getLensTarget(anchor, landscapeRect, landscape);

    expect(target).toEqual({ x: 280, y: 180 });
  });

  it('stays in the viewport when a zoom moves its detail out', () => {
    const target = getLensTarget({ x: 1, y: 0 }, ZOOMED_RECT, PORTRAIT);

    expect(target).toEqual({ x: 400, y: 0 });
  });
});

describe.each([
  [
    'a small phone',
    { width: 320, height: 568 },
    { x: 0, y: 20, width: 320, height: 548 },
  ],
  [
    'a phone with a notch',
    { width: 390, height: 844 },
    { x: 0, y: 47, width: 390, height: 763 },
  ],
  [
    'a phone in landscape',
    { width: 844, height: 390 },
    { x: 47, y: 0, width: 750, height: 369 },
  ],
])('getLensCenter on %s', (_name, viewport, safeArea) => {
  const radius = getLensRadius(viewport);

  function checkEveryTarget(checkCenter) {
    const targets = fc.record({
      x: fc.integer({ min: 0, max: viewport.width }),
      y: fc.integer({ min: 0, max: viewport.height }),
    });
    fc.assert(
      fc.property(targets, target =>
        checkCenter(getLensCenter(target, radius, safeArea), target),
      ),
      { seed: 1, numRuns: 1000 },
    );
  }

  it('is straight above a finger that leaves room', () => {
    const center = getLensCenter({ x: 160, y: 350 }, radius, safeArea);

    expect(center.x).toBe(160);
    expect(center.y).toBeLessThan(350 - radius);
  });

  it('is never under the fingertip', () => {
    checkEveryTarget((center, target) => {
      const distance = Math.hypot(center.x - target.x, center.y - target.y);
      expect(distance).toBeGreaterThanOrEqual(radius + FINGERTIP_RADIUS);
    });
  });

  it('never leaves the safe area', () => {
    checkEveryTarget(({ x, y }) => {
      expect(x - radius).toBeGreaterThanOrEqual(safeArea.x);
      expect(x + radius).toBeLessThanOrEqual(safeArea.x + safeArea.width);
      expect(y - radius).toBeGreaterThanOrEqual(safeArea.y);
      expect(y + radius).toBeLessThanOrEqual(safeArea.y + safeArea.height);
    });
  });
});
