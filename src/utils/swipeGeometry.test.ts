import { getPageStep, isDismissSwipe } from './swipeGeometry';

const PAGE_WIDTH = 400;

describe('getPageStep', () => {
  it('selects the next page after a long drag to the left', () => {
    expect(getPageStep(-200, 0, PAGE_WIDTH)).toBe(1);
  });

  it('selects the previous page after a short fling to the right', () => {
    expect(getPageStep(30, 900, PAGE_WIDTH)).toBe(-1);
  });

  it('keeps the page after a short, slow drag', () => {
    expect(getPageStep(-60, -100, PAGE_WIDTH)).toBe(0);
  });

  it('keeps the page when the finger flings back against the drag', () => {
    expect(getPageStep(-200, 3000, PAGE_WIDTH)).toBe(0);
  });
});

describe('isDismissSwipe', () => {
  it('accepts a long drag down', () => {
    expect(isDismissSwipe(200, 0)).toBe(true);
  });

  it('accepts a short fling down', () => {
    expect(isDismissSwipe(40, 1200)).toBe(true);
  });

  it('rejects a drag that is flung back up', () => {
    expect(isDismissSwipe(200, -800)).toBe(false);
  });
});
