// What Home shows. It has an entry of its own so that the app starts without loading the reports.
export { changedFilings } from '../filing/changed-filings';
export { periodText } from '../table';
export { getSalesTrend, type SalesTrend } from '../trade/daily';
