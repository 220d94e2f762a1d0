/**
 * SVG primitives for height maps. A `level` is a height from 0 (the field of
 * the coin) to 100 (the highest relief), encoded as a gray value.
 */
export type Point = [x: number, y: number];
/** The x and y of the four control points of a cubic Bézier curve. */
export type Curve = [...Point, ...Point, ...Point, ...Point];

export const SERIF_FONT = 'C059';
export const CLASSICAL_FONT = 'P052';
export const SANS_FONT = 'URW Gothic';
export const SCRIPT_FONT = 'Z003';

export function toGray(level: number): string {
  return `rgb(${level}%,${level}%,${level}%)`;
}

export function interpolate(start: number, end: number, ratio: number) {
  return start + (end - start) * ratio;
}

/** Concatenates `count` fragments; `ratio` runs from 0 to 1 inclusive. */
export function repeatShape(
  count: number,
  drawShape: (index: number, ratio: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    drawShape(index, count > 1 ? index / (count - 1) : 0),
  ).join('');
}

export function repeatRadially(count: number, shape: string): string {
  return repeatShape(count, index => rotateShape(shape, (360 * index) / count));
}

export function rotateShape(shape: string, degrees: number): string {
  return `<g transform="rotate(${degrees})">${shape}</g>`;
}

export function moveShape(
  shape: string,
  x: number,
  y: number,
  scale = 1,
  degrees = 0,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

export function flipShape(shape: string): string {
  return `<g transform="scale(-1 1)">${shape}</g>`;
}

/** Returns `shape` and its reflection in the vertical axis. */
export function mirrorShape(shape: string): string {
  return shape + flipShape(shape);
}

/** Fills `path` at `level`, with a groove that separates it from neighbours. */
export function drawSolid(path: string, level: number): string {
  return `<path d="${path}" fill="${toGray(level)}" stroke="${toGray(level * 0.4)}" stroke-width="3"/>`;
}

/** Fills `path` with a surface that is highest in its middle. */
export function drawDome(path: string): string {
  return `<path d="${path}" fill="url(#dome)" stroke="${toGray(20)}" stroke-width="3"/>`;
}

export function drawLine(path: string, level: number, width: number): string {
  return `<path d="${path}" fill="none" stroke="${toGray(level)}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRing(radius: number, level: number, width: number) {
  return `<circle r="${radius}" fill="none" stroke="${toGray(level)}" stroke-width="${width}"/>`;
}

export function drawBead(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#dome)"/>`;
}

export function blurShape(shape: string, deviation: number): string {
  return `<g style="filter:blur(${deviation}px)">${shape}</g>`;
}

export function clipShape(shape: string, path: string): string {
  return `<g style="clip-path:path('${path}') view-box">${shape}</g>`;
}

/** A five-pointed star whose facets rise towards the centre. */
export function drawStar(radius: number): string {
  const outline =
    'M0-100 22.5-30.9 95.1-30.9 36.3 11.8 58.8 80.9 0 38.2-58.8 80.9-36.3 11.8-95.1-30.9-22.5-30.9Z';
  const peakLevel = Math.min(100, 40 + radius * 0.6);
  return repeatShape(60, (_, ratio) =>
    moveShape(
      `<path d="${outline}" fill="${toGray(interpolate(22, peakLevel, ratio))}"/>`,
      0,
      0,
      (radius / 100) * (1 - ratio),
    ),
  );
}

/** A leaf or feather 100 units long that points up from the origin. */
export function drawLeaf(level: number, halfWidth = 26): string {
  return (
    drawSolid(
      `M0 0C${-halfWidth}-22 ${-halfWidth}-62 0-100C${halfWidth}-62 ${halfWidth}-22 0 0Z`,
      level,
    ) +
    mirrorShape(
      drawLine(
        `M${halfWidth / 5}-22Q${halfWidth / 2}-44 ${halfWidth / 5}-70`,
        level + 7,
        halfWidth / 3.5,
      ),
    ) +
    drawLine('M0-6V-82', level * 0.7, 2.5)
  );
}

export function getCurvePoint(curve: Curve, ratio: number): Point {
  const [x0, y0, x1, y1, x2, y2, x3, y3] = curve;
  const rest = 1 - ratio;
  const evaluateAxis = (a: number, b: number, c: number, d: number) =>
    rest ** 3 * a +
    3 * rest ** 2 * ratio * b +
    3 * rest * ratio ** 2 * c +
    ratio ** 3 * d;
  return [evaluateAxis(x0, x1, x2, x3), evaluateAxis(y0, y1, y2, y3)];
}

/** Centred raised lettering with its baseline at `y`. */
export function drawText(
  text: string,
  y: number,
  fontSize: number,
  font = SERIF_FONT,
): string {
  return `<text y="${y}" font-family="${font}" font-weight="bold" font-size="${fontSize}" text-anchor="middle" fill="${toGray(44)}" stroke="${toGray(44)}" stroke-width="1.5">${text}</text>`;
}

/** Wraps `content`, drawn around the origin in a square of 1000 units. */
export function createHeightMapSvg(content: string): string {
  return `<svg viewBox="-500 -500 1000 1000" style="background:#000">
    <radialGradient id="dome" r=".6">
      <stop stop-color="${toGray(72)}"/>
      <stop offset=".35" stop-color="${toGray(67)}"/>
      <stop offset=".7" stop-color="${toGray(52)}"/>
      <stop offset="1" stop-color="${toGray(30)}"/>
    </radialGradient>${content}</svg>`;
}
