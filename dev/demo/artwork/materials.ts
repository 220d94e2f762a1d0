import type { Page } from '@playwright/test';

import { addShadow, createSquareScene, drawImage, drawPanel } from './backdrop';
import { renderObverse } from './designs/coinsAndMedals';
import type { Scene } from './raster';
import {
  blurShape,
  CLASSICAL_FONT,
  moveShape,
  repeatShape,
  rotateShape,
  SANS_FONT,
  SCRIPT_FONT,
} from './shapes';

const SAMPLE_COIN_NAMES = [
  'coin-spain-25-pesetas-1878',
  'coin-usa-1-dollar-1921',
  'coin-uk-half-penny-1967',
  'coin-mexico-8-reales-1761',
  'coin-peru-1-sol-1965',
  'coin-uk-2-shillings-1956',
  'coin-uk-1-penny-1891',
];

const SURFACE_GRADIENTS = `
  <linearGradient id="chrome" x2="1" y2="1">
    <stop stop-color="#fff"/><stop offset=".3" stop-color="#d9dbde"/><stop offset=".48" stop-color="#777b82"/>
    <stop offset=".6" stop-color="#eceef0"/><stop offset="1" stop-color="#45484e"/>
  </linearGradient>
  <linearGradient id="gloss" x2="1" y2="1">
    <stop stop-color="#fff" stop-opacity=".5"/><stop offset=".38" stop-color="#fff" stop-opacity=".12"/>
    <stop offset=".4" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-color="#fff" stop-opacity=".1"/>
  </linearGradient>`;

/** Defines the images to which `drawSampleCoin` refers. */
async function defineSampleCoins(page: Page): Promise<string> {
  let definitions = '';
  for (const [index, name] of SAMPLE_COIN_NAMES.entries()) {
    definitions += `<g id="coin${index}">${drawImage(await renderObverse(page, name), 100)}</g>`;
  }
  return `<defs>${definitions}${SURFACE_GRADIENTS}</defs>`;
}

function drawSampleCoin(index: number, diameter: number): string {
  return `<use href="#coin${index % SAMPLE_COIN_NAMES.length}" transform="scale(${diameter / 100})"/>`;
}

function drawOutline(radius: number, color: string, width: number): string {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export async function createAlbumScene(page: Page): Promise<Scene> {
  const holders = repeatShape(12, index => {
    const holder =
      addShadow(drawPanel(162, 162, 5, '#f8f6f0'), 2) +
      `<circle cy="-8" r="62" fill="#2a282c"/>${moveShape(drawSampleCoin(index, 116), 0, -8)}
       <text y="74" font-family="${SCRIPT_FONT}" font-size="21" text-anchor="middle" fill="#27386b">n.º ${index + 1}</text>
       <rect x="-88" y="-88" width="176" height="176" fill="none" stroke="#fff6" stroke-width="2" stroke-dasharray="3 3"/>`;
    return moveShape(
      holder,
      (index % 3) * 176 - 116,
      Math.floor(index / 3) * 176 - 264,
    );
  });
  const rings = repeatShape(4, index =>
    moveShape(
      `<circle cx="44" r="11" fill="#220b10"/>${addShadow('<rect x="-44" y="-7" width="92" height="14" rx="7" fill="url(#chrome)"/>', 8)}`,
      -276,
      index * 176 - 264,
    ),
  );
  const album =
    addShadow(drawPanel(760, 810, 24, '#5e1e29'), 22) +
    '<rect x="-364" y="-389" width="728" height="778" rx="14" fill="none" stroke="#c99a62" stroke-width="2" stroke-dasharray="9 6"/>' +
    addShadow(
      '<rect x="-330" y="-340" width="46" height="680" rx="20" fill="url(#chrome)"/>',
      6,
    ) +
    addShadow(
      '<rect x="-256" y="-362" width="592" height="724" rx="10" fill="#fff3" stroke="#fff7"/>',
      5,
    ) +
    holders +
    '<rect x="-256" y="-362" width="592" height="724" rx="10" fill="url(#gloss)" opacity=".5"/>' +
    rings;
  return createSquareScene(
    'linen',
    (await defineSampleCoins(page)) + rotateShape(album, -2),
  );
}

export async function createCapsulesScene(page: Page): Promise<Scene> {
  const capsules = repeatShape(7, index => {
    const capsule =
      addShadow('<circle r="134" fill="#dcdad5"/>', 11) +
      '<circle r="114" fill="#1d1d20"/>' +
      drawSampleCoin(index, 200 - (index % 3) * 14) +
      `<g opacity=".6">${drawOutline(125, 'url(#chrome)', 15)}</g>` +
      drawOutline(133, '#fffd', 2) +
      drawOutline(117, '#fffb', 2) +
      '<circle r="132" fill="url(#gloss)"/>';
    const distance = index === 0 ? 0 : 286;
    const angle = (index * Math.PI) / 3 + 0.2;
    return moveShape(
      capsule,
      distance * Math.cos(angle),
      distance * Math.sin(angle),
    );
  });
  return createSquareScene('linen', (await defineSampleCoins(page)) + capsules);
}

export async function createLoupeScene(page: Page): Promise<Scene> {
  const coverOutline =
    'M-40-52C60-80 120-136 220-136A136 136 0 0 1 220 136C120 136 60 80-40 52A54 54 0 0 1-40-52Z';
  const cover =
    addShadow(
      `<path d="${coverOutline}" fill="url(#chrome)" stroke="#6c7076" stroke-width="3"/>`,
      22,
    ) +
    `<path d="${coverOutline}" transform="translate(8 0) scale(.94 .9)" fill="none" stroke="#fff9" stroke-width="2"/>
     <circle cx="-26" r="22" fill="url(#chrome)" stroke="#4b4e54" stroke-width="3"/><path d="M-42-8-10 8" stroke="#33363b" stroke-width="5"/>
     <g font-family="${SANS_FONT}" font-weight="bold" text-anchor="middle" fill="#26282c"><text x="220" y="10" font-size="84">10×</text><text x="220" y="56" font-size="27">TRIPLET 21 mm</text></g>`;
  const lens =
    addShadow(drawOutline(176, '#222', 56), 30) +
    `<clipPath id="lens"><circle r="152"/></clipPath><g clip-path="url(#lens)">${moveShape(drawSampleCoin(3, 1150), -30, 60)}</g>` +
    `<g clip-path="url(#lens)">${blurShape(drawOutline(152, '#000a', 22), 9)}</g><circle r="152" fill="url(#gloss)"/>` +
    drawOutline(162, '#17171a', 24) +
    drawOutline(189, 'url(#chrome)', 32) +
    drawOutline(174, '#fff9', 2) +
    drawOutline(205, '#6c7076', 2);
  return createSquareScene(
    'linen',
    (await defineSampleCoins(page)) +
      moveShape(addShadow(drawSampleCoin(3, 580), 12), -130, 110) +
      moveShape(lens, -70, 10, 0.94) +
      moveShape(cover, 104, -116, 0.82, -44),
  );
}

export async function createTrayScene(page: Page): Promise<Scene> {
  const woodGrain = `<filter id="wood" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".004 .16" numOctaves="3"/>
      <feColorMatrix values=".42 0 0 0 .2 .28 0 0 0 .09 .16 0 0 0 .05 0 0 0 0 1"/>
      <feComposite in2="SourceGraphic" operator="in"/>
    </filter>`;
  const compartments = repeatShape(16, index => {
    const compartment =
      drawPanel(158, 158, 8, '#16244a') +
      blurShape(
        '<path d="M-76 76V-76H76" fill="none" stroke="#000b" stroke-width="8"/><path d="M-78 80H80V-78" fill="none" stroke="#7f97d888" stroke-width="3"/>',
        2.5,
      ) +
      addShadow(drawSampleCoin(index * 3, 132 - (index % 3) * 12), 5);
    return moveShape(
      compartment,
      (index % 4) * 178 - 267,
      Math.floor(index / 4) * 178 - 267,
    );
  });
  const tray =
    addShadow(
      '<rect x="-410" y="-410" width="820" height="820" rx="16" filter="url(#wood)"/>',
      20,
    ) +
    drawPanel(740, 740, 6, '#1a0e08') +
    drawPanel(730, 730, 4, '#263b74') +
    compartments +
    moveShape(
      `${drawPanel(96, 26, 3, '#cfae62')}<text y="7" font-family="${CLASSICAL_FONT}" font-size="20" text-anchor="middle" fill="#3a2a0e">XVI</text>`,
      0,
      390,
    );
  return createSquareScene(
    'linen',
    (await defineSampleCoins(page)) +
      woodGrain +
      moveShape(tray, -4, -6, 0.98, 2),
  );
}
