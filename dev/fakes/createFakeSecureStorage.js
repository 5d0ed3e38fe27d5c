export function createFakeSecureStorage() {
  const items = new Map();
  const storage = {
    items,
    /** Set these to an Error to make every read or every write fail. */
    readError: null,
    writeError: null,

    async getItem(key) {
      if (storage.readError) {
        throw storage.readError;
      }
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
  return storage;
}
