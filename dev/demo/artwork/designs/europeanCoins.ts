import type { CoinDesign } from '../coin';
import { drawCross, drawRose, drawWreathedValue } from '../motifs/heraldry';
import { drawLaureateLiberty, drawQueen } from '../motifs/portraits';
import { drawShip, drawWheat } from '../motifs/scenes';
import { CLASSICAL_FONT, flipShape, moveShape } from '../shapes';

export const EUROPEAN_COINS: CoinDesign[] = [
  {
    name: 'coin-uk-1-penny-1891',
    metal: 'bronze',
    wear: 0.55,
    backdrop: 'linen',
    border: 'beads',
    obverse: {
      topLegend: 'VICTORIA D:G: BRITT: REG: F:D:',
      motif: drawQueen(),
    },
    reverse: {
      topLegend: 'ONE PENNY',
      bottomLegend: '1891',
      motif: drawShip(),
    },
  },
  {
    name: 'coin-uk-half-penny-1967',
    metal: 'copper',
    wear: 0.08,
    backdrop: 'green',
    border: 'beads',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'HALF PENNY',
      bottomLegend: '1967',
      motif: drawShip(),
    },
  },
  {
    name: 'coin-uk-2-shillings-1956',
    metal: 'nickel',
    wear: 0.4,
    backdrop: 'burgundy',
    border: 'beads',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'TWO SHILLINGS',
      bottomLegend: '1956',
      motif: moveShape(drawRose(), 0, 0, 1.15),
    },
  },
  {
    name: 'coin-france-20-francs-1907',
    metal: 'gold',
    wear: 0.08,
    backdrop: 'burgundy',
    border: 'beads',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'REPUBLIQUE FRANÇAISE',
      bottomLegend: '1907',
      motif: flipShape(drawLaureateLiberty()),
    },
    reverse: {
      topLegend: 'LIBERTE·EGALITE·FRATERNITE',
      motif: moveShape(drawWreathedValue('20', 'FRANCS'), 0, 0, 0.8),
    },
  },
  {
    name: 'coin-portugal-10-escudos-1954',
    metal: 'silver',
    wear: 0.4,
    backdrop: 'charcoal',
    border: 'plain',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'REPUBLICA PORTUGUESA',
      bottomLegend: '1954',
      motif: drawShip(),
    },
    reverse: {
      topLegend: 'PORTUGAL',
      bottomLegend: '10 ESCUDOS',
      motif: drawCross(),
    },
  },
  {
    name: 'coin-italy-20-lire-1957',
    metal: 'brass',
    wear: 0.2,
    backdrop: 'navy',
    border: 'plain',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'REPVBBLICA ITALIANA',
      bottomLegend: 'L.20 1957',
      motif: drawWheat(),
    },
  },
];
