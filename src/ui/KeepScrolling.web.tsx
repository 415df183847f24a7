import { useRef, type MouseEvent, type ReactNode } from 'react';

// gesture-handler 3.3 forgets a detector's `touchAction` whenever it configures the gesture, and writes "none" inline.
const RULES = `.keep-scrolling { display: contents }
.keep-scrolling [style*="touch-action"] { touch-action: pan-y pinch-zoom !important }`;

/** A mouse that has moved this far sideways was dragging, though the browser still sends a click. */
const DRAG = 10;

export function KeepScrolling({ children }: { children: ReactNode }): ReactNode {
  const downAt = useRef(0);
  const dropDrag = (event: MouseEvent): void => {
    // A click by keyboard or screen reader has no `detail`, and no place.
    if (event.detail > 0 && Math.abs(event.clientX - downAt.current) >= DRAG) event.stopPropagation();
  };
  return (
    <div
      className="keep-scrolling"
      onMouseDownCapture={({ clientX }) => (downAt.current = clientX)}
      onClickCapture={dropDrag}
    >
      {/* React hoists this into the head, once. */}
      <style href="keep-scrolling" precedence="default">
        {RULES}
      </style>
      {children}
    </div>
  );
}
