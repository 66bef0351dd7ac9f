import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The size of each partition in characters. They are separate so that browsing never evicts a course, and
 * together they leave room for the store in a browser's 5 MB and Android's 6 MB.
 */
export const PARTITION_CAPACITY = { catalogue: 900_000, courses: 1_200_000 };

export type CachePartition = keyof typeof PARTITION_CAPACITY;

/** Most recently written first. */
type CacheIndex = { key: string; size: number }[];

let writeQueue = Promise.resolve();

function getIndexKey(partition: CachePartition): string {
  return `cache:v1:${partition}`;
}

function getEntryKey(partition: CachePartition, key: string): string {
  return `${getIndexKey(partition)}:${key}`;
}

/** Unreadable storage counts as a cache miss. */
async function readJson<Value>(storageKey: string): Promise<Value | undefined> {
  try {
    const json = await AsyncStorage.getItem(storageKey);
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}

/** Serialises index updates. A failed write, such as on a full disk, only causes a later cache miss. */
function enqueueWrite(write: () => Promise<void>): Promise<void> {
  writeQueue = writeQueue.then(write).catch(() => undefined);
  return writeQueue;
}

/** Replaces the index and deletes the entries that it no longer lists. */
async function updateIndex(partition: CachePartition, update: (index: CacheIndex) => CacheIndex) {
  const previousIndex = (await readJson<CacheIndex>(getIndexKey(partition))) ?? [];
  const nextIndex = update(previousIndex);
  const retainedKeys = new Set(nextIndex.map(({ key }) => key));
  const evictedEntries = previousIndex.filter(({ key }) => !retainedKeys.has(key));
  await Promise.all(evictedEntries.map(({ key }) => AsyncStorage.removeItem(getEntryKey(partition, key))));
  await AsyncStorage.setItem(getIndexKey(partition), JSON.stringify(nextIndex));
}

function truncateIndex(index: CacheIndex, capacity: number): CacheIndex {
  let totalSize = 0;
  return index.filter(({ size }) => {
    totalSize += size;
    return totalSize <= capacity;
  });
}

export function readCacheEntry(partition: CachePartition, key: string): Promise<unknown> {
  return readJson(getEntryKey(partition, key));
}

/** Stores `value` and evicts the oldest entries that no longer fit. */
export function writeCacheEntry(partition: CachePartition, key: string, value: unknown): Promise<void> {
  return enqueueWrite(async () => {
    const json = JSON.stringify(value);
    const size = key.length + json.length;
    const capacity = PARTITION_CAPACITY[partition];
    if (size > capacity) return;
    await updateIndex(partition, (index) =>
      truncateIndex([{ key, size }, ...index.filter((entry) => entry.key !== key)], capacity),
    );
    await AsyncStorage.setItem(getEntryKey(partition, key), json);
  });
}

export function removeCacheEntry(partition: CachePartition, key: string): Promise<void> {
  return enqueueWrite(() => updateIndex(partition, (index) => index.filter((entry) => entry.key !== key)));
}

export function clearCachePartition(partition: CachePartition): Promise<void> {
  return enqueueWrite(() => updateIndex(partition, () => []));
}
