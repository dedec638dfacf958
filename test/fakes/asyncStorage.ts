const MEGABYTE = 1024 * 1024;
// Android's limits: the default size of the database, and the cursor window that a row must fit.
const DEFAULT_CAPACITY_BYTES = 6 * MEGABYTE;
const MAX_READABLE_ROW_BYTES = 2 * MEGABYTE;

function countBytes(rows: Map<string, string>) {
  let byteCount = 0;
  for (const [key, value] of rows) byteCount += Buffer.byteLength(key) + Buffer.byteLength(value);
  return byteCount;
}

class FakeAsyncStorage {
  rows = new Map<string, string>();
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  unreadableKeys = new Set<string>();
  /** After this many more writes, every write fails, as if the process had been killed. */
  remainingWriteCount = Infinity;

  reset() {
    Object.assign(this, new FakeAsyncStorage());
  }

  getUsedBytes() {
    return countBytes(this.rows);
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async getItem(key: string) {
    const value = this.rows.get(key) ?? null;
    if (this.unreadableKeys.has(key) || Buffer.byteLength(value ?? '') > MAX_READABLE_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  multiGet(keys: string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)]));
  }

  async multiSet(entries: [string, string][]) {
    const nextRows = new Map([...this.rows, ...entries]);
    if (countBytes(nextRows) > this.capacityBytes) throw new Error('database or disk is full');
    this.commitRows(nextRows);
  }

  async multiRemove(keys: string[]) {
    const nextRows = new Map(this.rows);
    for (const key of keys) nextRows.delete(key);
    this.commitRows(nextRows);
  }

  private commitRows(rows: Map<string, string>) {
    if (this.remainingWriteCount <= 0) throw new Error('remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
    this.rows = rows;
  }
}

export const fakeAsyncStorage = new FakeAsyncStorage();
