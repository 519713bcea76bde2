import {
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type VariantColorsResolver,
} from '@mantine/core';

import { type Colors, darkColors, lightColors, palette } from '@bahi/theme';

const { blue, ink, mist } = palette;

/** Lets a component's `color` be a tone, such as `good` or `bad`, in either scheme. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const { color: tone = 'brand', variant } = input;
  const stock = defaultVariantColorsResolver(input);
  if (!(tone in lightColors.tint)) return stock;

  const strong = `var(--${tone})`;
  const pale = `var(--tint-${tone})`;
  const pressed = (ground: string): string => `color-mix(in srgb, ${ground}, var(--text) 10%)`;
  switch (variant) {
    case 'filled':
      return { ...stock, background: strong, hover: pressed(strong), color: 'var(--onFill)' };
    case 'light':
      return { ...stock, background: pale, hover: pressed(pale), color: strong };
    case 'subtle':
      return { ...stock, background: 'transparent', hover: pale, color: strong };
    default:
      return stock;
  }
};

export const theme = createTheme({
  primaryColor: 'brand',
  primaryShade: { light: 7, dark: 4 },
  variantColorResolver,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: 'system-ui, sans-serif',
  headings: {
    fontWeight: '600',
    // A page's title is cut to one line, which must hold the vowel signs above and below it.
    sizes: { h1: { fontSize: '20px', lineHeight: '1.5' }, h2: { fontSize: '16px' } },
  },
  spacing: { xs: '8px', sm: '12px', md: '16px', lg: '24px', xl: '32px' },
  // Below `lg` a window is small. The style sheets name the same width.
  breakpoints: { lg: '80em' },
  defaultRadius: 'md',
  radius: { md: '12px', lg: '16px' },
  colors: {
    brand: [
      blue[50],
      '#D6EBFD',
      '#AED6FB',
      '#7BBCF7',
      blue[400],
      blue[500],
      '#1B78E8',
      blue[700],
      blue[800],
      blue[950],
    ],
    dark: [
      mist[50],
      mist[200],
      ink[200],
      ink[300],
      ink[500],
      ink[600],
      ink[700],
      ink[800],
      ink[900],
      ink[950],
    ],
  },
  components: {
    Checkbox: { defaultProps: { radius: 'sm', iconColor: 'var(--onFill)' } },
    Notification: { defaultProps: { withBorder: true } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    },
  },
});

/** Each colour role as a CSS variable: `var(--page)`, `var(--good)`, `var(--tint-good)`. */
function variablesOf({ tint, ...roles }: Colors): Record<string, string> {
  return Object.fromEntries([
    ...Object.entries(roles).map(([role, color]) => [`--${role}`, color]),
    ...Object.entries(tint).map(([tone, color]) => [`--tint-${tone}`, color]),
    ['--mantine-color-text', roles.text],
    ['--mantine-color-dimmed', roles.secondary],
    ['--mantine-color-placeholder', roles.placeholder],
    ['--mantine-color-error', roles.bad],
  ]);
}

export const colorVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(lightColors),
  dark: variablesOf(darkColors),
});
