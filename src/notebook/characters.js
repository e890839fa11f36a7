// A flag, or a code point with the marks, jamo and joined emoji that follow it.
// Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u1160-\u11ff]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

/** The text as a reader counts characters, so that none is cut in two. */
export const charactersOf = text => text.match(CHARACTER) ?? [];
