const dark = {
  ground: '#141518',
  card: '#202226',
  well: '#2D3035',
  line: '#363940',
  outline: '#858991',
  text: '#F4F2EC',
  muted: '#ABAEB4',
  danger: '#FF9A94',
  dangerSoft: '#42211F',
  warning: '#FFD15C',
  warningSoft: '#3A2F12',
  success: '#7FD9A0',
  // A white snackbar would dazzle someone setting an alarm in the dark.
  inverse: '#43474F',
  onInverse: '#F4F2EC',
  scrim: '#000000B3',
};

export type Palette = typeof dark;

const light: Palette = {
  ground: '#ECEBE6',
  card: '#FFFFFF',
  well: '#F1F0EB',
  line: '#D9D8D2',
  outline: '#787B81',
  text: '#17181B',
  muted: '#595C63',
  danger: '#B3202A',
  dangerSoft: '#FCE4E2',
  warning: '#6F4E00',
  warningSoft: '#FFEDB8',
  success: '#17693A',
  inverse: '#202226',
  onInverse: '#F4F2EC',
  scrim: '#14151899',
};

/** Near-black, whatever the system says: the ringing screens and the board above the list. */
const night: Palette = {
  ...dark,
  ground: '#060607',
  card: '#17181B',
  well: '#222428',
  line: '#2D3035',
  muted: '#B9BCC2',
};

export const palettes = { light, dark, night };

export type Scheme = keyof typeof palettes;
