import { forEachPaced } from '../../device/pacing';
import { FIELDS } from '../customer';
import { digitsOf } from '../phone';
import { fold } from './fold';
import { withoutVowelDots } from './hangul';
import { addToSieve, createFilter } from './sieve';
import {
  both,
  either,
  halfTypedTerms,
  initialsTerms,
  otherFormTerms,
  textTerm,
} from './terms';

// Short enough that a keystroke never waits noticeably.
const PREPARE_SLICE_MS = 12;

// One object, so that cards are not drawn again for a new empty list.
const NO_MARKS = [];

const filters = new WeakMap();

// Folded text has no line breaks, so no match can span two fields.
function foldEntry(entry) {
  if (entry.text === '') {
    entry.text = FIELDS.map(field => fold(entry.record[field])).join('\n');
    entry.digits = digitsOf(entry.record.phone);
  }
}

export function sieveEntry(entry) {
  if (!entry.table) {
    addToSieve(entry, `${entry.text}\n${entry.digits}`);
  }
}

/** Folds the records, then sieves them, without holding up the screen. */
export async function prepareSearch(entries) {
  const waiting = entries.filter(entry => !entry.table);
  await forEachPaced(waiting, foldEntry, { sliceMs: PREPARE_SLICE_MS });
  await forEachPaced(waiting, sieveEntry, { sliceMs: PREPARE_SLICE_MS });
}

// An early query does not wait for the sieve, which takes longer than folding.
function filterOf(entries) {
  if (!filters.has(entries)) {
    entries.forEach(foldEntry);
    if (!entries.every(entry => entry.table)) {
      return term => entries.filter(term.isIn);
    }
    filters.set(entries, createFilter(entries));
  }
  return filters.get(entries);
}

/** The term for close matches, or null if it would only repeat the search. */
function closeTerm(typed) {
  const text = withoutVowelDots(typed).trim();
  if (text === '') {
    return null;
  }
  const words = text.split(' ');
  const lastWord = words.pop();
  const halfTyped = halfTypedTerms(lastWord);
  // A lone word, as typed, has just been looked for and not found.
  const isLoneWord = lastWord === typed;
  const lastWordTerms = isLoneWord
    ? halfTyped
    : [textTerm(lastWord), ...halfTyped];
  const terms = [...initialsTerms(text), ...otherFormTerms(text)];
  if (lastWordTerms.length > 0) {
    terms.push(
      [...words.map(textTerm), lastWordTerms.reduce(either)].reduce(both),
    );
  }
  return terms.length > 0 ? terms.reduce(either) : null;
}

/**
 * The entries that the query finds, in the order given. Close matches are
 * looked for only when nothing matches. `marks` is for `highlightCard`.
 */
export function search(entries, query) {
  const text = fold(query).trim();
  if (text === '') {
    return { entries, isSearch: false, isClose: false, marks: NO_MARKS };
  }
  const filter = filterOf(entries);
  const term = textTerm(text);
  const matches = filter(term);
  const close = matches.length === 0 && closeTerm(text);
  const closeMatches = close ? filter(close) : [];
  const isClose = closeMatches.length > 0;
  return {
    entries: isClose ? closeMatches : matches,
    isSearch: true,
    isClose,
    marks: (isClose ? close : term).marks,
  };
}
