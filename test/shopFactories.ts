import { randomUUID } from 'node:crypto';

const SELLER = { sellerId: randomUUID(), sellerName: 'Numismática Sol' };
const TIMESTAMP = '2025-03-01T10:00:00Z';

export function buildShopItem(fields = {}) {
  return {
    ...SELLER,
    id: randomUUID(),
    category: 'coin',
    title: 'Duro',
    description: '',
    price: '10.00',
    currency: 'EUR',
    stock: 1,
    status: 'active',
    denomination: null,
    country: null,
    countryCode: null,
    year: null,
    condition: null,
    catalogReference: null,
    mintMark: null,
    composition: null,
    weightGrams: null,
    diameterMillimeters: null,
    mintage: null,
    photos: [],
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildOrder(fields = {}) {
  return {
    ...SELLER,
    id: randomUUID(),
    number: 1001,
    buyerId: randomUUID(),
    lines: [
      {
        itemId: randomUUID(),
        title: 'Duro',
        price: '10.00',
        qty: 1,
        photo: null,
      },
    ],
    total: '10.00',
    currency: 'EUR',
    contactName: 'Andrés',
    contactEmail: 'andres@example.com',
    contactPhone: null,
    message: '',
    status: 'submitted',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}
