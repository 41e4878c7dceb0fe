/** The timeout of a live evaluation. */
export const LIVE_BUDGET_MS = 2000;
/** The timeout of an evaluation that the user requests explicitly. */
export const COMMIT_BUDGET_MS = 10_000;
