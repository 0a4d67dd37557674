const items = new Map<string, string>();

/** The callback API below AsyncStorage's JavaScript. */
export const nativeStorage = {
  isFull: false,
  reset() {
    items.clear();
    nativeStorage.isFull = false;
  },
  getAllKeys: (callback) => callback(null, [...items.keys()]),
  multiGet(keys, callback) {
    const entries = keys.map((key) => [key, items.get(key) ?? null]);
    callback(null, entries);
  },
  multiSet(entries, callback) {
    if (nativeStorage.isFull) return callback([{ message: 'database or disk is full' }]);
    for (const [key, value] of entries) items.set(key, value);
    callback(null);
  },
  multiRemove(keys, callback) {
    for (const key of keys) items.delete(key);
    callback(null);
  },
};
