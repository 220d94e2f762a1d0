/** Android's SQLite driver cannot read a longer row. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export class FakeStorage {
  entries = new Map();
  /** Every key that was written or removed, in order. */
  touchedKeys = [];
  isFull = false;

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys) {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries) {
    if (
      this.isFull ||
      Object.values(entries).some(value => value.length > MAX_VALUE_LENGTH)
    ) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
      this.touchedKeys.push(key);
    }
  }

  async removeMany(keys) {
    for (const key of keys) {
      this.entries.delete(key);
      this.touchedKeys.push(key);
    }
  }

  listKeys(fragment) {
    return [...this.entries.keys()].filter(key => key.includes(fragment));
  }
}
