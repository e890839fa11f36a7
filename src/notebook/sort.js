// One collator for all: localeCompare builds a new one per call on Hermes.
const collator = new Intl.Collator();

// The id makes each order total, so it is the same after a restart.
const newest = (a, b) =>
  b.created - a.created || (a.record.id < b.record.id ? -1 : 1);

const byName = (a, b) =>
  a.record.name === b.record.name
    ? 0
    : collator.compare(a.record.name, b.record.name);

const COMPARISONS = {
  newest,
  oldest: (a, b) => newest(b, a),
  name: (a, b) => byName(a, b) || newest(a, b),
  updated: (a, b) => b.updated - a.updated || newest(a, b),
};

export const SORT_ORDERS = Object.keys(COMPARISONS);

export const sortEntries = (entries, order) =>
  entries.slice().sort(COMPARISONS[order]);

/** A copy of `sorted` with a few entries taken out and a few put in place. */
export function resortEntries(sorted, order, removed, added) {
  const compare = COMPARISONS[order];
  const next = sorted.slice();
  for (const entry of removed) {
    next.splice(next.indexOf(entry), 1);
  }
  for (const entry of added) {
    let low = 0;
    let high = next.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(next[middle], entry) < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    next.splice(low, 0, entry);
  }
  return next;
}
