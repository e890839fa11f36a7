import { charactersOf } from '../characters';
import { fold, unfoldOffset } from './fold';

// More than any card shows of a line.
const LONGEST_LINE = 160;

/** Where each mark is first found in a field, in the order of the marks. */
function findRanges(record, field, marks) {
  const text = record[field];
  const usable = marks.filter(mark => (mark.field ?? field) === field);
  const folded = usable.length > 0 ? fold(text) : '';
  return usable.flatMap(mark => {
    const found = mark.pattern.exec(folded);
    if (!found) {
      return [];
    }
    const start = unfoldOffset(text, folded, found.index);
    const end = unfoldOffset(text, folded, found.index + found[0].length);
    return [{ mark, start, end }];
  });
}

// In Latin letters. Hangul and emoji take about two.
const widthOf = text => text.length + (text.match(/[가-힣]/g)?.length ?? 0);

/** Where to start showing a line so that the match is within `room` letters. */
function leadStart(text, lineStart, match, room) {
  if (widthOf(text.slice(lineStart, match.end)) <= room) {
    return lineStart;
  }
  const matchWidth = widthOf(text.slice(match.start, match.end));
  let spare = Math.min(room / 3, room - matchWidth - 2);
  let start = match.start;
  const before = text.slice(Math.max(lineStart, start - room), start);
  for (const character of charactersOf(before).reverse()) {
    spare -= widthOf(character);
    if (spare < 0) {
      break;
    }
    start -= character.length;
  }
  const space = text.slice(start, match.start).indexOf(' ');
  return start > lineStart ? start + space + 1 : start;
}

/** One line of `text` as runs: that of `focus` if given, or else the first. */
function toRuns(text, ranges, focus, room) {
  const anchor = focus ? focus.start : Math.max(0, text.search(/\S/));
  const lineStart = text.slice(0, anchor).lastIndexOf('\n') + 1;
  const lineEnd = `${text}\n`.indexOf('\n', focus ? focus.end : anchor);
  const start = focus ? leadStart(text, lineStart, focus, room) : lineStart;
  const end = Math.min(lineEnd, start + LONGEST_LINE);

  const runs = start > lineStart ? [{ text: '…', isMatch: false }] : [];
  let position = start;
  const addRun = (until, isMatch) => {
    const stop = Math.min(until, end);
    if (stop > position) {
      const shown = text.slice(position, stop).replace(/\s+/g, ' ');
      runs.push({ text: shown, isMatch });
      position = stop;
    }
  };
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    addRun(range.start, false);
    addRun(range.end, true);
  }
  addRun(end, false);
  return runs;
}

/**
 * A card's name, phone and note, each as runs of `{ text, isMatch }`. The note
 * is the first consultation line, or the passage with a match that the card
 * would not show otherwise. About `room` Latin letters fit on a line.
 */
export function highlightCard(record, marks, room) {
  const name = findRanges(record, 'name', marks);
  const phone = findRanges(record, 'phone', marks);
  const consultation = findRanges(record, 'consultation', marks);
  const shownMarks = [...name, ...phone].map(range => range.mark);

  const noteWithHiddenMatch = () => {
    for (const field of ['consultation', 'contact', 'comment']) {
      const ranges =
        field === 'consultation'
          ? consultation
          : findRanges(record, field, marks);
      const hidden = ranges.find(range => !shownMarks.includes(range.mark));
      if (hidden) {
        return toRuns(record[field], ranges, hidden, room);
      }
    }
    return null;
  };

  return {
    name: toRuns(record.name, name, name[0], room),
    phone: toRuns(record.phone, phone),
    note: noteWithHiddenMatch() ?? toRuns(record.consultation, consultation),
  };
}
