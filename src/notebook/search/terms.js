import { cleanPhone, digitsOf, isPhoneShaped, splitNumber } from '../phone';
import { completionsOf, initialsSource } from './hangul';

/*
 * A term is one thing to look for. `isIn(entry)` decides whether a record has
 * it, and `marks` say where, for the highlight: each is a pattern over folded
 * text, with the `field` that it is confined to, if any.
 */

const escape = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const digitsMark = digits => ({
  field: 'phone',
  pattern: new RegExp([...digits].join('\\D*')),
});

/** The text in any field, or its digits in the phone if it is shaped like one. */
export function textTerm(text) {
  const mark = { pattern: new RegExp(escape(text)) };
  const number = cleanPhone(text);
  if (!isPhoneShaped(number)) {
    return { isIn: entry => entry.text.includes(text), marks: [mark] };
  }
  const digits = digitsOf(number);
  return {
    isIn: entry => entry.digits.includes(digits) || entry.text.includes(text),
    marks: [mark, digitsMark(digits)],
  };
}

/** One term for each way that the word's last syllable may still change. */
export function halfTypedTerms(word) {
  return completionsOf(word.slice(-1)).map(({ settled, next }) => {
    const stem = word.slice(0, -1) + settled;
    const pattern = new RegExp(escape(stem) + next);
    return {
      isIn: entry => entry.text.includes(stem) && pattern.test(entry.text),
      marks: [{ pattern }],
    };
  });
}

/** The Korean initials of a name. */
export function initialsTerms(text) {
  const source = initialsSource(text);
  if (!source) {
    return [];
  }
  const pattern = new RegExp(source);
  return [
    {
      isIn: ({ text: fields }) =>
        pattern.test(fields.slice(0, fields.indexOf('\n'))),
      marks: [{ field: 'name', pattern }],
    },
  ];
}

/** The same number in its national or international form. */
export function otherFormTerms(text) {
  const number = cleanPhone(text);
  const wanted = isPhoneShaped(number) && splitNumber(number);
  if (!wanted?.national) {
    return [];
  }
  const isSameNumber = ({ country, national }) =>
    national.startsWith(wanted.national) &&
    (country && wanted.country
      ? country === wanted.country
      : country !== wanted.country);
  return [
    {
      isIn: entry =>
        entry.digits.includes(wanted.national) &&
        isSameNumber(splitNumber(entry.record.phone)),
      marks: [digitsMark(wanted.national)],
    },
  ];
}

export const either = (first, second) => ({
  isIn: entry => first.isIn(entry) || second.isIn(entry),
  marks: [...first.marks, ...second.marks],
});

export const both = (first, second) => ({
  isIn: entry => first.isIn(entry) && second.isIn(entry),
  marks: [...first.marks, ...second.marks],
});
