// Calibri's widths from space to tilde, in hundredths of the font size.
const ASCII_WIDTHS = [
  23, 33, 41, 50, 51, 72, 69, 23, 31, 31, 50, 50, 25, 31, 26, 39, 51, 51, 51,
  51, 51, 51, 51, 51, 51, 51, 27, 27, 50, 50, 50, 47, 90, 58, 55, 54, 62, 49,
  46, 64, 63, 26, 32, 52, 43, 86, 65, 67, 52, 68, 55, 46, 49, 65, 57, 89, 52,
  49, 47, 31, 39, 31, 50, 50, 30, 48, 53, 43, 53, 50, 31, 48, 53, 23, 24, 46,
  23, 80, 53, 53, 53, 53, 35, 40, 34, 53, 46, 72, 44, 46, 40, 32, 47, 32, 50,
];

/** By UTF-16 unit. Hangul, and anything unknown, is as wide as it is high. */
const WIDTHS = new Uint8Array(0x10000)
  .fill(100)
  .fill(90, 0xa0, 0x530) // accented Latin, Greek and Cyrillic, at their widest
  .fill(140, 0x2190, 0x2c00) // symbols that may be drawn as emoji
  .fill(140, 0xd800, 0xdc00) // emoji, on the first of their two units
  .fill(0, 0xdc00, 0xe000)
  .fill(0, 0x300, 0x370) // accents
  .fill(0, 0x1160, 0x1200) // vowels and finals of decomposed Hangul
  .fill(0, 0x200b, 0x2010) // joiners and direction marks
  .fill(0, 0xfe00, 0xfe10); // variation selectors
WIDTHS.set(ASCII_WIDTHS, 32);

const LINE_BREAK = 10;
const SPACE = 32;

/**
 * Wraps text as a spreadsheet does, in lines of `room` hundredths of the font
 * size. Gives the number of `lines`, up to `maxLines`, and the `end` of the
 * text that they hold.
 */
export function wrap(text, room, maxLines) {
  let lines = 1;
  let used = 0;
  let wordStart = 0;
  let usedBeforeWord = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    used += WIDTHS[code];
    if (code === SPACE) {
      wordStart = index + 1;
      usedBeforeWord = used;
    } else if (code === LINE_BREAK || used > room) {
      // The next line starts after a break, with the word, or inside a word
      // that is longer than a line. Measuring starts again from there.
      if (code === LINE_BREAK) {
        wordStart = index + 1;
      } else if (usedBeforeWord === 0) {
        wordStart = index;
      }
      if (lines === maxLines) {
        return { lines, end: wordStart };
      }
      lines++;
      used = 0;
      usedBeforeWord = 0;
      index = wordStart - 1;
    }
  }
  return { lines, end: text.length };
}
