import { palette } from './palette';

const { white, mist, ink, blue, green, amber, red } = palette;

/** What a colour says: paid is good, due is a warning, overdue is bad, a draft is neutral. */
export type Tone = 'brand' | 'good' | 'warning' | 'bad' | 'neutral';

export interface Colors extends Record<Tone, string> {
  page: string;
  card: string;
  text: string;
  secondary: string;
  placeholder: string;
  border: string;
  divider: string;
  /** For charts and decoration. It is too light for text. */
  accent: string;
  /** Text on a surface filled with a tone. */
  onFill: string;
  hero: string;
  onHero: string;
  scrim: string;
  /** The pale ground that goes behind each tone. */
  tint: Record<Tone, string>;
}

export const lightColors: Colors = {
  page: mist[50],
  card: white,
  text: ink[900],
  secondary: ink[500],
  placeholder: ink[400],
  border: mist[200],
  divider: mist[100],
  accent: blue[500],
  onFill: white,
  hero: blue[700],
  onHero: white,
  scrim: `${ink[950]}99`,
  brand: blue[700],
  good: green[700],
  warning: amber[700],
  bad: red[700],
  neutral: ink[500],
  tint: { brand: blue[50], good: green[50], warning: amber[50], bad: red[50], neutral: mist[100] },
};

export const darkColors: Colors = {
  page: ink[950],
  card: ink[800],
  text: mist[50],
  secondary: ink[200],
  placeholder: ink[300],
  border: ink[500],
  divider: ink[700],
  accent: blue[400],
  onFill: ink[950],
  hero: blue[800],
  onHero: white,
  scrim: `${ink[950]}CC`,
  brand: blue[400],
  good: green[400],
  warning: amber[400],
  bad: red[400],
  neutral: ink[200],
  tint: {
    brand: blue[950],
    good: green[950],
    warning: amber[950],
    bad: red[950],
    neutral: ink[600],
  },
};
