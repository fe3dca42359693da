import type {KeyValueStore} from '../platform/trackerPorts';
import {createTurns} from './turns';

/** Older versions of SQLite take at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

const pagesOf = (keys: string[]): string[][] =>
  Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, page) =>
    keys.slice(page * KEYS_PER_CALL, (page + 1) * KEYS_PER_CALL),
  );

/** The one writer. A change that fails to save is kept, and goes with the next flush. */
export type Disk = {
  set(key: string, text: string): void;
  remove(key: string): void;
  /** Saves every `set` so far in one atomic call. Resolves to whether all went well. */
  flush(): Promise<boolean>;
  keysUnder(prefix: string): Promise<string[]>;
  read(keys: string[]): Promise<Record<string, string | null>>;
};

export const createDisk = (
  storage: KeyValueStore,
  onFlushed: (saved: boolean) => void,
): Disk => {
  const inTurn = createTurns();
  let changes = new Map<string, string | null>();

  const save = async (batch: typeof changes): Promise<void> => {
    const written: Record<string, string> = {};
    const removed: string[] = [];
    for (const [key, text] of batch) {
      if (text === null) {
        removed.push(key);
      } else {
        written[key] = text;
      }
    }
    if (removed.length < batch.size) {
      await storage.setMany(written);
    }
    for (const page of pagesOf(removed)) {
      await storage.removeMany(page);
    }
  };

  const flush = async (): Promise<boolean> => {
    const batch = changes;
    changes = new Map();
    let saved = true;
    try {
      await save(batch);
    } catch {
      changes = new Map([...batch, ...changes]);
      saved = false;
    }
    onFlushed(saved);
    return saved;
  };

  return {
    set: (key, text) => {
      changes.set(key, text);
    },
    remove: key => {
      changes.set(key, null);
    },
    flush: () => inTurn(flush),
    keysUnder: async prefix =>
      (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
    read: async keys => {
      const values: Record<string, string | null> = {};
      for (const page of pagesOf(keys)) {
        Object.assign(values, await storage.getMany(page));
      }
      return values;
    },
  };
};
