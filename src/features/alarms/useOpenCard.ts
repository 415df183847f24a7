import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type LayoutChangeEvent } from 'react-native';

import { space } from '@/ui/tokens';

interface OpenCard {
  listRef: RefObject<FlashListRef<string> | null>;
  openId: string | null;
  /** Opens or closes a card where it stands. */
  toggle: (id: string) => void;
  /** Opens a card at the top of the screen. */
  reveal: (id: string) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

interface Opened {
  id: string;
  /** How far below the top of the screen to put it. Without one the list is left alone. */
  top?: number;
}

/** Which card is open, and the scrolling that keeps it from moving under the finger. */
export function useOpenCard(requestedId: string | undefined): OpenCard {
  const listRef = useRef<FlashListRef<string>>(null);
  const [opened, setOpened] = useState<Opened | null>(null);
  const reveal = useCallback((id: string) => setOpened({ id, top: space.sm }), []);

  const [answeredId, setAnsweredId] = useState<string>();
  if (requestedId !== answeredId) {
    setAnsweredId(requestedId);
    if (requestedId) reveal(requestedId);
  }

  const toggle = useCallback((id: string) => {
    const top = topOf(listRef.current, id);
    // A card that closes above it would otherwise pull it up by a screen's height.
    setOpened((before) => (before?.id === id ? null : { id, top: before ? top : undefined }));
  }, []);

  useEffect(() => {
    if (opened?.top === undefined) return;
    const { id, top } = opened;
    // The list measures a new or resized card within the frame.
    const frame = requestAnimationFrame(() => listRef.current?.scrollToItem({ item: id, viewOffset: -top }));
    return () => cancelAnimationFrame(frame);
  }, [opened]);

  const headerHeight = useRef(0);
  const onHeaderLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const growth = layout.height - headerHeight.current;
    headerHeight.current = layout.height;
    const offset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    // An edit can bring a warning into the header. Browsers make up for that themselves.
    if (offset > 0 && Platform.OS !== 'web') listRef.current?.scrollToOffset({ offset: offset + growth });
  }, []);

  return { listRef, openId: opened?.id ?? null, toggle, reveal, onHeaderLayout };
}

function topOf(list: FlashListRef<string> | null, id: string): number | undefined {
  const layout = list?.getLayout(list.props.data?.indexOf(id) ?? 0);
  return list && layout ? layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset() : undefined;
}
