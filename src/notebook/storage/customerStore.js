import { FIELDS } from '../customer';
import { fitsOneValue, planParts } from './parts';

const CUSTOMERS_KEY = 'customers';
const PART_PREFIX = 'customers.part.';

// iOS keeps values up to 1,024 characters in its index, and deletes a value's
// file before saving that index. A longer value is always replaced atomically.
const SHORTEST_SAFE_VALUE = 1025;

const STORED_FIELDS = ['id', ...FIELDS, 'createdAt', 'updatedAt'];

const isStoredRecord = record =>
  STORED_FIELDS.every(field => typeof record[field] === 'string');

function checkRecords(records) {
  if (!Array.isArray(records) || !records.every(isStoredRecord)) {
    throw new Error('The stored value is not a list of customers');
  }
  return records;
}

/**
 * The `records` and their `parts`, or null if no value is stored. Rejects
 * unless every record could be read.
 */
export async function readCustomers(storage) {
  const json = await storage.getItem(CUSTOMERS_KEY);
  if (json === null) {
    return null;
  }
  const value = JSON.parse(json);
  if (Array.isArray(value)) {
    return { records: checkRecords(value), parts: [] };
  }
  const read = await Promise.all(
    value.parts.map(async key => {
      const partJson = await storage.getItem(key);
      const records = checkRecords(JSON.parse(partJson));
      const part = { key, count: records.length, length: partJson.length };
      return { records, part };
    }),
  );
  return {
    records: [].concat(...read.map(({ records }) => records)),
    parts: read.map(({ part }) => part),
  };
}

// A part that cannot be removed now is swept at the next launch.
const removeAll = (storage, keys) =>
  Promise.allSettled(keys.map(async key => storage.removeItem(key)));

function removeUnused(storage, keys, parts) {
  const used = new Set(parts.map(part => part.key));
  return removeAll(
    storage,
    keys.filter(key => !used.has(key)),
  );
}

/**
 * Stores `records` and gives their parts. Changed parts go under fresh keys and
 * one write of the customers key commits them, so a failure or a crash at any
 * point leaves the old notebook or the new one.
 */
export async function writeCustomers(
  storage,
  createId,
  oldParts,
  records,
  splice,
) {
  const planned = planParts(oldParts, records, splice);
  const isPlain = fitsOneValue(planned);
  const parts = [];
  const freshKeys = [];
  try {
    for (const { json, ...part } of isPlain ? [] : planned) {
      if (json) {
        part.key = PART_PREFIX + createId();
        freshKeys.push(part.key);
        await storage.setItem(part.key, json);
      }
      parts.push(part);
    }
    const value = isPlain
      ? (planned.length === 1 && planned[0].json) || JSON.stringify(records)
      : JSON.stringify({ parts: parts.map(part => part.key) });
    await storage.setItem(CUSTOMERS_KEY, value.padEnd(SHORTEST_SAFE_VALUE));
  } catch (error) {
    await removeAll(storage, freshKeys);
    throw error;
  }
  const oldKeys = oldParts.map(part => part.key);
  await removeUnused(storage, oldKeys, parts);
  return parts;
}

/** Removes the parts that an interrupted save left. Only after a clean read. */
export async function sweepParts(storage, parts) {
  const keys = await storage.getAllKeys();
  const partKeys = keys.filter(key => key.startsWith(PART_PREFIX));
  await removeUnused(storage, partKeys, parts);
}
