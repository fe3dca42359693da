import type {AppPorts} from '../../src/platform/ports';

/** Keeps values and tokens in localStorage, under keys that start with `name`. */
export const createBrowserStores = (
  name: string,
): Pick<AppPorts, 'storage' | 'tokens'> => {
  const values = `${name}.value.`;
  const tokens = `${name}.token.`;
  return {
    storage: {
      getAllKeys: async () =>
        Object.keys(localStorage)
          .filter(key => key.startsWith(values))
          .map(key => key.slice(values.length)),
      getMany: async keys =>
        Object.fromEntries(
          keys.map(key => [key, localStorage.getItem(values + key)]),
        ),
      setMany: async entries =>
        Object.entries(entries).forEach(([key, value]) =>
          localStorage.setItem(values + key, value),
        ),
      removeMany: async keys =>
        keys.forEach(key => localStorage.removeItem(values + key)),
    },
    tokens: {
      get: async key => localStorage.getItem(tokens + key),
      set: async (key, token) => localStorage.setItem(tokens + key, token),
      remove: async key => localStorage.removeItem(tokens + key),
    },
  };
};
