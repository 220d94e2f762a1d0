import type { BookDesign } from '../book';
import { CLASSICAL_FONT, SANS_FONT, SERIF_FONT } from '../shapes';

export const BOOKS: BookDesign[] = [
  {
    name: 'publication-peseta-catalog',
    titleLines: ['LA PESETA', 'AÑO POR AÑO'],
    subtitle: 'Tipos, variantes y tiradas, 1869–2001',
    author: 'INÉS VALCÁRCEL',
    coverColor: '#6d1f2a',
    textColor: '#ecd08a',
    font: CLASSICAL_FONT,
    coinName: 'coin-spain-25-pesetas-1878',
  },
  {
    name: 'publication-pillar-dollars',
    titleLines: ['PLATA DE', 'DOS MUNDOS'],
    subtitle: 'El real de a ocho y sus cecas',
    author: 'TOMÁS ARRIETA',
    coverColor: '#1c2d50',
    textColor: '#e6e4de',
    font: SERIF_FONT,
    coinName: 'coin-mexico-8-reales-1761',
  },
  {
    name: 'publication-grading-guide',
    titleLines: ['GRADING', 'BY EYE'],
    subtitle: 'A field guide to wear and lustre',
    author: 'HELEN ASHWORTH',
    coverColor: '#e2b33f',
    textColor: '#24212e',
    font: SANS_FONT,
    coinName: 'coin-usa-1-dollar-1921',
  },
  {
    name: 'publication-american-mints',
    titleLines: ['SOLES Y', 'VOLCANES'],
    subtitle: 'Moneda republicana de América',
    author: 'RENATA QUIROGA',
    coverColor: '#1b4a3e',
    textColor: '#efdca4',
    font: CLASSICAL_FONT,
    coinName: 'coin-peru-1-sol-1965',
  },
];
