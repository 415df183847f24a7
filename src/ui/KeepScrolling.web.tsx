import type { ReactNode } from 'react';

// gesture-handler 3.3 forgets a detector's `touchAction` whenever it configures the gesture, and writes "none" inline.
const RULES = `.keep-scrolling { display: contents }
.keep-scrolling [style*="touch-action"] { touch-action: pan-y pinch-zoom !important }`;

export function KeepScrolling({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="keep-scrolling">
      {/* React hoists this into the head, once. */}
      <style href="keep-scrolling" precedence="default">
        {RULES}
      </style>
      {children}
    </div>
  );
}
