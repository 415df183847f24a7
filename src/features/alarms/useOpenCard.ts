import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type LayoutChangeEvent } from 'react-native';

import { afterMoment } from '@/ui/afterMoment';
import { space } from '@/ui/tokens';

import { keepReadingOrder } from './readingOrder';

type List = FlashListRef<string>;

interface OpenCard {
  listRef: RefObject<List | null>;
  openId: string | null;
  /** Opens or closes a card where it stands. */
  toggle: (id: string) => void;
  /** Opens a card at the top of the screen. */
  reveal: (id: string) => void;
  /** Leaves the scrolling to the finger. */
  unpin: () => void;
  onListLayout: () => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** The card last opened or closed, and how far below the top of the screen to hold it. */
interface Pin {
  id: string;
  top: number;
  open: boolean;
}

/** The list guesses the heights of cards that it has not drawn. A pin lasts until it has been still for this long. */
const SETTLE_MS = 150;

/** Which card is open, and the scrolling that keeps it from moving under the finger. */
export function useOpenCard(requestedId: string | undefined): OpenCard {
  const listRef = useRef<List>(null);
  const [last, setLast] = useState<Pin | null>(null);
  const reveal = useCallback((id: string) => setLast({ id, top: space.sm, open: true }), []);
  const toggle = useCallback((id: string) => {
    // A card that closes above it would otherwise pull it up by a screen's height.
    const top = (placeOf(listRef.current, id) ?? 0) - offsetOf(listRef.current);
    setLast((before) =>
      // One that is closed from its foot would otherwise end up above the screen.
      before?.open && before.id === id ? { id, top: Math.max(top, 0), open: false } : { id, top, open: true },
    );
  }, []);

  const [answeredId, setAnsweredId] = useState<string>();
  if (requestedId !== answeredId) {
    setAnsweredId(requestedId);
    if (requestedId) reveal(requestedId);
  }

  const pin = useRef<Pin | null>(null);
  const cancelUnpin = useRef(() => {});
  const unpin = useCallback(() => void (pin.current = null), []);
  const onListLayout = useCallback(() => {
    keepReadingOrder(listRef.current?.getScrollableNode());
    if (!pin.current) return;
    hold(listRef.current, pin.current);
    // On Android the scroll view has its new height only from the next frame.
    requestAnimationFrame(() => hold(listRef.current, pin.current));
    cancelUnpin.current();
    // A busy list hears of a long scroll late, and only then corrects its guesses.
    const settle = (): void => {
      cancelUnpin.current = afterMoment(SETTLE_MS, isOnItsWay(listRef.current, pin.current) ? settle : unpin);
    };
    settle();
  }, [unpin]);
  useLayoutEffect(() => {
    pin.current = last;
    onListLayout();
  }, [last, onListLayout]);

  const headerHeight = useRef(0);
  const onHeaderLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const growth = layout.height - headerHeight.current;
    headerHeight.current = layout.height;
    const offset = offsetOf(listRef.current);
    // An edit can bring a warning into the header. Browsers make up for that themselves.
    if (offset > 0 && Platform.OS !== 'web') listRef.current?.scrollToOffset({ offset: offset + growth });
  }, []);

  return { listRef, openId: last?.open ? last.id : null, toggle, reveal, unpin, onListLayout, onHeaderLayout };
}

function hold(list: List | null, pin: Pin | null): void {
  const place = pin && placeOf(list, pin.id);
  if (pin && place !== null) list?.scrollToOffset({ offset: place - pin.top });
}

/** Whether the list has yet to bring the pinned card into view. */
function isOnItsWay(list: List | null, pin: Pin | null): boolean {
  const index = (pin && list?.props.data?.indexOf(pin.id)) ?? -1;
  // A list that has not been laid out throws when asked what is in view.
  if (!list?.getLayout(index)) return false;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index < startIndex || index > endIndex;
}

function offsetOf(list: List | null): number {
  return list?.getAbsoluteLastScrollOffset() ?? 0;
}

/** How far down the list a card starts. */
function placeOf(list: List | null, id: string): number | null {
  const layout = list?.getLayout(list.props.data?.indexOf(id) ?? -1);
  return list && layout ? layout.y + list.getFirstItemOffset() : null;
}
