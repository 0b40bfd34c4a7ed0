import type { z } from 'zod';
import { decodeEntry, encodeEntry, readEntries } from './entry';
import type { KeyValueStore } from './keyValueStore';

/** Values that never sync are stored one to a key, under their property name. */
export function encodeValues(values: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, encodeEntry({ value })]),
  );
}

/** Reads one key for each property of `schema`. A missing or unreadable one takes its default. */
export async function readValues<Schema extends z.ZodObject>(
  store: KeyValueStore,
  schema: Schema,
): Promise<{ values: z.infer<Schema>; unreadableKeys: string[] }> {
  const values: Record<string, unknown> = {};
  const unreadableKeys: string[] = [];
  for (const [key, json] of await readEntries(
    store,
    Object.keys(schema.shape),
  )) {
    const entry = decodeEntry(json, schema.shape[key]);
    if (entry) {
      values[key] = entry.value;
    } else {
      unreadableKeys.push(key);
    }
  }
  return { values: schema.parse(values), unreadableKeys };
}
