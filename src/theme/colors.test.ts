import {
  darkColors,
  lightColors,
  onProjectGradient,
  projectGradients,
  toneRoles,
  type ColorRole,
} from './colors';

const minimumContrast = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: ColorRole[], backgrounds: ColorRole[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const surfaces: ColorRole[] = ['background', 'elevated', 'sunken', 'surface'];
const tones = Object.values(toneRoles);
const rolePairs = [
  ...createPairs(
    ['text', 'textSecondary', 'textTertiary', 'highlight', 'success', 'warning', 'danger'],
    surfaces,
  ),
  ...createPairs(['syntaxKeyword', 'syntaxType', 'syntaxString', 'syntaxNumber', 'syntaxComment'], surfaces),
  ...createPairs(['text', 'textSecondary'], ['thumb', ...tones.map((tone) => tone.background)]),
  ...createPairs(['onPrimary'], ['primary', 'danger', 'highlight']),
  ...tones,
];

test('getContrast returns 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  { scheme: 'light', colors: lightColors },
  { scheme: 'dark', colors: darkColors },
])('$scheme scheme', ({ colors }) => {
  test.each(rolePairs)('$foreground on $background has 4.5:1 contrast', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minimumContrast);
  });
});

test.each(projectGradients.flat())('the avatar initial on %s has 4.5:1 contrast', (background) => {
  expect(getContrast(onProjectGradient, background)).toBeGreaterThanOrEqual(minimumContrast);
});
