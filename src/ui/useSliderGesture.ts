import { useRef, useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

/** A swipeable parent needs 10 px, so the slider has won by then. */
const CLAIM = 2;
/** By this distance a drag shows whether it is a slide or a scroll. */
const DECIDE = 8;

interface SliderGesture {
  gesture: ReturnType<typeof useCompetingGestures>;
  /** Where the finger is, while it slides. */
  dragX: number | null;
}

export function useSliderGesture(enabled: boolean, onRelease: (x: number, slid: boolean) => void): SliderGesture {
  const [dragX, setDragX] = useState<number | null>(null);
  const touch = useRef({ x: 0, y: 0, kind: 'tap' });

  const follow = ({ x, y }: { x: number; y: number }): void => {
    const across = Math.abs(x - touch.current.x);
    const down = Math.abs(y - touch.current.y);
    if (touch.current.kind === 'tap' && Math.max(across, down) >= DECIDE) {
      touch.current.kind = across > down ? 'slide' : 'scroll';
    }
    if (touch.current.kind === 'slide') setDragX(x);
  };
  const pan = usePanGesture({
    enabled,
    runOnJS: true,
    activeOffsetX: [-CLAIM, CLAIM],
    onBegin: ({ x, y }) => {
      touch.current = { x, y, kind: 'tap' };
    },
    onActivate: follow,
    onUpdate: follow,
    onDeactivate: ({ x, canceled }) => {
      if (!canceled && touch.current.kind !== 'scroll') onRelease(x, touch.current.kind === 'slide');
      setDragX(null);
    },
  });
  const tap = useTapGesture({
    enabled,
    runOnJS: true,
    maxDistance: DECIDE,
    onActivate: ({ x }) => onRelease(x, false),
  });
  return { gesture: useCompetingGestures(pan, tap), dragX };
}
