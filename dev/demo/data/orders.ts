import type { DemoOrder } from './types';

export const LUCIA_ORDERS: DemoOrder[] = [
  {
    contactName: 'Lucía Ferrer',
    message: 'I can collect it from the shop on Saturday.',
    lines: [
      { itemName: 'coin-spain-5-pesetas-1885', qty: 1 },
      { itemName: 'material-capsules', qty: 2 },
    ],
    status: 'completed',
  },
  {
    contactName: 'Lucía Ferrer',
    message: 'Does this edition list the star dates?',
    lines: [{ itemName: 'publication-peseta-catalog', qty: 1 }],
    status: 'contacted',
  },
];

export const ANDRES_ORDERS: DemoOrder[] = [
  {
    contactName: 'Andrés Molina',
    contactPhone: '+1 305 555 0142',
    message: '¿Hacéis envíos a Miami? Prefiero correo certificado.',
    lines: [
      { itemName: 'banknote-spain-1000-pesetas-1971', qty: 1 },
      { itemName: 'material-loupe', qty: 1 },
    ],
    status: 'submitted',
  },
];
