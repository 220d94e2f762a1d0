import type { Page } from '@playwright/test';

import { drawImage } from './backdrop';
import { renderEngraving } from './engraving';
import { drawLaceBand, drawLaceRing, drawLobedDisc } from './guilloche';
import { createRandom, type Random } from './random';
import type { Color, Scene } from './raster';
import {
  mirrorShape,
  moveShape,
  repeatShape,
  SCRIPT_FONT,
  SERIF_FONT,
} from './shapes';

export type BanknoteFace = {
  /** Position of the engraved vignette. */
  layout: 'left' | 'center' | 'right';
  motif: string;
};

export type BanknoteDesign = {
  name: string;
  issuer: string;
  value: string;
  valueInWords: string;
  promise: string;
  issueDate: string;
  serialNumber: string;
  frame: keyof typeof FRAMES;
  ink: Color;
  underprint: [edge: string, center: string];
  /** From 0 (crisp) to 1 (folded and stained). */
  wear: number;
  obverse: BanknoteFace;
  reverse?: BanknoteFace;
};

const PAPER_COLOR = '#f3ecd9';
const SERIAL_COLOR = '#b3261e';
const PAPER_WIDTH = 1280;
const PAPER_HEIGHT = 720;
const PAPER_BOUNDS = `x="${-PAPER_WIDTH / 2}" y="${-PAPER_HEIGHT / 2}" width="${PAPER_WIDTH}" height="${PAPER_HEIGHT}"`;

function drawPrint(
  text: string,
  y: number,
  fontSize: number,
  color = 'currentColor',
): string {
  return `<text y="${y}" font-family="${SERIF_FONT}" font-weight="bold" font-size="${fontSize}" text-anchor="middle" fill="${color}">${text}</text>`;
}

function drawScript(text: string, y: number): string {
  return `<text y="${y}" font-family="${SCRIPT_FONT}" font-size="38" text-anchor="middle" fill="currentColor">${text}</text>`;
}

/** Shaded capitals, as large as fits in `maxWidth`. */
function drawHeading(text: string, y: number, maxWidth: number): string {
  const fontSize = Math.min(66, maxWidth / (text.length * 0.73));
  return (
    `<g opacity=".28" transform="translate(3 3)">${drawPrint(text, y, fontSize)}</g>` +
    drawPrint(text, y, fontSize)
  );
}

/** The face value on a rosette of radius 120. */
function drawCounter(value: string): string {
  const fontSize = Math.min(124, 280 / value.length);
  return (
    drawLobedDisc(124, 12, PAPER_COLOR) +
    drawLobedDisc(120, 12, 'currentColor') +
    drawLaceRing(84, 116, 12, PAPER_COLOR) +
    `<g opacity=".4">${drawLaceRing(24, 84, 12, PAPER_COLOR)}</g>
     <g stroke="currentColor" stroke-width="10" paint-order="stroke">${drawPrint(value, fontSize * 0.35, fontSize, PAPER_COLOR)}</g>`
  );
}

function drawRosette({ value, underprint }: BanknoteDesign): string {
  return (
    drawLaceRing(126, 178, 16, underprint[0]) +
    drawLaceRing(118, 152, 24, 'currentColor') +
    drawCounter(value)
  );
}

function drawUnderprint({
  underprint: [edgeColor, centerColor],
}: BanknoteDesign): string {
  const rings = repeatShape(9, ring =>
    drawLaceRing(ring * 78, 100 + ring * 78, 12 + ring * 6, 'url(#iris)'),
  );
  return `<linearGradient id="iris" gradientUnits="userSpaceOnUse" x1="-600" x2="600">
      <stop stop-color="${edgeColor}"/><stop offset=".5" stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </linearGradient>
    <clipPath id="field"><rect x="-610" y="-330" width="1220" height="660"/></clipPath>
    <g clip-path="url(#field)" opacity=".62"><circle r="720" fill="url(#iris)" opacity=".3"/>${rings}</g>`;
}

function drawLaceFrame(value: string): string {
  const horizontalBand = drawLaceBand(1120, 42, PAPER_COLOR);
  const corners = repeatShape(4, index =>
    moveShape(
      drawCounter(value),
      index % 2 ? 546 : -546,
      index < 2 ? -266 : 266,
      0.6,
    ),
  );
  return (
    `<g fill="none" stroke="currentColor">
      <rect x="-576" y="-296" width="1152" height="592" stroke-width="50"/>
      <rect x="-601" y="-321" width="1202" height="642" stroke-width="11" stroke-dasharray="0 12" stroke-linecap="round"/>
      <rect x="-545" y="-265" width="1090" height="530" stroke-width="2"/>
    </g>` +
    moveShape(horizontalBand, 0, -296) +
    moveShape(horizontalBand, 0, 296) +
    mirrorShape(moveShape(drawLaceBand(560, 42, PAPER_COLOR), 576, 0, 1, 90)) +
    corners
  );
}

function drawRosetteFrame(value: string): string {
  const rosette =
    drawLobedDisc(120, 10, 'currentColor') +
    drawLaceRing(20, 114, 10, PAPER_COLOR) +
    drawLobedDisc(30, 10, PAPER_COLOR);
  const band =
    '<rect x="-610" y="-30" width="1220" height="60" fill="currentColor" opacity=".3"/>' +
    drawLaceBand(1220, 60, 'currentColor') +
    repeatShape(11, index =>
      moveShape('<use href="#rosette"/>', (index - 5) * 78, 0, 0.29),
    );
  const tablet =
    `<rect x="-84" y="-44" width="168" height="88" rx="20" fill="currentColor"/>
     <rect x="-78" y="-38" width="156" height="76" rx="15" fill="none" stroke="${PAPER_COLOR}" stroke-width="1.5"/>` +
    drawPrint(value, 21, 60, PAPER_COLOR);
  const corners = repeatShape(4, index =>
    moveShape(tablet, index % 2 ? 530 : -530, index < 2 ? -290 : 290),
  );
  return (
    `<defs><g id="rosette">${rosette}</g></defs>` +
    moveShape(band, 0, -300) +
    moveShape(band, 0, 300) +
    corners
  );
}

const FRAMES = { lace: drawLaceFrame, rosettes: drawRosetteFrame };

function drawVignette(engravingUrl: string): string {
  return (
    drawLobedDisc(222, 28, 'currentColor') +
    drawLaceRing(190, 218, 28, PAPER_COLOR) +
    `<clipPath id="vignette"><circle r="176"/></clipPath>
     <circle r="183" fill="${PAPER_COLOR}" stroke="currentColor" stroke-width="5"/>
     <g clip-path="url(#vignette)">${drawImage(engravingUrl, 510)}</g>`
  );
}

function drawSignature(random: Random): string {
  const loops = repeatShape(9, index => {
    const height = index % 4 === 0 ? 46 + random() * 20 : 8 + random() * 18;
    return `c${14 + random() * 14} ${-height} ${-random() * 14} ${-height} ${8 + random() * 7} ${random() * 6 - 3.5}`;
  });
  return `<path d="M-56 0${loops}q40-8-6 8t-104 8q70-12 132-6" fill="none" stroke="#1d1a22" stroke-width="1.6"/>`;
}

function drawSerialNumber(serialNumber: string): string {
  return `<text font-family="Nimbus Mono PS" font-weight="bold" font-size="36" text-anchor="middle" fill="${SERIAL_COLOR}">${serialNumber}</text>`;
}

function drawCenteredLayout(
  design: BanknoteDesign,
  vignette: string,
  random: Random,
): string {
  const flanks = [-360, 360].map(
    x =>
      moveShape(drawRosette(design), x, 6, 0.7) +
      moveShape(drawSerialNumber(design.serialNumber), x, -132) +
      moveShape(drawSignature(random), x, 170),
  );
  return (
    moveShape(vignette, 0, 8, 0.84) +
    flanks.join('') +
    drawHeading(design.issuer, -196, 900) +
    drawHeading(design.valueInWords, 250, design.valueInWords.length * 42)
  );
}

function drawOffsetLayout(
  design: BanknoteDesign,
  vignette: string,
  direction: number,
  random: Random,
): string {
  const textBlock =
    drawScript(design.promise, -142) +
    drawHeading(design.valueInWords, -68, 580) +
    moveShape(drawRosette(design), 0, 44, 0.6) +
    mirrorShape(moveShape(drawLaceBand(170, 44, 'currentColor'), 196, 44)) +
    drawPrint(design.issueDate, 180, 29) +
    moveShape(drawSignature(random), direction * 30, 234, 0.9) +
    moveShape(drawSignature(random), direction * -150, 234, 0.9);
  return (
    moveShape(vignette, direction * 330, 20, 0.87) +
    moveShape(textBlock, direction * -200, 0) +
    moveShape(drawSerialNumber(design.serialNumber), direction * 310, 250) +
    drawHeading(design.issuer, -192, 900)
  );
}

/** Fibres, stains and fold marks, drawn over the print. */
function drawPaperTexture(wear: number, random: Random): string {
  const seed = Math.round(random() * 1000);
  return `<filter id="creases" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency=".006" numOctaves="6" seed="${seed}"/>
      <feDiffuseLighting surfaceScale="${3 + wear * 8}" diffuseConstant="1.2"><feDistantLight azimuth="235" elevation="52"/></feDiffuseLighting>
      <feComposite in2="SourceGraphic" operator="in"/>
    </filter>
    <radialGradient id="aging" r=".72"><stop offset=".55" stop-color="#a8803c" stop-opacity=".06"/><stop offset="1" stop-color="#8a6226" stop-opacity=".5"/></radialGradient>
    <linearGradient id="fold"><stop offset=".4" stop-opacity="0"/><stop offset=".498" stop-opacity=".14"/><stop offset=".5" stop-opacity=".34"/><stop offset=".501" stop-color="#fff" stop-opacity=".26"/><stop offset=".56" stop-color="#fff" stop-opacity="0"/></linearGradient>
    <rect ${PAPER_BOUNDS} filter="url(#creases)" style="mix-blend-mode:multiply"/>
    <g opacity="${wear}"><rect ${PAPER_BOUNDS} fill="url(#aging)"/><rect ${PAPER_BOUNDS} fill="url(#fold)"/></g>`;
}

/** A scan that the paper fills, since a thumbnail would keep a rim of backdrop. */
export async function createBanknoteScene(
  page: Page,
  design: BanknoteDesign,
  face: BanknoteFace,
): Promise<Scene> {
  const random = createRandom(design.name + face.layout);
  const vignette = drawVignette(
    await renderEngraving(page, face.motif, design.ink),
  );
  const print =
    face.layout === 'center'
      ? drawCenteredLayout(design, vignette, random)
      : drawOffsetLayout(
          design,
          vignette,
          face.layout === 'left' ? -1 : 1,
          random,
        );
  return {
    width: PAPER_WIDTH,
    height: PAPER_HEIGHT,
    content:
      `<rect ${PAPER_BOUNDS} fill="${PAPER_COLOR}"/>` +
      `<g color="rgb(${design.ink})">${drawUnderprint(design)}${FRAMES[design.frame](design.value)}${print}</g>` +
      drawPaperTexture(design.wear, random),
  };
}
