/* eslint-disable no-bitwise */
import { FIRST_SYLLABLE, PER_VOWEL, SYLLABLES } from './hangul';

/*
 * Rules out most records without reading their text, 30 at a time. Each run of
 * one, two or three letters falls in a bucket of a table, and an entry sets its
 * bit in every bucket that its text reaches. Buckets are shared, so a set bit
 * means "maybe" and a clear one "no".
 *
 * A sifter takes a table and gives the bits of the entries that may match.
 */

const SEATS = 30;

// The first buckets are for single letters. Syllables that differ only in their
// final consonant share one, and have it to themselves.
const LETTER_BUCKETS = 528;
const RUN_BUCKETS = 4093;
const LETTER_BUCKET = new Uint16Array(0x10000);
for (let code = 0; code < 128; code++) {
  LETTER_BUCKET[code] = code;
}
for (let group = 0; group < SYLLABLES / PER_VOWEL; group++) {
  const first = FIRST_SYLLABLE + group * PER_VOWEL;
  LETTER_BUCKET.fill(128 + group, first, first + PER_VOWEL);
}

function mark(table, bit, text) {
  const letterBucket = LETTER_BUCKET;
  let previous = 0;
  let pair = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    table[letterBucket[code]] |= bit;
    if (index > 1) {
      table[LETTER_BUCKETS + ((pair * 67 + code) % RUN_BUCKETS)] |= bit;
    }
    if (index > 0) {
      pair = (previous * 131 + code) % RUN_BUCKETS;
      table[LETTER_BUCKETS + pair] |= bit;
    }
    previous = code;
  }
}

let openTable = null;
let seatsTaken = SEATS;

/** Gives the entry a `seat` at a `table`, and marks it for `text`. */
export function addToSieve(entry, text) {
  if (seatsTaken === SEATS) {
    openTable = new Int32Array(LETTER_BUCKETS + RUN_BUCKETS);
    seatsTaken = 0;
  }
  entry.table = openTable;
  entry.seat = seatsTaken++;
  mark(entry.table, 1 << entry.seat, text);
}

export function siftForText(text) {
  const reached = {};
  mark(reached, 1, text);
  // Runs first, as they rule out more than single letters do.
  const buckets = Object.keys(reached).map(Number).reverse();
  return table => {
    let bits = -1;
    for (let index = 0; index < buckets.length && bits !== 0; index++) {
      bits &= table[buckets[index]];
    }
    return bits;
  };
}

/** Exact, not "maybe", for a range that takes in every final consonant. */
export function siftForSyllables({ from, to }) {
  const first = LETTER_BUCKET[from.charCodeAt(0)];
  const last = LETTER_BUCKET[to.charCodeAt(0)];
  return table => {
    let bits = 0;
    for (let bucket = first; bucket <= last; bucket++) {
      bits |= table[bucket];
    }
    return bits;
  };
}

/** Asks a sifter about one entry. */
export const getsThrough = (sift, entry) =>
  ((sift(entry.table) >> entry.seat) & 1) === 1;

export const siftEither = (a, b) => table => a(table) | b(table);
export const siftBoth = (a, b) => table => a(table) & b(table);

/**
 * Makes `filter(term)` for a list of sieved entries. It gives, in list order,
 * those that get through `term.sift` and pass `term.isIn`.
 */
export function createFilter(entries) {
  const groups = new Map();
  entries.forEach(({ table, seat }, position) => {
    if (!groups.has(table)) {
      groups.set(table, { listed: 0, positions: new Int32Array(SEATS) });
    }
    const group = groups.get(table);
    group.listed |= 1 << seat;
    group.positions[seat] = position;
  });

  return ({ sift, isIn }) => {
    const found = new Array(entries.length);
    groups.forEach(({ listed, positions }, table) => {
      let bits = sift(table) & listed;
      while (bits !== 0) {
        const seat = 31 - Math.clz32(bits);
        const position = positions[seat];
        const entry = entries[position];
        if (isIn(entry)) {
          found[position] = entry;
        }
        bits ^= 1 << seat;
      }
    });
    return found.filter(Boolean);
  };
}
