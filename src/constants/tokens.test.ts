import { type ColorName, COLORS, GRADIENTS } from './tokens';

type Rgb = number[];

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TONES: ColorName[] = ['primary', 'secondary', 'accent', 'critical', 'caution', 'live'];
const TINTS_BY_TONE = {
  secondary: 'track',
  accent: 'accentSoft',
  critical: 'criticalSoft',
  caution: 'cautionSoft',
  live: 'liveSoft',
} as const;
/** Each stack lists its layers from the bottom. The glows are the extremes of a screen's background. */
const SURFACE_STACKS = (['background', 'violetGlow', 'blueGlow', 'solid'] as const).flatMap(
  (base): ColorName[][] => [[base], [base, 'surface']],
);

/** `color` is `#rrggbb` or `rgba(r, g, b, a)`. */
function compositeColor(backdrop: Rgb, color: string): Rgb {
  const [red, green, blue, alpha = 1] = color.startsWith('#')
    ? color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16))
    : color.match(/[\d.]+/g)!.map(Number);
  return [red, green, blue].map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
}

/** The relative luminance of WCAG 2. */
function getLuminance(layers: string[]): number {
  const [red, green, blue] = layers
    .reduce(compositeColor, [0, 0, 0])
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, layers: string[]): number {
  const luminances = [getLuminance([textColor]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_, colors) => {
  function findLowContrasts(tone: ColorName, stacks: ColorName[][]) {
    return stacks
      .map((stack) => ({
        surface: stack.join(' + '),
        contrast: getContrast(
          colors[tone],
          stack.map((name) => colors[name]),
        ),
      }))
      .filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST);
  }

  it.each(TEXT_TONES)('keeps %s text readable on screens, cards and sheets', (tone) => {
    expect(findLowContrasts(tone, SURFACE_STACKS)).toEqual([]);
  });

  it.each(Object.entries(TINTS_BY_TONE))('keeps %s text readable on its %s tint', (tone, tint) => {
    const stacks = SURFACE_STACKS.map((stack) => [...stack, tint]);

    expect(findLowContrasts(tone as ColorName, stacks)).toEqual([]);
  });

  it.each(TEXT_TONES)('keeps %s text readable on glass over any map colour', (tone) => {
    const contrasts = ['#000000', '#ffffff'].map((mapColor) =>
      getContrast(colors[tone], [mapColor, colors.glass]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('keeps inverse text readable on buttons and toasts', () => {
    const contrasts = [colors.brand, colors.toast, ...GRADIENTS.button].map((fill) =>
      getContrast(colors.inverse, [fill]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
