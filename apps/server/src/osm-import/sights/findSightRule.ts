import { isListedHeritage, LISTED_HERITAGE } from '../tags/heritage';
import { countNameLanguages } from '../tags/names';
import { readWikimediaLinks } from '../tags/readWikimediaLinks';
import { matchesPattern, type TagPattern, type Tags } from '../tags/tags';
import { EXCLUSION_RULES } from './exclusionRules';
import { type Evidence, SIGHT_RULES, type SightRule } from './sightRules';

const MIN_NAME_LANGUAGE_COUNT = 9;

/** Every sight matches one of these, because it has evidence or its rule needs none. */
export const SIGHT_CANDIDATE_PATTERNS: TagPattern[] = [
  { tourism: ['attraction'], wikidata: '*', wikipedia: '*' },
  LISTED_HERITAGE,
  ...SIGHT_RULES.filter((rule) => !rule.evidence).map((rule) => rule.tags),
];

/** Returns the rule that makes the object a sight, or undefined when it is not one. */
export function findSightRule(tags: Tags): SightRule | undefined {
  const rule = SIGHT_RULES.find((candidate) => matchesRule(tags, candidate));
  return rule && !isExcluded(tags) ? rule : undefined;
}

function matchesRule(tags: Tags, rule: SightRule): boolean {
  return (
    matchesPattern(tags, rule.tags) &&
    (!rule.and || matchesPattern(tags, rule.and)) &&
    !(rule.unless && matchesPattern(tags, rule.unless)) &&
    (!rule.evidence || hasEvidence(tags, rule.evidence))
  );
}

function hasEvidence(tags: Tags, evidence: Evidence): boolean {
  const { article, wikidataId } = readWikimediaLinks(tags);
  const isAttraction = matchesPattern(tags, { tourism: ['attraction'] });
  switch (evidence) {
    case 'record':
      return isAttraction || article !== null || wikidataId !== null || isListedHeritage(tags);
    case 'article':
      return isAttraction || article !== null;
    case 'translations':
      return article !== null && countNameLanguages(tags) >= MIN_NAME_LANGUAGE_COUNT;
  }
}

function isExcluded(tags: Tags): boolean {
  return EXCLUSION_RULES.some(
    (rule) => matchesPattern(tags, rule.tags) && !(rule.unless && matchesPattern(tags, rule.unless)),
  );
}
