import { THEMES } from './themes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter(([foreground, background]) => getContrast(foreground, background) < 4.5);
}

describe.each(Object.values(THEMES))('the $name theme reaches a contrast of 4.5', (theme) => {
  const { colors, tones, dialGradients } = theme;
  const accents = [colors.focusAccent, colors.breakAccent, colors.error];

  test('for every text colour on every surface', () => {
    const surfaces = [colors.background, colors.card, colors.inputBackground];
    expect(findLowContrastPairs([colors.text, colors.textSecondary, ...accents], surfaces)).toEqual(
      [],
    );
  });

  test.each(Object.entries(tones))('for text on the %s tint', (_name, { color, tint }) => {
    expect(findLowContrastPairs([color, colors.text, colors.textSecondary], [tint])).toEqual([]);
  });

  test('for the label of a filled button', () => {
    expect(findLowContrastPairs([colors.onAccent], accents)).toEqual([]);
  });

  test('for white digits on the dark and middle stops of the dial', () => {
    const stops = Object.values(dialGradients).flatMap((gradient) => gradient.slice(0, 2));
    expect(findLowContrastPairs(['#FFFFFF'], stops)).toEqual([]);
  });
});
