import { useState } from 'react';

// Covers the card's padding above the first field.
const MARGIN = 16;

function createFormFocus() {
  const scrollView = { current: null };
  const inputs = {};
  const frames = {};
  let focused = null;
  let offset = 0;
  let height = 0;

  function reveal() {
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
      scrollView.current?.scrollTo({ y, animated: false });
    }
  }

  function follow(field) {
    focused = field;
    reveal();
  }

  return {
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        height = nativeEvent.layout.height;
        reveal();
      },
    },
    attach(field, input) {
      inputs[field] = input;
    },
    place(field, frame) {
      frames[field] = frame;
      reveal();
    },
    follow,
    moveTo(field) {
      inputs[field].focus();
      follow(field);
    },
  };
}

/**
 * Moves the focus between fields, and keeps the focused one in view as the
 * keyboard opens and the field grows. The fields' parent must be at the top of
 * the scroll view's content.
 */
export const useFormFocus = () => useState(createFormFocus)[0];
