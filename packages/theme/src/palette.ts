/** Raw colours. Screens use the roles in `colors.ts`, never these. */
export const palette = {
  white: '#FFFFFF',
  mist: { 50: '#F4F6F8', 100: '#E4E8ED', 200: '#C8D0D8' },
  ink: {
    200: '#9AA8BB',
    300: '#8493A9',
    400: '#586882',
    500: '#334463',
    600: '#243049',
    700: '#1A2438',
    800: '#121A2B',
    900: '#0C1220',
    950: '#070B14',
  },
  blue: {
    50: '#E6F2FE',
    400: '#4BA3F4',
    500: '#208AEF',
    700: '#1563C7',
    800: '#124E9E',
    950: '#10294A',
  },
  green: { 50: '#DCFCE7', 400: '#4ADE80', 700: '#137336', 950: '#0F2E22' },
  amber: { 50: '#FEF3C7', 400: '#FBBF24', 700: '#A04A08', 950: '#33270E' },
  red: { 50: '#FEE2E2', 400: '#F98080', 700: '#B91C1C', 950: '#391821' },
} as const;
