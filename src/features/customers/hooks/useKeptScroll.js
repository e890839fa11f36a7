import { useRef } from 'react';

/**
 * In a browser, a list that is covered while it scrolls reports an offset of 0,
 * and comes back with no cards where it really is. A nudge sets that right.
 */
export function useKeptScroll(scrollTo) {
  const last = useRef({ offset: 0, isLost: false });
  return {
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      last.current =
        layoutMeasurement.height > 0
          ? { offset: contentOffset.y, isLost: false }
          : { ...last.current, isLost: true };
    },
    onLayout({ nativeEvent: { layout } }) {
      if (last.current.isLost && layout.height > 0) {
        scrollTo(last.current.offset - 1);
      }
    },
  };
}
