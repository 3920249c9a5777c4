import {THEMES} from '../../stylesheets/themes';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const STATE_COLORS = ['accent', 'success', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...['background', 'surface', 'raisedSurface'].flatMap(fill =>
    ['text', 'secondaryText', ...STATE_COLORS].map(text => [text, fill]),
  ),
  ...STATE_COLORS.map(fill => ['onAccent', fill]),
  ['onNavigationBar', 'navigationBar'],
  ['onNavigationBarMuted', 'navigationBar'],
];

test.each(Object.values(THEMES))(
  'all text in the $name theme has a contrast of 4.5',
  ({colors}) => {
    expect(
      COLOR_PAIRS.filter(
        ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
      ),
    ).toEqual([]);
  },
);
