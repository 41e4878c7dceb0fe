/** The time that the engine gets while the user types. */
export const LIVE_BUDGET_MS = 2000;
/** The time that the engine gets when the user asks for a result. */
export const COMMIT_BUDGET_MS = 10_000;
