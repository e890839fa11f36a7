import { resortEntries, sortEntries } from './sort';
import { findSplice } from './splice';

// Past this many changed records, sorting afresh is the quicker way.
const FEW_CHANGES = 16;

/** A record with what sort and search need. Search fills in the last four. */
const toEntry = record => ({
  record,
  created: Date.parse(record.createdAt),
  updated: Date.parse(record.updatedAt),
  text: '',
  digits: '',
  table: null,
  seat: 0,
});

/** The records, their entries, and each sort order that has been asked for. */
export const EMPTY_CATALOGUE = { records: [], entries: [], orders: {} };

/** The catalogue of `records`, keeping the work done for unchanged ones. */
export function updateCatalogue(
  catalogue,
  records,
  { start, previousEnd, nextEnd } = findSplice(catalogue.records, records),
) {
  const { entries } = catalogue;
  const removed = entries.slice(start, previousEnd);
  const added = records.slice(start, nextEnd).map(toEntry);
  const orders = {};
  if (removed.length + added.length <= FEW_CHANGES) {
    for (const [order, sorted] of Object.entries(catalogue.orders)) {
      orders[order] = resortEntries(sorted, order, removed, added);
    }
  }
  return {
    records,
    entries: entries.slice(0, start).concat(added, entries.slice(previousEnd)),
    orders,
  };
}

export function entriesInOrder(catalogue, order) {
  catalogue.orders[order] ??= sortEntries(catalogue.entries, order);
  return catalogue.orders[order];
}
