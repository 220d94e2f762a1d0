import { limitPixelSize, type Size } from './geometry';
import { splitWords } from './text';

/** iOS can return a blank capture of a larger view. */
const MAX_EXPORT_EDGE = 2048;

const WATERMARK_FONT_FRACTION = 0.036;
const WATERMARK_MARGIN_FRACTION = 0.025;
/** The advance of the font's widest glyph, in em. */
const MAX_GLYPH_WIDTH = 1.05;
const WATERMARK_PADDING_EM = 0.5;
const WATERMARK_LINE_HEIGHT_EM = 1.5;

/** At four bytes each, within the 255 bytes that a file name may have. */
const MAX_FILE_NAME_CODE_POINTS = 60;

export function getExportSize(sourceSize: Size) {
  return limitPixelSize(sourceSize, MAX_EXPORT_EDGE);
}

/** Scales with the image and fits `text` on one line. In the unit of the size. */
export function getWatermarkLayout(text: string, { width, height }: Size) {
  const margin = Math.min(width, height) * WATERMARK_MARGIN_FRACTION;
  const widthInEm = text.length * MAX_GLYPH_WIDTH + 2 * WATERMARK_PADDING_EM;
  const fontSize = Math.min(
    Math.sqrt(width * height) * WATERMARK_FONT_FRACTION,
    (width - 2 * margin) / widthInEm,
  );
  return {
    margin,
    fontSize,
    lineHeight: fontSize * WATERMARK_LINE_HEIGHT_EM,
    padding: fontSize * WATERMARK_PADDING_EM,
  };
}

/** "5 pesetas España · 1975" becomes "exergo-5-pesetas-espana-1975.jpg". */
export function getExportFileName(description: string) {
  const codePoints = [...['exergo', ...splitWords(description)].join('-')];
  return `${codePoints.slice(0, MAX_FILE_NAME_CODE_POINTS).join('')}.jpg`;
}
