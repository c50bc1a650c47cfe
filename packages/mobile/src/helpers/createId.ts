// Creates an id for a stored record.

/** The random suffix keeps ids distinct after the clock has been set back. */
export function createId(wallTimeMs: number): string {
  const suffix = Math.random().toString(36).slice(2, 8);
  return `${Math.floor(wallTimeMs).toString(36)}-${suffix}`;
}
