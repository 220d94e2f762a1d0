import type { CoinDesign } from '../coin';
import {
  drawEagle,
  drawLibertyCap,
  drawRadiantStar,
  drawSun,
} from '../motifs/emblems';
import {
  drawCrownedGlobes,
  drawCrownedShield,
  drawStripedShield,
  drawWreath,
  drawWreathedValue,
} from '../motifs/heraldry';
import { drawLaureateLiberty, drawQueen } from '../motifs/portraits';
import { drawMountains } from '../motifs/scenes';
import { drawText, moveShape, SANS_FONT } from '../shapes';

export const AMERICAN_COINS: CoinDesign[] = [
  {
    name: 'coin-mexico-1-peso-1962',
    metal: 'silver',
    wear: 0.35,
    backdrop: 'green',
    border: 'beads',
    obverse: {
      topLegend: 'ESTADOS UNIDOS MEXICANOS',
      bottomLegend: '1962',
      motif:
        moveShape(drawEagle(), 0, -50, 0.76) + drawText('UN PESO', 245, 88),
    },
    reverse: {
      topLegend: 'INDEPENDENCIA Y LIBERTAD',
      bottomLegend: 'UN PESO',
      motif: drawLibertyCap(),
    },
  },
  {
    name: 'coin-mexico-8-reales-1761',
    metal: 'silver',
    wear: 0.85,
    backdrop: 'navy',
    border: 'denticles',
    obverse: {
      topLegend: 'VTRAQUE VNUM',
      bottomLegend: '1761',
      motif: drawCrownedGlobes(),
    },
    reverse: {
      topLegend: 'CAROLUS·III·D·G·HISPAN·ET IND·REX',
      bottomLegend: '8 R',
      motif: drawCrownedShield(),
    },
  },
  {
    name: 'coin-mexico-10-pesos-1998',
    metal: 'brass',
    coreMetal: 'nickel',
    wear: 0.2,
    backdrop: 'navy',
    border: 'plain',
    font: SANS_FONT,
    obverse: {
      topLegend: 'ESTADOS UNIDOS MEXICANOS',
      bottomLegend: '1998',
      motif: moveShape(drawEagle(), 0, 10, 0.76),
    },
    reverse: { topLegend: 'DIEZ PESOS', bottomLegend: '$10', motif: drawSun() },
  },
  {
    name: 'coin-argentina-8-reales-1813',
    metal: 'silver',
    wear: 0.55,
    backdrop: 'navy',
    border: 'denticles',
    obverse: { topLegend: 'PROVINCIAS DEL RIO DE LA PLATA', motif: drawSun() },
    reverse: {
      topLegend: 'EN UNION Y LIBERTAD',
      bottomLegend: '1813',
      motif: drawWreath(275) + moveShape(drawLibertyCap(), 0, -10, 0.66),
    },
  },
  {
    name: 'coin-peru-1-sol-1965',
    metal: 'brass',
    wear: 0.25,
    backdrop: 'charcoal',
    border: 'beads',
    obverse: {
      topLegend: 'BANCO CENTRAL DEL PERU',
      bottomLegend: '1965',
      motif: drawSun(),
    },
    reverse: { motif: drawWreathedValue('1', 'SOL DE ORO') },
  },
  {
    name: 'coin-chile-1-peso-1943',
    metal: 'copper',
    wear: 0.35,
    backdrop: 'charcoal',
    border: 'denticles',
    obverse: {
      topLegend: 'REPUBLICA DE CHILE',
      bottomLegend: '1943',
      motif: drawMountains(),
    },
    reverse: { motif: drawWreathedValue('1', 'PESO') },
  },
  {
    name: 'coin-cuba-1-peso-1934',
    metal: 'silver',
    wear: 0.2,
    backdrop: 'burgundy',
    border: 'denticles',
    obverse: {
      topLegend: 'PATRIA Y LIBERTAD',
      bottomLegend: '1934',
      motif: drawRadiantStar(),
    },
    reverse: {
      topLegend: 'REPUBLICA DE CUBA',
      bottomLegend: 'UN PESO',
      motif: drawWreath(275) + moveShape(drawStripedShield(), 0, -10, 0.85),
    },
  },
  {
    name: 'coin-usa-1-dollar-1921',
    metal: 'silver',
    wear: 0.15,
    backdrop: 'navy',
    border: 'denticles',
    obverse: {
      topLegend: 'E·PLURIBUS·UNUM',
      bottomLegend: '1921',
      motif: drawLaureateLiberty(),
    },
    reverse: {
      topLegend: 'UNITED STATES OF AMERICA',
      bottomLegend: 'ONE DOLLAR',
      motif: moveShape(drawEagle(), 0, 30, 0.9),
    },
  },
  {
    name: 'coin-usa-1-cent-1857',
    metal: 'copper',
    wear: 0.6,
    backdrop: 'linen',
    border: 'denticles',
    obverse: { topLegend: 'LIBERTY', bottomLegend: '1857', motif: drawQueen() },
    reverse: {
      topLegend: 'UNITED STATES OF AMERICA',
      motif: moveShape(drawWreathedValue('1', 'CENT'), 0, 0, 0.8),
    },
  },
  {
    name: 'coin-usa-5-dollars-1899',
    metal: 'gold',
    wear: 0.1,
    backdrop: 'green',
    border: 'denticles',
    obverse: { topLegend: 'LIBERTY', bottomLegend: '1899', motif: drawQueen() },
    reverse: {
      topLegend: 'UNITED STATES OF AMERICA',
      bottomLegend: 'FIVE D.',
      motif:
        moveShape(drawEagle(), 0, 30, 0.9) +
        moveShape(drawStripedShield(), 0, 40, 0.4),
    },
  },
];
