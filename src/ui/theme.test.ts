import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contrast, legible } from './contrast';
import { createTheme, DEFAULT_COLORS } from './theme';
import { TONES } from './tones';

const hex = fc.integer({ min: 0, max: 0xffffff }).map((n) => `#${n.toString(16).padStart(6, '0')}`);
const userColors = fc.record({ themeColor: hex, nameColor: hex, daysColor: hex, timeColor: hex, ampmColor: hex });

describe('legible', () => {
  it('leaves a colour alone when it already reads', () => {
    expect(legible('#0055aa', ['#ffffff'])).toBe('#0055aa');
  });

  it('darkens yellow on white only as far as it must, and keeps it yellow', () => {
    const drawn = legible('#ffff00', ['#ffffff']);
    expect(drawn).toMatch(/^#(..)\1(00)$/);
    expect(contrast(drawn, '#ffffff')).toBeGreaterThanOrEqual(4.5);
    expect(contrast(drawn, '#ffffff')).toBeLessThan(5);
  });

  it('draws a transparent colour solid', () => {
    expect(legible('#0055aa10', ['#ffffff'])).toBe('#0055aa');
  });
});

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['night', 7],
] as const)('the %s theme', (scheme, ratio) => {
  it(`draws every word at ${ratio}:1 on every ground, whatever the user chose`, () => {
    fc.assert(
      fc.property(userColors, (user) => {
        const { colors } = createTheme(scheme, user);
        for (const ink of [
          'text',
          'muted',
          'danger',
          'warning',
          'success',
          'accentText',
          'name',
          'days',
          'time',
          'ampm',
        ] as const) {
          for (const ground of [colors.ground, colors.card, colors.well]) {
            expect(contrast(colors[ink], ground), ink).toBeGreaterThanOrEqual(ratio);
          }
        }
        for (const { ink, fill } of Object.values(TONES)) {
          expect(contrast(colors[ink], colors[fill]), ink).toBeGreaterThanOrEqual(4.5);
        }
        expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(ratio);
        expect(contrast(colors.accentOnInverse, colors.inverse)).toBeGreaterThanOrEqual(4.5);
        expect(contrast(colors.accent, colors.card)).toBeGreaterThanOrEqual(3);
      }),
      { examples: [[DEFAULT_COLORS]] },
    );
  });

  it('draws a default colour, in either letter case, in its own ink', () => {
    const { colors } = createTheme(scheme, { ...DEFAULT_COLORS, timeColor: DEFAULT_COLORS.timeColor.toLowerCase() });
    expect([colors.time, colors.name, colors.ampm]).toEqual([colors.text, colors.text, colors.muted]);
  });
});
