import { z } from 'zod';
import type { KeyValueStorage } from '../../services/types';
import { parseJson } from '../../utils/json';

/** A change to any stored schema needs a new version and a migration. */
const FORMAT_VERSION = 1;

/** The device refused a write, usually because its storage is full. */
export class StorageWriteError extends Error {}

export async function writeEntries(
  storage: KeyValueStorage,
  entries: (readonly [key: string, text: string])[],
) {
  if (entries.length > 0) {
    await storage.setMany(Object.fromEntries(entries)).catch((error: Error) => {
      throw new StorageWriteError(error.message);
    });
  }
}

/**
 * One kind of stored record. A key is `<namespace>/<name>/<record id>`, where
 * the namespace is a user id. A kind with one record has an empty record id.
 */
export class RecordType<Value> {
  private readonly envelopeSchema: z.ZodType<{ value: Value }>;

  constructor(
    private readonly name: string,
    schema: z.ZodType<Value>,
    private readonly getRecordId: (value: Value) => string = () => '',
  ) {
    this.envelopeSchema = z.object({
      version: z.literal(FORMAT_VERSION),
      value: schema,
    });
  }

  getPrefix(namespace: string) {
    return `${namespace}/${this.name}/`;
  }

  getKey(namespace: string, value: Value) {
    return this.getPrefix(namespace) + this.getRecordId(value);
  }

  filterKeys(keys: string[], namespace: string) {
    const prefix = this.getPrefix(namespace);
    return keys.filter(key => key.startsWith(prefix));
  }

  encodeEntry(namespace: string, value: Value) {
    return [
      this.getKey(namespace, value),
      JSON.stringify({ version: FORMAT_VERSION, value }),
    ] as const;
  }

  async readRecords(storage: KeyValueStorage, keys: string[]) {
    const textsByKey = await storage.getMany(keys);
    const values: Value[] = [];
    const unreadableKeys: string[] = [];
    for (const key of keys) {
      const envelope = parseJson(textsByKey[key], this.envelopeSchema);
      if (envelope) {
        values.push(envelope.value);
      } else {
        unreadableKeys.push(key);
      }
    }
    return { values, unreadableKeys };
  }

  /** Reads the only record of this kind; null when absent or unreadable. */
  async readRecord(storage: KeyValueStorage, namespace: string) {
    const { values } = await this.readRecords(storage, [
      this.getPrefix(namespace),
    ]);
    return values[0] ?? null;
  }

  /** Writes the only record of this kind, or removes it when `value` is null. */
  writeRecord(
    storage: KeyValueStorage,
    namespace: string,
    value: Value | null,
  ) {
    return value === null
      ? storage.removeMany([this.getPrefix(namespace)])
      : writeEntries(storage, [this.encodeEntry(namespace, value)]);
  }
}
