export const DOUBLE_TAP_INTERVAL_MS = 500;

/** A control that stays locked this long ignores the second tap of a double tap. */
export function waitForDoubleTapInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}
