import { calculateLogoLayout } from './logoLayout';

function createLogo(overrides) {
  return { width: 720, height: 90, tone: 'light', isOpaque: false, ...overrides };
}

test.each([
  { tone: 'dark', surfaceTone: 'dark', expected: 'fixedLight' },
  { tone: 'light', surfaceTone: 'light', expected: 'brand' },
  { tone: 'dark', surfaceTone: 'light', expected: null },
  { tone: 'light', surfaceTone: 'dark', expected: null },
])(
  'gives a $tone logo on a $surfaceTone surface the background $expected',
  ({ tone, surfaceTone, expected }) => {
    expect(calculateLogoLayout(createLogo({ tone }), 32, surfaceTone).backgroundColor).toBe(
      expected,
    );
  },
);

test('gives an opaque logo no background', () => {
  expect(
    calculateLogoLayout(createLogo({ isOpaque: true }), 32, 'light').backgroundColor,
  ).toBeNull();
});

test('limits the width of a wide logo', () => {
  expect(calculateLogoLayout(createLogo(), 32, 'dark')).toMatchObject({ width: 112, height: 14 });
});

test('fits a square logo and its background into the height', () => {
  const logo = createLogo({ width: 240, height: 240 });

  expect(calculateLogoLayout(logo, 36, 'light')).toMatchObject({ height: 24, padding: 6 });
});
