import { COLORS, COVER_COLORS, COVER_TEXT_COLOR } from './colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s scheme', scheme => {
  const colors = COLORS[scheme];
  const backgrounds = [
    'background',
    'surface',
    'surfaceMuted',
    'primaryContainer',
    'streakContainer',
  ];

  test.each(['text', 'textSecondary', 'primary', 'streak', 'error'])(
    '%s has 4.5:1 contrast on every background',
    name => {
      const contrasts = backgrounds.map(background =>
        getContrast(colors[name], colors[background]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['primary', 'error'])(
    'onPrimary has 4.5:1 contrast on %s',
    name => {
      expect(
        getContrast(colors.onPrimary, colors[name]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test.each(COVER_COLORS)('cover text has 4.5:1 contrast on %s', color => {
  expect(getContrast(COVER_TEXT_COLOR, color)).toBeGreaterThanOrEqual(4.5);
});
