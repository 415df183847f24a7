const GROUND = '#141518';
const CLOCK = '#F4F2EC';
const WAVES = '#FF6B1A';

/** An arc round the clock's centre, `spread` degrees either side of `towards` (0 is to the right, -90 is up). */
function arc(radius: number, towards: number, spread: number): string {
  const [from, to] = [towards - spread, towards + spread].map((degrees) =>
    [Math.cos, Math.sin].map((axis) => (radius * axis((degrees * Math.PI) / 180)).toFixed(2)).join(' '),
  );
  return `M${from}A${radius} ${radius} 0 0 1 ${to}`;
}

/** An alarm clock whose right side opens into the waves of a tag. It fits a circle of radius 32 round the origin. */
function mark(clock: string, waves: string): string {
  const face = arc(19, -115, 65) + arc(19, 115, 65);
  const bells = arc(26.5, -122, 13) + arc(26.5, -58, 13);
  return `<g transform="translate(-3 1)" fill="none" stroke-width="4.4" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="${clock}" d="${face}${bells}M0-10.5V0L-6.5 6.5M-10.5 16.5-14.5 22.5M10.5 16.5 14.5 22.5"/>
    <path stroke="${waves}" d="${arc(12, 0, 26)}${arc(20.5, 0, 26)}${arc(29, 0, 26)}"/>
  </g>`;
}

const svg = (side: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${body}</svg>\n`;

const tile = (side: number, corner: number): string =>
  svg(
    side,
    `<rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" rx="${corner}" fill="${GROUND}"/>${mark(CLOCK, WAVES)}`,
  );

export const FAVICON = tile(72, 16);

// An adaptive icon is 108 units wide, and launchers keep the middle 66. A maskable web icon keeps the middle 80%.
export const PICTURES: Record<string, { pixels: number; svg: string }> = {
  'web-192': { pixels: 192, svg: tile(80, 18) },
  'web-512': { pixels: 512, svg: tile(80, 18) },
  'web-maskable': { pixels: 512, svg: tile(90, 0) },
  icon: { pixels: 1024, svg: tile(84, 0) },
  'adaptive-foreground': { pixels: 432, svg: svg(120, mark(CLOCK, WAVES)) },
  monochrome: { pixels: 432, svg: svg(120, mark('#FFF', '#FFF')) },
  notification: { pixels: 96, svg: svg(64, mark('#FFF', '#FFF')) },
  splash: { pixels: 768, svg: svg(108, mark(CLOCK, WAVES)) },
};
