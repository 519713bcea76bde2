// A folder of its own, so that Home can draw its trend without loading the reports.
export * from './daily-trade';
