import { matchesPattern, type TagPattern, type Tags } from './tags';

export const LISTED_HERITAGE: TagPattern = {
  heritage: '*',
  listed_status: '*',
  'ref:nrhp': '*',
  'ref:rce': '*',
};

// heritage=1 alone is often a mapper's way to write "yes" or a national grade.
const WORLD_HERITAGE: TagPattern = { 'heritage:operator': ['whc'], 'ref:whc': '*' };

export function isListedHeritage(tags: Tags): boolean {
  return matchesPattern(tags, LISTED_HERITAGE);
}

export function isWorldHeritage(tags: Tags): boolean {
  return matchesPattern(tags, WORLD_HERITAGE);
}
