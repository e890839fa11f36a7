import { forEachPaced } from '../../device/pacing';
import { FIELDS } from '../customer';
import { digitsOf } from '../phone';
import { fold } from './fold';
import { withoutVowelDots } from './hangul';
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

const preparedLists = new WeakSet();

// Folded text has no line breaks, so no match can span two fields.
function prepare(entry) {
  if (entry.text === '') {
    entry.text = FIELDS.map(field => fold(entry.record[field])).join('\n');
    entry.digits = digitsOf(entry.record.phone);
  }
}

/** Folds the records ahead of the first query, without holding up the screen. */
export const prepareSearch = entries =>
  forEachPaced(
    entries.filter(entry => entry.text === ''),
    prepare,
    { sliceMs: PREPARE_SLICE_MS },
  );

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
    return { entries, isSearch: false, isClose: false, marks: [] };
  }
  if (!preparedLists.has(entries)) {
    entries.forEach(prepare);
    preparedLists.add(entries);
  }
  const find = (term, isClose) => {
    const found = term ? entries.filter(term.isIn) : [];
    return (
      found.length > 0 && {
        entries: found,
        isSearch: true,
        isClose,
        marks: term.marks,
      }
    );
  };
  return (
    find(textTerm(text), false) ||
    find(closeTerm(text), true) || {
      entries: [],
      isSearch: true,
      isClose: false,
      marks: [],
    }
  );
}
