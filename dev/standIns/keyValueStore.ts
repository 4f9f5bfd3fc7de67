import type { KeyValueStore } from '../../src/services/types';
import { waitForDelay } from './waitForDelay';

export type StoreEntries = Record<string, string>;

/** Reads and writes `entries` in place. */
export function createMemoryKeyValueStore(entries: StoreEntries): KeyValueStore {
  return {
    getAllKeys: async () => Object.keys(entries),
    getItem: async (key) => entries[key] ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries[key] ?? null]),
    async setItem(key, value) {
      entries[key] = value;
    },
    async multiRemove(keys) {
      for (const key of keys) delete entries[key];
    },
  };
}

export interface StorageFaults {
  /** Reads of the keys that match this pattern reject. */
  failingReadKeys?: RegExp;
  /** Writes and removals of the keys that match this pattern reject. */
  failingWriteKeys?: RegExp;
  readDelayMs?: number;
  writeDelayMs?: number;
}

/** Wraps `store` so that each call applies the current values of the mutable `faults`. */
export function injectStorageFaults(store: KeyValueStore, faults: StorageFaults): KeyValueStore {
  async function applyReadFaults(keys: readonly string[]) {
    await waitForDelay(faults.readDelayMs);
    const failingKey = keys.find((key) => faults.failingReadKeys?.test(key));
    if (failingKey) throw new Error(`Injected read failure for key ${failingKey}`);
  }

  function applyWriteFailure(key: string) {
    if (faults.failingWriteKeys?.test(key))
      throw new Error(`Injected write failure for key ${key}`);
  }

  return {
    getAllKeys: () => store.getAllKeys(),
    async getItem(key) {
      await applyReadFaults([key]);
      return store.getItem(key);
    },
    async multiGet(keys) {
      await applyReadFaults(keys);
      return store.multiGet(keys);
    },
    async setItem(key, value) {
      await waitForDelay(faults.writeDelayMs);
      applyWriteFailure(key);
      await store.setItem(key, value);
    },
    // As on iOS, a failure leaves the earlier keys removed.
    async multiRemove(keys) {
      await waitForDelay(faults.writeDelayMs);
      for (const key of keys) {
        applyWriteFailure(key);
        await store.multiRemove([key]);
      }
    },
  };
}
