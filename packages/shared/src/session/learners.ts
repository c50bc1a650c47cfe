// Learner names. Spellings that differ only in case or spacing are one learner.

export const MAX_LEARNER_NAME_LENGTH = 30;

function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

function getLearnerKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

export function isSameLearner(firstName: string, secondName: string): boolean {
  return getLearnerKey(firstName) === getLearnerKey(secondName);
}

/** Lists each learner once, in the order and spelling of first appearance. */
export function listLearners(sessions: { learnerName: string }[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(sessions.map(session => session.learnerName))) {
    const key = getLearnerKey(name);
    if (key !== '' && !namesByKey.has(key)) {
      namesByKey.set(key, normalizeName(name));
    }
  }
  return [...namesByKey.values()];
}

/**
 * Returns the spelling to store. A name typed all in one case takes the known
 * learner's spelling; mixed case is deliberate and is kept.
 */
export function resolveLearnerName(
  typedName: string,
  knownNames: string[]
): string {
  const name = normalizeName(typedName);
  const isMixedCase =
    name !== name.toLowerCase() && name !== name.toUpperCase();
  if (isMixedCase) {
    return name;
  }
  return knownNames.find(knownName => isSameLearner(knownName, name)) ?? name;
}
