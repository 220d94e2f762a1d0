import type { Page } from '@playwright/test';
import type { Point } from '../../src/utils/geometry';

const STEP_COUNT = 12;

interface Stroke {
  from: Point;
  to: Point;
}

/** Moves one finger along each stroke, all at the same time. */
export async function dragFingers(page: Page, ...strokes: Stroke[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({ from, to }, id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEP_COUNT,
        y: from.y + ((to.y - from.y) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
