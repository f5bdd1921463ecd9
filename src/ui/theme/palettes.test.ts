import { PALETTES } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio. */
function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['canvas', 'card', 'well'];

describe.each(Object.entries(PALETTES))('the %s palette', (look, palette) => {
  const worst = (inks, surfaces) =>
    Math.min(
      ...inks.flatMap((ink) => surfaces.map((surface) => contrast(palette[ink], palette[surface]))),
    );

  it('has body text at 7:1, or 4.5:1 at night', () => {
    expect(worst(['text'], SURFACES)).toBeGreaterThanOrEqual(look === 'night' ? 4.5 : 7);
  });

  it('has other text at 4.5:1', () => {
    expect(
      worst(['textSoft', 'action', 'reached', 'caution', 'danger'], SURFACES),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has text on fills at 4.5:1', () => {
    expect(worst(['onFill'], ['action', 'reached', 'danger'])).toBeGreaterThanOrEqual(4.5);
  });

  it('has text on the highlight at 4.5:1', () => {
    expect(worst(['onHighlight'], ['highlight'])).toBeGreaterThanOrEqual(4.5);
  });

  it('has graphics at 3:1', () => {
    expect(worst(['route', 'border'], SURFACES)).toBeGreaterThanOrEqual(3);
  });
});
