import * as idb from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/services/types';

const store = idb.createStore('exergo-storage', 'entries');

export const storage: KeyValueStorage = {
  getAllKeys: () => idb.keys<string>(store),
  async getMany(keys) {
    const values = await idb.getMany<string>(keys, store);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => idb.setMany(Object.entries(entries), store),
  removeMany: keys => idb.delMany(keys, store),
};
