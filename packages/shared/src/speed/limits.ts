// Limits that the parts of the speedometer have in common.

export const KMH_PER_MPS = 3.6;

/** The car counts as standing still below this speed. */
export const STANDSTILL_SPEED_KMH = 5;
export const STANDSTILL_SPEED_MPS = STANDSTILL_SPEED_KMH / KMH_PER_MPS;

/** 252 km/h. A higher speed, reported or derived, is a receiver error. */
export const MAX_SPEED_MPS = 70;

/** The speed is unknown once its fix is this old. */
export const FIX_TIMEOUT_MS = 5000;

/** A displacement within this multiple of the accuracy may be drift. */
export const DRIFT_ACCURACY_MULTIPLE = 2;
