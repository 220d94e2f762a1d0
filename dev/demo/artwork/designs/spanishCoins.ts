import type { CoinDesign } from '../coin';
import { drawRays } from '../motifs/emblems';
import {
  drawCastle,
  drawCross,
  drawCrownedShield,
  drawPillars,
  drawWreath,
  drawWreathedValue,
} from '../motifs/heraldry';
import {
  drawBeardedKing,
  drawKing,
  drawLaureateLiberty,
} from '../motifs/portraits';
import { drawPalace } from '../motifs/scenes';
import {
  CLASSICAL_FONT,
  drawRing,
  drawText,
  flipShape,
  moveShape,
  SANS_FONT,
} from '../shapes';

export const SPANISH_COINS: CoinDesign[] = [
  {
    name: 'coin-spain-5-pesetas-1975',
    metal: 'nickel',
    wear: 0.3,
    backdrop: 'navy',
    border: 'beads',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'JUAN CARLOS I REY DE ESPAÑA',
      bottomLegend: '1975',
      motif: drawKing(),
    },
    reverse: {
      topLegend: 'ESPAÑA',
      bottomLegend: '5 PESETAS',
      motif: moveShape(drawCrownedShield() + drawPillars(), 0, 0, 0.92),
    },
  },
  {
    name: 'coin-spain-5-pesetas-1885',
    metal: 'silver',
    wear: 0.65,
    backdrop: 'burgundy',
    border: 'denticles',
    obverse: {
      topLegend: 'ALFONSO XII POR LA G. DE DIOS',
      bottomLegend: '1885',
      motif: drawBeardedKing(),
    },
    reverse: {
      topLegend: 'REY CONST. DE ESPAÑA',
      bottomLegend: '5 PESETAS',
      motif: moveShape(drawCrownedShield() + drawPillars(), 0, 0, 0.92),
    },
  },
  {
    name: 'coin-spain-25-pesetas-1878',
    metal: 'gold',
    wear: 0.15,
    backdrop: 'charcoal',
    border: 'denticles',
    obverse: {
      topLegend: 'ALFONSO XII POR LA G. DE DIOS',
      bottomLegend: '1878',
      motif: flipShape(drawKing()),
    },
    reverse: {
      topLegend: 'REY CONST. DE ESPAÑA',
      bottomLegend: '25 PESETAS',
      motif:
        moveShape(drawCrownedShield(), 0, -30, 0.82) + drawWreath(275, 110),
    },
  },
  {
    name: 'coin-spain-10-centimos-1870',
    metal: 'bronze',
    wear: 0.8,
    backdrop: 'linen',
    border: 'beads',
    obverse: {
      topLegend: 'ESPAÑA',
      bottomLegend: '1870',
      motif: flipShape(drawLaureateLiberty()),
    },
    reverse: {
      topLegend: 'CIEN PIEZAS EN KILOG.',
      bottomLegend: 'DIEZ CENTIMOS',
      motif: moveShape(drawCrownedShield(), 0, 8, 0.88) + drawRing(335, 36, 7),
    },
  },
  {
    name: 'coin-spain-1-peseta-1944',
    metal: 'brass',
    wear: 0.55,
    backdrop: 'green',
    border: 'denticles',
    obverse: {
      topLegend: 'ESPAÑA',
      bottomLegend: '1944',
      motif: moveShape(drawCastle(), 0, 5, 2.7),
    },
    reverse: { motif: drawWreathedValue('1', 'PESETA') },
  },
  {
    name: 'coin-spain-2-euros-2005',
    metal: 'nickel',
    coreMetal: 'brass',
    wear: 0.08,
    backdrop: 'charcoal',
    border: 'plain',
    font: SANS_FONT,
    obverse: {
      topLegend: 'ESPAÑA',
      bottomLegend: '2005',
      motif: moveShape(drawPalace(), 0, 0, 0.92),
    },
    reverse: {
      topLegend: 'UNIÓN EUROPEA',
      bottomLegend: '2 EURO',
      motif: drawRays(200, 315) + drawText('2', 115, 330, SANS_FONT),
    },
  },
  {
    name: 'coin-spain-2-escudos-1788',
    metal: 'gold',
    wear: 0.5,
    backdrop: 'burgundy',
    border: 'denticles',
    obverse: {
      topLegend: 'CAROL·III·D·G·HISP·ET IND·R',
      bottomLegend: '1788',
      motif: flipShape(drawBeardedKing()),
    },
    reverse: {
      topLegend: 'IN UTROQ·FELIX·AUSPICE DEO',
      bottomLegend: '2 S',
      motif: drawCross(),
    },
  },
];
