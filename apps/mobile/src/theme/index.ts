export * from '@bahi/theme';

export * from './ThemeProvider';
export * from './tokens';
