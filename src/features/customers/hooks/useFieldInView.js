import { useRef } from 'react';

// Covers the card's padding above the first field.
const MARGIN = 16;

/**
 * Keeps the focused field inside the scroll view as the keyboard opens and as
 * the field grows. The fields' parent must be at the top of the content.
 */
export function useFieldInView() {
  const scrollView = useRef(null);
  const view = useRef({ offset: 0, height: 0, focused: null, frames: {} });

  function reveal() {
    const { offset, height, focused, frames } = view.current;
    const frame = frames[focused];
    if (!frame || height === 0) {
      return;
    }
    // If the field is taller than the view its end wins, where typing happens.
    const y = Math.max(
      0,
      Math.min(offset, frame.y - MARGIN),
      frame.y + frame.height + MARGIN - height,
    );
    if (y !== offset) {
      scrollView.current.scrollTo({ y, animated: false });
    }
  }

  return {
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        view.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        view.current.height = nativeEvent.layout.height;
        reveal();
      },
    },
    placeField(field, frame) {
      view.current.frames[field] = frame;
      reveal();
    },
    followField(field) {
      view.current.focused = field;
      reveal();
    },
  };
}
