// The error type for a problem that the user can fix.

/** `runCommand` prints its message, which names the input, without a stack. */
export class InputError extends Error {}
