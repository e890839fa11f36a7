import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { GUTTER, MAX_WIDTH } from '../../../theme/metrics';
import { useTextScale } from '../../../theme/textScale';
import { lineHeightOf } from '../../../theme/type';
import { TILE_SIZE } from '../components/InitialTile';

export const CARD_GAP = 10;
export const CARD_PADDING = 14;
export const TILE_GAP = 12;

const FRAME = 2 * (CARD_PADDING + 1);

// At the standard text size: a phone number beside a date, and a Latin letter.
const PHONE_AND_DATE_WIDTH = 225;
const LETTER_WIDTH = 7.5;

// Past this the words need the tile's room.
const LARGEST_SCALE_WITH_TILE = 1.5;

/**
 * The shape of a card for this window and text size. All cards have the same
 * height, so the list can jump to any of 10,000 without measuring them.
 */
export function useCardLayout() {
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  return useMemo(() => {
    const hasTile = scale <= LARGEST_SCALE_WITH_TILE;
    const inside = Math.min(width, MAX_WIDTH) - 2 * GUTTER - FRAME;
    const textWidth = (inside - (hasTile ? TILE_SIZE + TILE_GAP : 0)) / scale;
    const isDateBelow = textWidth < PHONE_AND_DATE_WIDTH;
    const lines =
      lineHeightOf('strong') +
      2 * lineHeightOf('small') +
      (isDateBelow ? lineHeightOf('caption') : 0);
    return {
      hasTile,
      isDateBelow,
      height: Math.ceil(lines * scale) + FRAME,
      room: Math.floor(textWidth / LETTER_WIDTH),
    };
  }, [width, scale]);
}
