const isLater = (record, other) =>
  Date.parse(record.updatedAt) > Date.parse(other.updatedAt);

/** One copy of each id, in its first place. `wins` picks between two copies. */
function onePerId(records, wins) {
  const kept = new Map();
  for (const record of records) {
    const rival = kept.get(record.id);
    if (!rival || wins(record, rival)) {
      kept.set(record.id, record);
    }
  }
  return [...kept.values()];
}

/** Within a file, a tie goes to the copy further down. */
export const withoutRepeats = records =>
  onePerId(records, (record, rival) => !isLater(rival, record));

/** Adds new ids and keeps the later copy of the rest. A tie keeps the phone's. */
export function mergeRecords(current, incoming) {
  const records = onePerId(current.concat(incoming), isLater);
  const restored = records.filter((record, index) => record !== current[index]);
  return { records, restoredCount: restored.length };
}
