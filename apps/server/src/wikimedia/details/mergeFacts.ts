import type { Fact } from '@tour-guide/contracts';

/** A map fact replaces the other facts of its name. */
export function mergeFacts(mapFacts: Fact[], otherFacts: Fact[]): Fact[] {
  const mapFactNames = new Set(mapFacts.map(({ name }) => name));
  return [...mapFacts, ...otherFacts.filter(({ name }) => !mapFactNames.has(name))];
}
