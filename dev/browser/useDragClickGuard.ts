import { type DOMAttributes, useRef } from 'react';

const MAX_TAP_DISTANCE = 20;

/** A phone cancels a press that becomes a swipe. These handlers do the same for a mouse drag, which ends in a click. */
export function useDragClickGuard(): DOMAttributes<HTMLElement> {
  const startX = useRef(0);
  return {
    onPointerDownCapture(event) {
      startX.current = event.clientX;
    },
    onClickCapture(event) {
      // `detail` is 0 for a click from the keyboard or a script.
      if (event.detail > 0 && Math.abs(event.clientX - startX.current) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
  };
}
