import { textSize } from './textScale';

const REGULAR = 'Pretendard-Regular';
const BOLD = 'Pretendard-Bold';

export const FONT_FILES = {
  [REGULAR]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [BOLD]: require('../../assets/fonts/Pretendard-Bold.otf'),
};

/** Font, size and line height, at the standard text size. */
const SCALE = {
  title: [BOLD, 20, 28],
  strong: [BOLD, 16, 22],
  body: [REGULAR, 16, 24],
  small: [REGULAR, 14, 20],
  smallStrong: [BOLD, 14, 20],
  label: [BOLD, 12, 18],
  caption: [REGULAR, 12, 18],
};

export const TYPE = Object.fromEntries(
  Object.entries(SCALE).map(([variant, [fontFamily, size, line]]) => [
    variant,
    { fontFamily, fontSize: textSize(size), lineHeight: textSize(line) },
  ]),
);

export const lineHeightOf = variant => SCALE[variant][2];
