import type { Page } from '@playwright/test';

import {
  addShadow,
  type Backdrop,
  createSquareScene,
  drawImage,
} from './backdrop';
import { type Finish, shadeMetal } from './metal';
import { createRandom } from './random';
import { renderHeights, type Scene } from './raster';
import {
  drawBead,
  drawLine,
  drawRing,
  drawStar,
  mirrorShape,
  moveShape,
  repeatRadially,
  repeatShape,
  rotateShape,
  SERIF_FONT,
  toGray,
} from './shapes';

export type CoinFace = {
  topLegend?: string;
  bottomLegend?: string;
  motif: string;
};

export type CoinDesign = Finish & {
  name: string;
  backdrop: Backdrop;
  border: keyof typeof BORDERS;
  font?: string;
  obverse: CoinFace;
  reverse?: CoinFace;
};

const BORDERS = {
  denticles: repeatRadially(132, drawLine('M0 450V475', 42, 12)),
  beads: repeatRadially(116, drawBead(0, 452, 8.5)),
  plain: drawRing(462, 24, 14),
};

const LEGEND_OUTER_RADIUS = 424;
const MAX_LEGEND_FONT_SIZE = 88;
const MAX_LEGEND_DEGREES = 305;
/** Mean advance and height of a capital, as fractions of the font size. */
const LETTER_ADVANCE = 0.76;
const LETTER_HEIGHT = 0.71;

/** Sets both legends along the rim and fills the gaps between them with stars. */
function drawLegends(face: CoinFace, font: string): string {
  const { topLegend = '', bottomLegend = '' } = face;
  const letterCount = topLegend.length + bottomLegend.length;
  if (letterCount === 0) {
    return '';
  }
  const unitsPerDegree = (370 * Math.PI) / 180;
  const fontSize = Math.min(
    MAX_LEGEND_FONT_SIZE,
    (MAX_LEGEND_DEGREES * unitsPerDegree) / (letterCount * LETTER_ADVANCE),
  );
  const getDegrees = (text: string) =>
    (text.length * fontSize * LETTER_ADVANCE) / unitsPerDegree;
  const drawArcText = (
    id: string,
    text: string,
    startY: number,
    sweepFlag: number,
  ) => {
    const radius = Math.abs(startY);
    const arc = `A${radius} ${radius} 0 0 ${sweepFlag} 0`;
    return `<path id="${id}" d="M0 ${startY}${arc} ${-startY}${arc} ${startY}" fill="none"/>
      <text font-family="${font}" font-weight="bold" font-size="${fontSize}" text-anchor="middle" fill="${toGray(44)}" stroke="${toGray(44)}" stroke-width="1.5">
        <textPath href="#${id}" startOffset="50%" textLength="${(getDegrees(text) * radius * Math.PI) / 180}">${text}</textPath>
      </text>`;
  };
  const gapStart = getDegrees(topLegend) / 2;
  const gapEnd = 180 - getDegrees(bottomLegend) / 2;
  const starCount = gapEnd - gapStart > 85 ? 5 : 1;
  const stars = repeatShape(starCount, index =>
    rotateShape(
      moveShape(drawStar(25), 0, -396),
      (gapStart + gapEnd) / 2 + (index - (starCount - 1) / 2) * 15,
    ),
  );
  return (
    drawArcText(
      'top',
      topLegend,
      LEGEND_OUTER_RADIUS - fontSize * LETTER_HEIGHT,
      1,
    ) +
    drawArcText('bottom', bottomLegend, -LEGEND_OUTER_RADIUS, 0) +
    mirrorShape(stars)
  );
}

/** Returns one face of `design` as a PNG data URL with a clear background. */
export async function renderCoinFace(
  page: Page,
  design: CoinDesign,
  face: CoinFace,
): Promise<string> {
  const rim = BORDERS[design.border] + drawRing(480, 54, 24);
  const heights = await renderHeights(
    page,
    face.motif + drawLegends(face, design.font ?? SERIF_FONT) + rim,
  );
  return shadeMetal(
    heights,
    design,
    createRandom(design.name + face.topLegend),
  );
}

export async function createCoinScene(
  page: Page,
  design: CoinDesign,
  face: CoinFace,
): Promise<Scene> {
  const coin = drawImage(await renderCoinFace(page, design, face), 800);
  return createSquareScene(design.backdrop, addShadow(coin, 14));
}
