import type { Candidate } from '../normalize/searchNames';
import { listNamedKinds } from '../vocabulary/kinds';
import type { Kind } from '../vocabulary/kindTable';

export function isOfKind({ place, names }: Candidate, kind: Kind): boolean {
  if (kind.needsName) return listNamedKinds(names, place.category).includes(kind);
  return kind.categories.includes(place.category);
}

/** The Pantheon can be called a church or a temple, but not a mosque, and a place named "Cathedral" is no temple. */
export function canBeOfKind(candidate: Candidate, kind: Kind): boolean {
  if (isOfKind(candidate, kind)) return true;
  const { names, place } = candidate;
  return (
    kind.isAssumed === true &&
    kind.categories.includes(place.category) &&
    listNamedKinds(names, place.category).length === 0
  );
}
