import { normalizeName, unwrapLongitude } from '@tour-guide/geo';
import { maxBy, sortBy } from 'es-toolkit';
import { getAreaSquareMeters } from '../geometry/measurements';
import type { Shape } from '../geometry/shapeTypes';
import { readLocalName } from '../tags/names';
import type { WikimediaLinks } from '../tags/readWikimediaLinks';
import type { Sight } from './createSight';
import { getProminence } from './getProminence';

const ID_TYPE_ORDER = ['relation', 'way', 'node'];

/**
 * Combines the objects that describe one sight. The most prominent one supplies the name and the category.
 */
export function mergeSights(duplicates: Sight[]): Sight {
  if (duplicates.length === 1) return duplicates[0];

  const sortedSights = sortBy(duplicates, [(sight) => -sight.prominence]);
  const [mainSight] = sortedSights;
  // An object with another Wikidata item, such as a statue in its memorial, contributes nothing.
  const { wikidataId } = mergeLinks(sortedSights);
  const sights = sortedSights.filter(
    ({ links }) => links.wikidataId === null || links.wikidataId === wikidataId,
  );

  // An object with another name can be a part, such as a wing, whose dates and translations are its own.
  const mainName = normalizeName(readLocalName(mainSight.tags));
  const sameNameSights = sights.filter(({ tags }) => normalizeName(readLocalName(tags)) === mainName);

  const { type, id } = findIdentifyingObject(sameNameSights);
  const mergedSight = {
    type,
    id,
    rule: mainSight.rule,
    tags: new Map(sameNameSights.toReversed().flatMap(({ tags }) => [...tags])),
    links: mergeLinks(sights),
    shape: mergeShapes(sights.map(({ shape }) => shape)),
  };
  return { ...mergedSight, prominence: getProminence(mergedSight) };
}

/** Does not use prominence, so that a new translation or a new rule cannot change an id that phones store. */
function findIdentifyingObject(sights: Sight[]): Sight {
  return sortBy(sights, [
    ({ links }) => (links.wikidataId ? 0 : 1),
    ({ type }) => ID_TYPE_ORDER.indexOf(type),
    ({ id }) => id,
  ])[0];
}

function mergeLinks(sights: Sight[]): WikimediaLinks {
  return sights
    .map(({ links }) => links)
    .reduce((merged, links) => ({
      wikidataId: merged.wikidataId ?? links.wikidataId,
      article: merged.article ?? links.article,
      subject: merged.subject ?? links.subject,
    }));
}

/** Returns the first shape if it is an area, else the largest area, else all lines together. */
function mergeShapes(shapes: Shape[]): Shape {
  if (shapes[0].polygons.length > 0) return shapes[0];

  const largestArea = maxBy(
    shapes.filter(({ polygons }) => polygons.length > 0),
    getAreaSquareMeters,
  );
  if (largestArea) return largestArea;

  const lines = shapes.flatMap((shape) => shape.lines);
  const [referenceLng] = lines[0][0];
  return {
    polygons: [],
    lines: lines.map((line) => line.map(([lng, lat]) => [unwrapLongitude(lng, referenceLng), lat])),
  };
}
