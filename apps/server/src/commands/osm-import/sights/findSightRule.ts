import { isListedHeritage, LISTED_HERITAGE } from '../tags/heritage';
import { countNameLanguages } from '../tags/names';
import { readWikimediaLinks } from '../tags/readWikimediaLinks';
import { matchesPattern, type TagPattern, type Tags } from '../tags/tags';
import { EXCLUSION_RULES } from './exclusionRules';
import { type Notability, SIGHT_RULES, type SightRule } from './sightRules';

const MIN_NAME_LANGUAGE_COUNT = 9;

/** Every sight matches one of these, because it is notable or its rule requires no notability. */
export const SIGHT_CANDIDATE_PATTERNS: TagPattern[] = [
  { tourism: ['attraction'], wikidata: '*', wikipedia: '*' },
  LISTED_HERITAGE,
  ...SIGHT_RULES.filter((rule) => !rule.requiredNotability).map((rule) => rule.tags),
];

export function isSight(tags: Tags): boolean {
  return findSightRule(tags) !== undefined && !isExcluded(tags);
}

/** Returns the first of `SIGHT_RULES` that matches. */
export function findSightRule(tags: Tags): SightRule | undefined {
  return SIGHT_RULES.find((rule) => matchesRule(tags, rule));
}

function matchesRule(tags: Tags, rule: SightRule): boolean {
  return (
    matchesPattern(tags, rule.tags) &&
    (!rule.and || matchesPattern(tags, rule.and)) &&
    !(rule.unless && matchesPattern(tags, rule.unless)) &&
    (!rule.requiredNotability || meetsNotability(tags, rule.requiredNotability))
  );
}

function meetsNotability(tags: Tags, requiredNotability: Notability): boolean {
  const { article, wikidataId } = readWikimediaLinks(tags);
  const isAttraction = matchesPattern(tags, { tourism: ['attraction'] });
  switch (requiredNotability) {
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
