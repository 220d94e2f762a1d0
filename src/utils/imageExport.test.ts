import {
  getExportFileName,
  getExportSize,
  getWatermarkLayout,
} from './imageExport';

describe('getExportSize', () => {
  it('reduces the long edge to 2048 px', () => {
    const size = getExportSize({ width: 3000, height: 4000 });

    expect(size).toEqual({ width: 1536, height: 2048 });
  });

  it('does not enlarge a small photo', () => {
    const size = getExportSize({ width: 900, height: 500 });

    expect(size).toEqual({ width: 900, height: 500 });
  });
});

describe('getWatermarkLayout', () => {
  it('scales the text with the image', () => {
    const small = getWatermarkLayout('Coll-X', { width: 1000, height: 750 });
    const large = getWatermarkLayout('Coll-X', { width: 2000, height: 1500 });

    expect(large.fontSize).toBeCloseTo(2 * small.fontSize);
  });

  it('fits 40 full-width characters across a narrow image', () => {
    const size = { width: 900, height: 2048 };

    const layout = getWatermarkLayout('銭'.repeat(40), size);

    expect(
      40 * layout.fontSize + 2 * (layout.padding + layout.margin),
    ).toBeLessThanOrEqual(size.width);
  });
});

describe('getExportFileName', () => {
  it('keeps only the words of the description', () => {
    expect(getExportFileName('1/2 real España · 1780')).toBe(
      'exergo-1-2-real-espana-1780.jpg',
    );
  });

  it('stays within 255 bytes', () => {
    const name = getExportFileName('🪙'.repeat(120));

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
