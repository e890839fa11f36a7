import { charactersOf } from '../../../notebook/characters';
import { cleanLine, cleanText, dateValue } from './cellValues';
import { COLUMNS, LOOKS } from './columns';
import { wrap } from './wrapping';

// All in points.
const TALLEST_ROW = 409.5;
const ROW_PADDING = 5;
const DIGIT_WIDTH = 4.5;
const CELL_PADDING = 3.75;
const INDENT = 6.75;

// Excel's screen fonts run a little wider than their printed size.
const SCREEN_WIDENING = 1.04;

// Line height by font size. Hangul and emoji come from taller fonts.
const LATIN_LEADING = 1.32;
const TALL_LEADING = 1.5;
const BEYOND_LATIN = /[\u0530-\uffff]/;

/** The most that one row holds, and a continued row: three of those fill a page. */
const ROW_LINES = 24;
const PIECE_LINES = 18;

/** In a row of up to this many lines, the notes are centred like the rest. */
const SHORT_ROW_LINES = 2;

const BOXES = Object.fromEntries(
  COLUMNS.map(({ key, width, look }) => {
    const { size, align } = LOOKS[look];
    const points =
      width * DIGIT_WIDTH - CELL_PADDING - (align === 'left' ? INDENT : 0);
    return [key, { size, room: (100 * points) / (size * SCREEN_WIDENING) }];
  }),
);

/** A text in its column. `isWhole` is false if it runs past what a row holds. */
function measure(text, { size, room }) {
  const { lines, end } = wrap(text, room, ROW_LINES);
  const leading = BEYOND_LATIN.test(text) ? TALL_LEADING : LATIN_LEADING;
  return {
    text,
    lines,
    height: lines * size * leading,
    isWhole: end === text.length,
  };
}

/** Moves a cut inside a word back to the start of the character that it is in. */
function toCharacterStart(text, cut) {
  if (/\s/.test(text[cut - 1])) {
    return cut;
  }
  let start = 0;
  for (const character of charactersOf(text.slice(0, cut + 2))) {
    if (start + character.length > cut) {
      break;
    }
    start += character.length;
  }
  // One character that fills a whole row has to be cut somewhere.
  return start || cut;
}

function cutIntoPieces(note, box) {
  const pieces = [];
  for (let rest = note.trim(); rest !== '';) {
    const { end } = wrap(rest, box.room, PIECE_LINES);
    const cut = end < rest.length ? toCharacterStart(rest, end) : end;
    pieces.push(measure(rest.slice(0, cut).trimEnd(), box));
    rest = rest.slice(cut).trimStart();
  }
  return pieces;
}

const NO_NOTE = measure('', BOXES.comment);

/**
 * The rows of one record: `values` in column order, and a `height`. A record
 * too tall for one row continues in others that repeat its first five values.
 */
export function layOutRecord(record, number) {
  const created = dateValue(record.createdAt);
  const name = measure(cleanLine(record.name), BOXES.name);
  const phone = measure(record.phone, BOXES.phone);
  const contact = measure(cleanLine(record.contact), BOXES.contact);

  function toRow(consultation, comment, isContinued) {
    const cells = [name, phone, contact, consultation, comment];
    const tallest = Math.max(...cells.map(cell => cell.height));
    return {
      values: [number, created, ...cells.map(cell => cell.text)],
      height: Math.min(TALLEST_ROW, Math.ceil(tallest) + ROW_PADDING),
      isShort: cells.every(cell => cell.lines <= SHORT_ROW_LINES),
      isContinued,
    };
  }

  const consultation = measure(
    cleanText(record.consultation),
    BOXES.consultation,
  );
  const comment = measure(cleanText(record.comment), BOXES.comment);
  if (consultation.isWhole && comment.isWhole) {
    return [toRow(consultation, comment, false)];
  }
  const consultations = cutIntoPieces(consultation.text, BOXES.consultation);
  const comments = cutIntoPieces(comment.text, BOXES.comment);
  return Array.from(
    { length: Math.max(1, consultations.length, comments.length) },
    (_, index) =>
      toRow(
        consultations[index] ?? NO_NOTE,
        comments[index] ?? NO_NOTE,
        index > 0,
      ),
  );
}
