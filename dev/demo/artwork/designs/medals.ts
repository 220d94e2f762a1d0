import type { CoinDesign } from '../coin';
import { drawWreath } from '../motifs/heraldry';
import { drawPalace, drawShip } from '../motifs/scenes';
import {
  CLASSICAL_FONT,
  drawRing,
  drawText,
  flipShape,
  moveShape,
} from '../shapes';

export const MEDALS: CoinDesign[] = [
  {
    name: 'medal-spain-seville-exposition-1929',
    metal: 'bronze',
    wear: 0.35,
    backdrop: 'linen',
    border: 'plain',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'EXPOSICION IBEROAMERICANA',
      bottomLegend: 'SEVILLA 1929',
      motif: moveShape(drawPalace(), 0, 0, 0.96),
    },
    reverse: {
      motif:
        drawWreath(360) +
        drawText('AL', -50, 120) +
        drawText('MÉRITO', 90, 116),
    },
  },
  {
    name: 'medal-spain-cadiz-regatta-1992',
    metal: 'gold',
    wear: 0.25,
    backdrop: 'navy',
    border: 'plain',
    font: CLASSICAL_FONT,
    obverse: {
      topLegend: 'GRAN REGATA DEL ATLANTICO',
      bottomLegend: 'CADIZ 1992',
      motif: flipShape(drawShip()) + drawRing(332, 40, 8),
    },
  },
];
