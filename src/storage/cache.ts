// Copies of server data. They can be fetched again, so a failed read or write is a cache miss.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const CACHE_PREFIX = 'cache/';

export async function readCache<Data>(
  name: string,
  schema: z.ZodType<Data>,
): Promise<Data | undefined> {
  try {
    const text = await AsyncStorage.getItem(CACHE_PREFIX + name);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function writeCache(dataByName: Readonly<Record<string, unknown>>): Promise<void> {
  const rows = Object.entries(dataByName).map(([name, data]): [string, string] => [
    CACHE_PREFIX + name,
    JSON.stringify(data),
  ]);
  await AsyncStorage.multiSet(rows).catch(() => undefined);
}

export async function listCacheNames(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) =>
    key.startsWith(CACHE_PREFIX) ? key.slice(CACHE_PREFIX.length) : [],
  );
}

export async function deleteCache(names: readonly string[]): Promise<void> {
  if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => CACHE_PREFIX + name));
}

export async function clearCache(): Promise<void> {
  await deleteCache(await listCacheNames());
}
