import type { Candidate } from '../normalize/searchNames';
import { listNamedKinds } from '../vocabulary/kinds';
import type { Kind } from '../vocabulary/kindTable';

export function isOfKind({ place, names }: Candidate, kind: Kind): boolean {
  if (kind.needsName) return listNamedKinds(names, place.category).includes(kind);
  return kind.categories.includes(place.category);
}

/** The Pantheon can be called a church or a temple, but a place named "Cathedral" is no mosque. */
export function canBeOfKind({ place, names }: Candidate, kind: Kind): boolean {
  const hasCategory = kind.categories.includes(place.category);
  if (!kind.needsName) return hasCategory;
  const namedKinds = listNamedKinds(names, place.category);
  return namedKinds.includes(kind) || (hasCategory && namedKinds.length === 0);
}
