import { wrapLongitude } from '@tour-guide/geo';
import { mapValues, pick, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { acceptEmptyArray } from './callActionApi';
import { isEditionCode } from './editions';
import { type Claim, type ClaimValue, type Entity, PROPERTY_IDS } from './Entity';

const EARTH_ID = 'Q2';
const CIRCA_ID = 'Q5727902';
const SOURCING_CIRCUMSTANCES_ID = 'P1480';
const TIME_PATTERN = /^([+-]\d+)-(\d\d)-(\d\d)T/;

/** Units and globes are URLs that end in an item id. A plain number has the unit `1`. */
const itemUrlSchema = z.string().transform((url) => /Q\d+$/.exec(url)?.[0] ?? null);

const valueSchema = z.union([
  z.string().transform((text): ClaimValue => ({ type: 'text', text })),
  z.object({ id: z.string() }).transform(({ id }): ClaimValue => ({ type: 'item', id })),
  z.object({ text: z.string() }).transform(({ text }): ClaimValue => ({ type: 'text', text })),
  z
    .object({ time: z.string().regex(TIME_PATTERN), precision: z.number() })
    .transform(({ time, precision }): ClaimValue => {
      const [, year, month, day] = time.split(TIME_PATTERN).map(Number);
      return { type: 'time', year, month, day, precision };
    }),
  z
    .object({ amount: z.coerce.number(), unit: itemUrlSchema })
    .transform(({ amount, unit }): ClaimValue => ({ type: 'quantity', amount, unitId: unit })),
  z
    .object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number(),
      globe: itemUrlSchema.default(EARTH_ID),
    })
    .transform(({ latitude, longitude, globe }): ClaimValue => {
      const point = { lat: latitude, lng: wrapLongitude(longitude) };
      return globe === EARTH_ID ? { type: 'coordinates', point } : { type: 'unknown' };
    }),
  // One malformed value must not fail the other 49 entities of its batch.
  z.unknown().transform((): ClaimValue => ({ type: 'unknown' })),
]);

const snakSchema = z.object({
  snaktype: z.string().optional(),
  datavalue: z.object({ value: valueSchema }).default({ value: { type: 'unknown' } }),
});

const statementSchema = z.object({
  mainsnak: snakSchema,
  rank: z.string().default('normal'),
  qualifiers: acceptEmptyArray(z.record(z.string(), z.array(snakSchema).optional())).default({}),
});
type Statement = z.infer<typeof statementSchema>;

function findQualifierValue({ qualifiers }: Statement, propertyId: string): ClaimValue | undefined {
  return qualifiers[propertyId]?.find(({ snaktype }) => snaktype !== 'novalue')?.datavalue.value;
}

function convertStatement(statement: Statement): Claim {
  const circumstances = findQualifierValue(statement, SOURCING_CIRCUMSTANCES_ID);
  const pointInTime = findQualifierValue(statement, PROPERTY_IDS.pointInTime);
  return {
    value: statement.mainsnak.datavalue.value,
    isApproximate: circumstances?.type === 'item' && circumstances.id === CIRCA_ID,
    year: pointInTime?.type === 'time' ? pointInTime.year : null,
  };
}

/** Returns the statements that hold today, the most recently measured first. */
function selectClaims(statements: Statement[]): Claim[] {
  const currentStatements = statements
    .filter(({ rank, mainsnak }) => rank !== 'deprecated' && mainsnak.snaktype !== 'novalue')
    .filter((statement) => !findQualifierValue(statement, PROPERTY_IDS.endTime));
  const preferredStatements = currentStatements.filter(({ rank }) => rank === 'preferred');
  const bestStatements = preferredStatements.length > 0 ? preferredStatements : currentStatements;
  return sortBy(bestStatements.map(convertStatement), [({ year }) => -(year ?? 0)]);
}

/** A Wikipedia's site id is its edition followed by `wiki`, as in `dewiki` and `zh_yuewiki`. */
function selectArticleTitles(sitelinks: Record<string, { title: string }>): Entity['articleTitles'] {
  const titles: Entity['articleTitles'] = {};
  for (const [siteId, { title }] of Object.entries(sitelinks)) {
    const edition = siteId.replace(/wiki$/, '').replaceAll('_', '-');
    if (siteId.endsWith('wiki') && isEditionCode(edition)) titles[edition] = title;
  }
  return titles;
}

const claimsSchema = acceptEmptyArray(z.record(z.string(), z.unknown()))
  .transform((claims) => pick(claims, Object.values(PROPERTY_IDS)))
  .pipe(z.record(z.string(), z.array(statementSchema).transform(selectClaims)));

const termsSchema = acceptEmptyArray(z.record(z.string(), z.object({ value: z.string() })))
  .default({})
  .transform((terms) => mapValues(terms, ({ value }) => value));

/** Parses an entity of `wbgetentities`; a missing one becomes null. */
export const entitySchema = z
  .object({
    id: z.string(),
    missing: z.unknown().optional(),
    labels: termsSchema,
    descriptions: termsSchema,
    sitelinks: acceptEmptyArray(z.record(z.string(), z.object({ title: z.string() }))).default({}),
    claims: claimsSchema.default({}),
  })
  .transform(({ id, missing, labels, descriptions, sitelinks, claims }): Entity | null => {
    if (missing !== undefined) return null;
    const articleTitles = selectArticleTitles(sitelinks);
    return { id, labels, descriptions, articleTitles, claims };
  });
