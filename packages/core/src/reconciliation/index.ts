export * from './choices';
export * from './lines';
export {
  confirmSureMatches,
  hasUnlikelyCharges,
  ignoreLine,
  matchLine,
  type MatchSum,
  reopenLine,
  sumMatch,
} from './matching';
export * from './new-entry';
export { type MoneyPosting, periodCovering } from './postings';
