import { useWindowDimensions } from 'react-native';

/** A text size that follows the system's setting, as phones do unasked. */
export const textSize = points => points;

/** 1 at the standard text size, 2 at 200%. */
export const useTextScale = () => useWindowDimensions().fontScale;
