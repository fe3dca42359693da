import type {TrackerPorts} from '../../src/platform/trackerPorts';

export type Stores = Pick<TrackerPorts, 'storage' | 'tokens'>;

export const createMemoryStores = (): Stores => {
  const values = new Map<string, string>();
  const tokens = new Map<string, string>();
  return {
    storage: {
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      setMany: async entries =>
        Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
      removeMany: async keys => keys.forEach(key => values.delete(key)),
    },
    tokens: {
      get: async name => tokens.get(name) ?? null,
      set: async (name, token) => {
        tokens.set(name, token);
      },
      remove: async name => {
        tokens.delete(name);
      },
    },
  };
};
