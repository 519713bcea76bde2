/** Past one of these comes a quick refusal that names it. */
export const LIMITS = {
  documentLines: 1000,
  /** ₹1,000 crore, in paise. */
  amount: 1_000_000_000_000,
  /** A hundred crore units, in thousandths. */
  quantity: 1_000_000_000_000,
  pushChanges: 500,
  pushBytes: 5 * 1024 * 1024,
  mediaBytes: 1024 * 1024,
  importBytes: 20 * 1024 * 1024,
  importRows: 100_000,
} as const;
