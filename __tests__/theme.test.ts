import {colors, medalColors} from '../src/theme';

// axe cannot judge text on a gradient or inside a drawing, so the pairs in use are checked here, by WCAG's formula.
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.substr(1 + 2 * index, 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const contrast = (ink, ground) =>
  Math.max(
    luminance(ink) / luminance(ground),
    luminance(ground) / luminance(ink),
  );

const LIGHT_GROUNDS = [...colors.gradient, colors.card, colors.tintedCard];

test.each(
  Object.entries({
    text: [
      ...LIGHT_GROUNDS,
      colors.chosen,
      colors.chosenTint,
      colors.track,
      colors.wizard,
      ...Object.values(medalColors),
    ],
    secondaryText: LIGHT_GROUNDS,
    primary: [...LIGHT_GROUNDS, colors.track, colors.chosenTint],
    error: [...LIGHT_GROUNDS, colors.errorTint],
    success: [...LIGHT_GROUNDS, colors.successTint],
    placeholder: [colors.card],
    tabIcon: [colors.tabBar, colors.card],
    onPrimary: [colors.primary, colors.darkCard, colors.error, colors.success],
  }),
)('%s has a contrast of 4.5 on every ground it is used on', (ink, grounds) => {
  expect(grounds.filter(ground => contrast(colors[ink], ground) < 4.5)).toEqual(
    [],
  );
});
