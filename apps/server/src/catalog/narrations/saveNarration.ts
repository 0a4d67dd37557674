import type { Language, NarrationLength, PhotoCredit, PlaceDetails } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { Pool } from 'pg';

/** What a narration is written from. */
export type NarrationMaterial = Pick<PlaceDetails, 'facts' | 'sources'>;

export interface PhotoImage {
  contentType: string;
  body: Buffer;
}

/** What all narrations of a sight share. */
export interface NarratedSight {
  id: string;
  wikidataId: string | null;
  surveyedPosition: Coordinates | null;
  photo: (PhotoImage & { credit: PhotoCredit }) | null;
}

interface Narration extends NarrationMaterial {
  language: Language;
  length: NarrationLength;
  text: string;
}

/** One statement, so a killed command leaves no sight without its narration. */
const UPSERT_NARRATION = `
  WITH sight AS (
    INSERT INTO narrated_sights (sight_id, wikidata_id, photo_credit, photo_content_type, photo_body, surveyed_position)
    VALUES ($1, $2, $3, $4, $5, $6)
    ON CONFLICT (sight_id) DO UPDATE
    SET wikidata_id = $2, photo_credit = $3, photo_content_type = $4, photo_body = $5, surveyed_position = $6
    WHERE narrated_sights IS DISTINCT FROM excluded
  )
  INSERT INTO narrations (sight_id, language, narration_length, narration, facts, sources)
  VALUES ($1, $7, $8, $9, $10, $11)
  ON CONFLICT (sight_id, language, narration_length) DO UPDATE SET narration = $9, facts = $10, sources = $11`;

export async function saveNarration(
  pool: Pool,
  { id, wikidataId, photo, surveyedPosition }: NarratedSight,
  { language, length, text, facts, sources }: Narration,
): Promise<void> {
  const sightValues = [id, wikidataId, photo?.credit, photo?.contentType, photo?.body, surveyedPosition];
  const narrationValues = [language, length, text, JSON.stringify(facts), JSON.stringify(sources)];
  await pool.query(UPSERT_NARRATION, [...sightValues, ...narrationValues]);
}
