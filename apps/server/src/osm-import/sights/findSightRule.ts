import type { EncodedTags } from '../pbf/EncodedTags';
import { HERITAGE_KEYS, isListedHeritage } from '../tags/heritage';
import { countNameLanguages } from '../tags/names';
import { readWikimediaLinks } from '../tags/readWikimediaLinks';
import { matchesPattern, type Tags } from '../tags/tags';
import { EXCLUSION_RULES } from './exclusionRules';
import { type Evidence, SIGHT_RULES, type SightRule } from './sightRules';

const MIN_NAME_LANGUAGE_COUNT = 9;

const EVIDENCE_KEYS = new Set(['tourism', 'wikidata', 'wikipedia', ...HERITAGE_KEYS]);
const PATTERNS_WITHOUT_EVIDENCE = SIGHT_RULES.filter((rule) => !rule.evidence).map((rule) => rule.tags);
const KEYS_WITHOUT_EVIDENCE = new Set(PATTERNS_WITHOUT_EVIDENCE.flatMap(Object.keys));

/** Returns the rule that makes the object a sight, or undefined when it is not one. */
export function findSightRule(tags: Tags): SightRule | undefined {
  const rule = SIGHT_RULES.find((candidate) => matchesRule(tags, candidate));
  return rule && !isExcluded(tags) ? rule : undefined;
}

/** A quick test that every sight passes, and most shops and houses fail before their tags are decoded. */
export function isSightCandidate(encodedTags: EncodedTags): boolean {
  if (encodedTags.hasAnyKey(EVIDENCE_KEYS)) return true;
  if (!encodedTags.hasAnyKey(KEYS_WITHOUT_EVIDENCE)) return false;
  const tags = encodedTags.decode(KEYS_WITHOUT_EVIDENCE);
  return PATTERNS_WITHOUT_EVIDENCE.some((pattern) => matchesPattern(tags, pattern));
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
