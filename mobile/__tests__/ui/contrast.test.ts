import { GROUP_COLORS } from '@debei/core/vocabulary';
import { tones } from '@/theme/colors';
import { categoryMotifs } from '@/theme/motifs';
import { themes } from '@/theme/themes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsBelow = (least, fronts, backs) =>
  fronts
    .flatMap((front) => backs.map((back) => [front, back]))
    .filter((pair) => !(contrast(pair) >= least));

describe.each(Object.values(themes))('the $scheme scheme', ({ colors, groupColor }) => {
  const { ground, surface, ink, softInk, accent, positive, danger } = colors;
  const groups = Object.values(GROUP_COLORS);

  test('text reads on the ground and on cards', () => {
    expect(pairsBelow(4.5, [ink, softInk, accent, positive, danger], [ground, surface])).toEqual(
      [],
    );
  });

  test.each(Object.values(tones))('text reads on $fill', ({ text, fill }) => {
    expect(pairsBelow(4.5, [colors[text], ink, softInk], [colors[fill]])).toEqual([]);
  });

  test('text reads on solid fills and avatars', () => {
    expect(
      pairsBelow(
        4.5,
        [colors.onAccent],
        [accent, positive, danger, ink, ...groups.map(groupColor)],
      ),
    ).toEqual([]);
    expect(pairsBelow(4.5, [colors.onArtwork], groups)).toEqual([]);
  });

  test('a button’s outline shows on a card', () => {
    expect(pairsBelow(1.4, [colors.line], [surface])).toEqual([]);
  });

  test('calendar colours and the icons of pins stand out', () => {
    const pins = Object.values(categoryMotifs).map(({ gradient }) => gradient[0]);
    expect(pairsBelow(3, [colors.grey, ...groups.map(groupColor)], [ground, surface])).toEqual([]);
    expect(pairsBelow(3, [colors.onArtwork], pins)).toEqual([]);
  });
});
