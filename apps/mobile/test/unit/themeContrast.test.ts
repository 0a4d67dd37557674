import { BUTTON_COLORS } from '../../src/ui/buttonColors';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/theme';

const TEXT_COLOR_NAMES = ['text', 'secondaryText', 'accent', 'danger'];
const BACKGROUND_COLOR_NAMES = ['background', 'surface', 'fill', 'accentFill', 'dangerFill'];
const COLOR_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((foreground) =>
    BACKGROUND_COLOR_NAMES.map((background) => ({ foreground, background })),
  ),
  ...Object.values(BUTTON_COLORS).filter(({ background }) => background),
];

/** As WCAG 2 defines it, for a color in the form #RRGGBB. */
function getRelativeLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('measures %s on white as %d:1', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  { theme: 'light', colors: LIGHT_COLORS },
  { theme: 'dark', colors: DARK_COLORS },
])('$theme theme', ({ colors }) => {
  test.each(COLOR_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5:1',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
