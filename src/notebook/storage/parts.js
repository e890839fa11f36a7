/**
 * In characters, so 750 KB of Hangul. Android writes a value of over 1 or 2 MB
 * without an error and can never read it back.
 */
export const VALUE_LIMIT = 250_000;

/** Records as JSON arrays within the limit, and of about equal length. */
function pack(records) {
  const whole = JSON.stringify(records);
  if (whole.length <= VALUE_LIMIT) {
    return records.length > 0 ? [toPart(records.length, whole)] : [];
  }
  const share = whole.length / Math.ceil(whole.length / VALUE_LIMIT);
  const groups = [];
  let length = Infinity;
  for (const record of records) {
    const text = JSON.stringify(record);
    if (length >= share || length + text.length + 1 > VALUE_LIMIT) {
      groups.push([]);
      length = 1;
    }
    groups[groups.length - 1].push(text);
    length += text.length + 1;
  }
  return groups.map(texts => toPart(texts.length, `[${texts.join(',')}]`));
}

const toPart = (count, json) => ({ count, length: json.length, json });

/**
 * The parts that hold `records`, given the `parts` from before the splice.
 * Parts that it does not touch are kept; new ones carry their `json`.
 */
export function planParts(parts, records, { start, previousEnd, nextEnd }) {
  if (parts.length === 0) {
    return pack(records);
  }
  // An appended record belongs to the last part.
  let first = 0;
  let from = 0;
  while (first < parts.length - 1 && from + parts[first].count <= start) {
    from += parts[first++].count;
  }
  let after = first;
  let until = from;
  while (after < parts.length && (after === first || until < previousEnd)) {
    until += parts[after++].count;
  }
  const touched = records.slice(from, until + nextEnd - previousEnd);
  return [...parts.slice(0, first), ...pack(touched), ...parts.slice(after)];
}

/** Whether the parts, joined into one array, would be within the limit. */
export const fitsOneValue = parts =>
  parts.reduce((length, part) => length + part.length - 1, 1) <= VALUE_LIMIT;
