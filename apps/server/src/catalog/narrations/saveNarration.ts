import type { PhotoCredit, PlaceDetails } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { NarrationInput } from '@tour-guide/narration';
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
  photo: (PhotoImage & { credit: PhotoCredit; thumbnail: PhotoImage | null }) | null;
}

interface Narration extends Omit<NarrationInput, 'sight'> {
  text: string;
}

/** One statement, so a killed command leaves no sight without its narration. */
const UPSERT_NARRATION = `
  WITH sight AS (
    INSERT INTO narrated_sights (sight_id, wikidata_id, surveyed_position, photo_credit,
      photo_content_type, photo_body, thumbnail_content_type, thumbnail_body)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    ON CONFLICT (sight_id) DO UPDATE
    SET wikidata_id = $2, surveyed_position = $3, photo_credit = $4,
      photo_content_type = $5, photo_body = $6, thumbnail_content_type = $7, thumbnail_body = $8
    WHERE narrated_sights IS DISTINCT FROM excluded
  )
  INSERT INTO narrations (sight_id, language, narration_length, narration, facts, sources)
  VALUES ($1, $9, $10, $11, $12, $13)
  ON CONFLICT (sight_id, language, narration_length) DO UPDATE SET narration = $11, facts = $12, sources = $13`;

export async function saveNarration(
  pool: Pool,
  { id, wikidataId, photo, surveyedPosition }: NarratedSight,
  { language, length, text, facts, sources }: Narration,
): Promise<void> {
  const sightValues = [id, wikidataId, surveyedPosition, photo?.credit];
  const imageValues = [photo, photo?.thumbnail].flatMap((image) => [image?.contentType, image?.body]);
  const narrationValues = [language, length, text, JSON.stringify(facts), JSON.stringify(sources)];
  await pool.query(UPSERT_NARRATION, [...sightValues, ...imageValues, ...narrationValues]);
}
