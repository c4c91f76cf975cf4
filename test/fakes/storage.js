const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage as on Android, where a row above 2 MB is written but cannot be read. */
export const createFakeStorage = (rows = new Map()) => ({
  rows,
  getMany: jest.fn(async keys =>
    Object.fromEntries(
      keys.map(key => {
        const value = rows.get(key) ?? null;
        if (value && Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return [key, value];
      }),
    ),
  ),
  setMany: jest.fn(async entries => {
    for (const [key, value] of Object.entries(entries)) {
      // SQLite stores UTF-8, which cannot hold half of a surrogate pair.
      rows.set(key, Buffer.from(value).toString());
    }
  }),
});
