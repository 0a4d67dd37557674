import type { Language, NarrationLength, PhotoCredit, PhotoRequest } from '@tour-guide/contracts';
import type { Pool } from 'pg';
import type { CatalogPlace } from '../catalogTypes';
import type { NarrationMaterial, PhotoImage } from './saveNarration';

interface StoredDetails {
  /** The id that the sight had when it was first narrated. */
  sightId: string;
  photo: PhotoCredit | null;
  /** Null when the sight has no narration in the language. */
  material: NarrationMaterial | null;
  /** Null when the sight has none in the language and length. */
  narration: string | null;
}

/** Reads what `generate:narrations` stored. Each method resolves to null for a sight without any narration. */
export interface NarrationReader {
  findSightId: (wikidataId: string) => Promise<string | null>;
  findDetails: (
    record: CatalogPlace,
    language: Language,
    length: NarrationLength,
  ) => Promise<StoredDetails | null>;
  findPhoto: (
    record: CatalogPlace,
    size: PhotoRequest['size'],
  ) => Promise<{ image: PhotoImage | null } | null>;
}

const SELECT_SIGHT_ID = `SELECT min(sight_id) AS "sightId" FROM narrated_sights WHERE wikidata_id = $1 GROUP BY wikidata_id`;

const SELECT_SIGHT = `
  SELECT * FROM narrated_sights WHERE sight_id = ANY($1) ORDER BY array_position($1, sight_id) LIMIT 1`;

const SELECT_DETAILS = `
  SELECT sight_id AS "sightId", photo_credit AS photo, material, narration
  FROM (${SELECT_SIGHT}) sight LEFT JOIN LATERAL (
    SELECT json_build_object('facts', facts, 'sources', sources) AS material,
      CASE WHEN narration_length = $3 THEN narration END AS narration
    FROM narrations
    WHERE sight_id = sight.sight_id AND language = $2
    ORDER BY narration_length = $3 DESC
    LIMIT 1
  ) best_narration ON true`;

const SELECT_PHOTO = `SELECT photo_content_type AS "contentType", photo_body AS body FROM (${SELECT_SIGHT}) sight`;

const SELECT_THUMBNAIL = `
  SELECT coalesce(thumbnail_content_type, photo_content_type) AS "contentType",
    coalesce(thumbnail_body, photo_body) AS body
  FROM (${SELECT_SIGHT}) sight`;

/** A later import can pair the sight with a bundled one, or merge its map object into another. */
function listSightIds(record: CatalogPlace): string[] {
  return [record.id, ...record.mergedIds];
}

export function createNarrationReader(pool: Pool): NarrationReader {
  return {
    async findSightId(wikidataId) {
      const { rows } = await pool.query<{ sightId: string }>(SELECT_SIGHT_ID, [wikidataId]);
      return rows.at(0)?.sightId ?? null;
    },

    async findDetails(record, language, length) {
      const values = [listSightIds(record), language, length];
      const { rows } = await pool.query<StoredDetails>({
        name: 'stored_details',
        text: SELECT_DETAILS,
        values,
      });
      return rows.at(0) ?? null;
    },

    async findPhoto(record, size) {
      const query = size === 'thumbnail' ? SELECT_THUMBNAIL : SELECT_PHOTO;
      const { rows } = await pool.query<PhotoImage | { body: null }>(query, [listSightIds(record)]);
      const row = rows.at(0);
      return row ? { image: row.body ? row : null } : null;
    },
  };
}
