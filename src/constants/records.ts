/** The `accuracyM` of a position that did not come from a GPS fix. */
export const NO_FIX_ACCURACY_M = -1;
