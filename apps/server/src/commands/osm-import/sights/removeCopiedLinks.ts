import { normalizeName } from '@tour-guide/geo';
import { isEqual, sortBy } from 'es-toolkit';
import type { WikimediaReference } from '../../../catalog/catalogTypes';
import { findMarker } from '../geometry/findMarker';
import { containsPoint, getBoundingBox, padBoundingBox } from '../geometry/measurements';
import { readAllNames } from '../tags/names';
import type { Sight } from './createSight';
import { getProminence } from './getProminence';

/** Two mappers can put the same sight this far apart. */
const POSITION_TOLERANCE_METERS = 50;

/**
 * A mapper who copies a sight's tags to its neighbor often leaves the Wikidata id or the article in. Returns
 * `duplicates` with those links removed from each such neighbor.
 */
export function removeCopiedLinks(duplicates: Sight[]): Sight[] {
  const [original] = sortBy(duplicates, [
    (sight) => (hasArticleTitleAsName(sight) ? 0 : 1),
    (sight) => -sight.prominence,
  ]);
  return duplicates.map((sight) => {
    if (hasRelatedName(sight, original) || isWithin(sight, original) || isWithin(original, sight))
      return sight;

    const { wikidataId, article } = sight.links;
    if (wikidataId === original.links.wikidataId) {
      return isSameKind(sight, original) ? replaceLinks(sight, { wikidataId: null, article: null }) : sight;
    }
    const hasOtherItem = wikidataId !== null && original.links.wikidataId !== null;
    return hasOtherItem && isEqual(article, original.links.article)
      ? replaceLinks(sight, { wikidataId, article: null })
      : sight;
  });
}

function hasArticleTitleAsName(sight: Sight): boolean {
  const { article } = sight.links;
  return article !== null && listNormalizedNames(sight).includes(normalizeName(article.title));
}

/** Lines and ruins are mapped in sections, and an object whose rule needs the link is usually a part. */
function isSameKind(first: Sight, second: Sight): boolean {
  if (first.rule !== second.rule || first.rule.requiredNotability || first.rule.category === 'ruins')
    return false;
  const sights = [first, second];
  return (
    sights.every(({ type }) => type === 'node') || sights.every(({ shape }) => shape.polygons.length > 0)
  );
}

function hasRelatedName(first: Sight, second: Sight): boolean {
  const secondNames = listNormalizedNames(second);
  return listNormalizedNames(first).some((firstName) =>
    secondNames.some((secondName) => firstName.includes(secondName) || secondName.includes(firstName)),
  );
}

function listNormalizedNames({ tags }: Sight): string[] {
  return readAllNames(tags).map(normalizeName);
}

function isWithin(inner: Sight, outer: Sight): boolean {
  const box = padBoundingBox(getBoundingBox(outer.shape), POSITION_TOLERANCE_METERS);
  return containsPoint(box, findMarker(inner.shape));
}

function replaceLinks(sight: Sight, reference: WikimediaReference): Sight {
  const changedSight = { ...sight, links: { ...sight.links, ...reference } };
  return { ...changedSight, prominence: getProminence(changedSight) };
}
