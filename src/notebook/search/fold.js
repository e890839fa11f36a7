const BEYOND_ASCII_AND_HANGUL = /[^\s!-~가-힣]/;
const MARKS =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const EXTRA_SPACE = /\s{2,}|[^\S ]/g;

// Quotes, and the accented letters that Unicode does not take apart.
const PLAIN = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/**
 * The form in which text is compared: without case, accents, quote style or
 * extra spaces, and with Hangul in whole syllables.
 */
export function fold(text) {
  let folded = text.toLowerCase();
  if (BEYOND_ASCII_AND_HANGUL.test(folded)) {
    folded = folded
      .normalize('NFD')
      .replace(MARKS, '')
      .normalize('NFC')
      .replace(HAS_PLAIN_FORM, character => PLAIN[character]);
  }
  return folded.replace(EXTRA_SPACE, ' ');
}

/** The place in `text` that became `offset` in `folded`, its folded form. */
export function unfoldOffset(text, folded, offset) {
  const shrinkage = text.length - folded.length;
  let low = Math.max(0, offset + Math.min(0, shrinkage));
  let high = offset + Math.max(0, shrinkage);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
