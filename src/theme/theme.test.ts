import Color from 'color';

import { darkTheme, lightTheme } from './theme';

const MIN_AA_CONTRAST = 4.5;

function combineColors(textColors, backgrounds) {
  return textColors.flatMap((text) => backgrounds.map((background) => [text, background]));
}

function listTextPairs({ colors, tones, chart, map }) {
  const toneList = Object.values(tones);
  return [
    ...combineColors(
      [
        colors.onSurface,
        colors.onSurfaceVariant,
        colors.primary,
        colors.error,
        ...toneList.map((tone) => tone.text),
      ],
      [
        colors.background,
        colors.surface,
        colors.surfaceVariant,
        colors.selected,
        colors.elevation.level2,
      ],
    ),
    ...combineColors(
      [colors.onBrand, colors.onBrandVariant, colors.accent],
      [colors.brand, colors.brandRaised, colors.brandDeep],
    ),
    ...combineColors([colors.inverseOnSurface, colors.inversePrimary], [colors.inverseSurface]),
    ...combineColors([colors.onScore], [colors.scoreUnderPar, colors.scoreOverPar]),
    ...toneList.map((tone) => [tone.text, tone.tint]),
    ...toneList.map((tone) => [tone.onSolid, tone.solid]),
    ...chart.heat.map((step) => [step.text, step.fill]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimaryContainer, colors.primaryContainer],
    [colors.onAccent, colors.accent],
    [map.onLabel, map.label],
  ];
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('meets WCAG AA for every text colour of the %s theme', (_name, theme) => {
  const failingPairs = listTextPairs(theme).filter(
    ([text, background]) => Color(text).contrast(Color(background)) < MIN_AA_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
