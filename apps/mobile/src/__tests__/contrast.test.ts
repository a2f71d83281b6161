import { THEMES } from "@/styles/theme";

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const share = parseInt(digits, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const each = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

// Axe gives no verdict on texts that overlap, such as an input and its label.
test.each(["light", "dark"])("every %s text colour meets WCAG AA on its grounds", (name) => {
  const { colors, lists } = THEMES[name];
  const plain = [colors.onSurface, colors.onSurfaceVariant, colors.primary];
  const pairs = [
    ...each([...plain, colors.outline, colors.error], [colors.background, colors.surface]),
    ...each(plain, [colors.surfaceVariant, colors.primaryContainer]),
    ...each([colors.inverseOnSurface, colors.inversePrimary], [colors.inverseSurface]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimaryContainer, colors.primaryContainer],
    [colors.onError, colors.error],
    [colors.onErrorContainer, colors.errorContainer],
    ...Object.values(lists).flatMap(({ ink, page, tint, badge }) => [
      ...each([...plain, ink], [page, tint]),
      ...each([ink], [badge, colors.surface]),
    ]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
