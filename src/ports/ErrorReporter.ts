/** Records an unexpected error in the on-device crash log. Never throws. */
export type ErrorReporter = (error: unknown) => void;
