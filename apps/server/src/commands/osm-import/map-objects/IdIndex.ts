/** With these, every id lies between two entries. */
const SENTINELS = [-Infinity, Infinity];

/**
 * Gives each of a set of ids an array index. It uses a typed array, because a Map holds at most 2^24
 * entries.
 */
export class IdIndex {
  private readonly sortedIds: Float64Array;
  /** Where the last search ended. */
  private cursor = 1;

  constructor(idLists: number[][]) {
    const ids = new Float64Array(idLists.reduce((count, idList) => count + idList.length, SENTINELS.length));
    ids.set(SENTINELS);
    let idCount = SENTINELS.length;
    for (const idList of idLists) {
      for (const id of idList) ids[idCount++] = id;
    }
    this.sortedIds = ids.sort();
  }

  /** Every index is less than this. */
  get length(): number {
    return this.sortedIds.length;
  }

  /** Returns -1 for an id that is not in the set. */
  findIndex(id: number): number {
    const { sortedIds, cursor } = this;
    // A file's ids ascend and most are not in the set, so the last search result usually still holds.
    if (id > sortedIds[cursor] || id <= sortedIds[cursor - 1]) this.cursor = this.findLowerBound(id);
    return sortedIds[this.cursor] === id ? this.cursor : -1;
  }

  /** Returns the first index whose id is not less than `id`. */
  private findLowerBound(id: number): number {
    let low = 0;
    let high = this.sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.sortedIds[middle] < id) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
