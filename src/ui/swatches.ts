/** The colours on offer before a hex value. Each sits mid-way in lightness, so it needs little adjusting in either theme. */
export const SWATCHES = [
  { label: 'Red', color: '#F2453D' },
  { label: 'Amber', color: '#FFB000' },
  { label: 'Lime', color: '#9BCB2F' },
  { label: 'Green', color: '#22B66E' },
  { label: 'Teal', color: '#12B5B0' },
  { label: 'Sky', color: '#38A8F5' },
  { label: 'Blue', color: '#4A74FF' },
  { label: 'Violet', color: '#9A6BFF' },
  { label: 'Pink', color: '#F45FA8' },
] as const;
