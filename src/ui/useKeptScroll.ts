import { useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

type Scroller = ComponentRef<typeof ScrollView>;

/** Props for a scroll view that comes and goes, so that it returns scrolled as it was. */
export function useKeptScroll(): ScrollViewProps & { ref: RefObject<Scroller | null> } {
  const ref = useRef<Scroller>(null);
  const offset = useRef(0);
  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      // A browser reports the end of a scroll 100 ms late, and as 0 if the view has gone by then.
      if (ref.current) offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: () => ref.current?.scrollTo({ y: offset.current, animated: false }),
  };
}
