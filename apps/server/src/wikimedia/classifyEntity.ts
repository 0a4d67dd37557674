import { CLASS_RULES, type EntityKind } from './classRules';
import { type Entity, getItemIds, getPopulation } from './Entity';
import type { EntitiesById } from './WikidataApi';

const NONEXISTENT_PREFIX =
  /^(destroyed|demolished|lost|abandoned|deserted|ghost|proposed|unbuilt|fictional) /;
const QUALIFYING_PHRASE = / (of|in|with|without|for|on) .*| \(.*/;

const KINDS_BY_CLASS_ID = new Map(
  CLASS_RULES.flatMap(({ kind, classes }) => Object.keys(classes).map((classId) => [classId, kind])),
);
const KINDS_BY_NOUN = new Map(
  CLASS_RULES.flatMap(({ kind, classes, nouns = [] }) =>
    [...Object.values(classes), ...nouns].map((noun) => [noun, kind]),
  ),
);

/** Matches the longest known head noun: "church" in "stave church of Norway", "car park" before "park". */
function classifyLabel(label: string): EntityKind | undefined {
  if (NONEXISTENT_PREFIX.test(label)) return 'nonexistent';
  // A former church may still stand while a former lake is gone, so such a class decides nothing.
  if (label.startsWith('former ')) return undefined;
  const words = label.replace(QUALIFYING_PHRASE, '').split(' ');
  return words.map((_, index) => KINDS_BY_NOUN.get(words.slice(index).join(' '))).find(Boolean);
}

/** Returns the entity's classes that `classifyEntity` can recognize only by their labels. */
export function getUnlistedClassIds(entity: Entity): string[] {
  return getItemIds(entity, 'instanceOf').filter((classId) => !KINDS_BY_CLASS_ID.has(classId));
}

/** Returns null when no rule matches. `classes` supplies the labels of unlisted classes. */
export function classifyEntity(entity: Entity, classes: EntitiesById = new Map()): EntityKind | null {
  const kinds = getItemIds(entity, 'instanceOf').map(
    (id) => KINDS_BY_CLASS_ID.get(id) ?? classifyLabel(classes.get(id)?.labels.en?.toLowerCase() ?? ''),
  );
  // An inhabited town is often an archaeological site or a fortification as well.
  if (kinds.includes('settlement') && getPopulation(entity) > 0) return 'settlement';
  return CLASS_RULES.find(({ kind }) => kinds.includes(kind))?.kind ?? null;
}
