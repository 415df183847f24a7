import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';

interface Props {
  /** Puts every sheet and dialog out of sight, without closing it. */
  hidden: boolean;
  /** What must show over the topmost one. On Android each is a window of its own, which nothing else can cover. */
  floating: ReactNode;
}

interface Overlays extends Props {
  open: string[];
  setOpen: (change: (open: string[]) => string[]) => void;
}

const OverlayContext = createContext<Overlays>({ hidden: false, floating: null, open: [], setOpen: () => {} });

export function OverlayProvider({ hidden, floating, children }: Props & { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<string[]>([]);
  return <OverlayContext value={{ hidden, floating, open, setOpen }}>{children}</OverlayContext>;
}

/** Counts the caller as an open overlay, unless it is `away` for now. */
export function useOverlay(away: boolean): Props {
  const id = useId();
  const { hidden, floating, open, setOpen } = useContext(OverlayContext);
  useEffect(() => {
    if (away) return;
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [away, id, setOpen]);
  return { hidden: hidden || away, floating: open.at(-1) === id && floating };
}

/** Whether a sheet, a dialog or whatever hid them lies over the screens. */
export function useIsCovered(): boolean {
  const { hidden, open } = useContext(OverlayContext);
  return hidden || open.length > 0;
}
