import type {KeyValueAdapter} from '../../adapters/storage';

export function createMemoryKeyValueAdapter(): KeyValueAdapter {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    clear: async () => items.clear(),
  };
}
