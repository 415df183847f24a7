export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 4, card: 6, sheet: 12, round: 999 } as const;

export const size = {
  target: 48,
  icon: 24,
  row: 56,
  fab: 64,
  /** The button, its margin and a gap: what the end of a list leaves free. */
  fabClearance: 96,
  /** The widest that a screen's content or a sheet grows. */
  content: 600,
  dialog: 400,
} as const;

export const duration = { quick: 120, enter: 200 } as const;

export const opacity = { hovered: 0.06, pressed: 0.14, disabled: 0.4 } as const;
