import type { Page } from '@playwright/test';

import { addShadow, createSquareScene, drawImage, drawPanel } from './backdrop';
import { renderObverse } from './designs/coinsAndMedals';
import { drawLaceRing } from './guilloche';
import type { Scene } from './raster';
import { moveShape, repeatShape } from './shapes';

export type BookDesign = {
  name: string;
  titleLines: [string, string];
  subtitle: string;
  author: string;
  coverColor: string;
  textColor: string;
  font: string;
  /** The coin design whose obverse illustrates the cover. */
  coinName: string;
};

const SPINE = `<linearGradient id="spine">
    <stop stop-opacity=".45"/><stop offset=".25" stop-color="#fff" stop-opacity=".2"/><stop offset=".55" stop-opacity=".05"/>
    <stop offset=".72" stop-opacity=".42"/><stop offset=".84" stop-color="#fff" stop-opacity=".16"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
  </linearGradient>
  <rect x="-290" y="-390" width="46" height="780" rx="6" fill="url(#spine)"/>`;

export async function createBookScene(
  page: Page,
  design: BookDesign,
): Promise<Scene> {
  const { titleLines, subtitle, author, coverColor, textColor, font } = design;
  const coin = drawImage(await renderObverse(page, design.coinName), 310);
  const print = `<rect x="-244" y="-362" width="488" height="724" fill="none" stroke="${textColor}" stroke-width="2"/>
    <g font-family="${font}" text-anchor="middle" fill="${textColor}">
      <text y="-272" font-size="58" font-weight="bold">${titleLines[0]}</text>
      <text y="-206" font-size="58" font-weight="bold">${titleLines[1]}</text>
      <text y="-156" font-size="25" font-style="italic">${subtitle}</text>
      <text y="328" font-size="24" letter-spacing="5">${author}</text>
    </g>${moveShape(drawLaceRing(166, 204, 20, textColor) + coin, 0, 78)}`;
  const board = drawPanel(580, 780, 7, coverColor);
  const pages = repeatShape(8, index =>
    moveShape(
      `<rect x="-286" y="-384" width="570" height="768" fill="#f1e9d6" stroke="#b9ae95" stroke-width=".8"/>`,
      14 - index * 1.6,
      22 - index * 2.6,
    ),
  );
  const book =
    addShadow(moveShape(board, 14, 22), 24) +
    pages +
    addShadow(board, 3) +
    SPINE +
    moveShape(print, 18, 0);
  return createSquareScene('linen', moveShape(book, -10, -14, 1, -3));
}
