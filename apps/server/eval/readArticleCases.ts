import { readFile } from 'node:fs/promises';
import { languageSchema, MAX_SOURCE_TEXT_LENGTH } from '@tour-guide/contracts';
import { z } from 'zod';
import { selectExcerpt } from '../src/wikimedia/details/selectExcerpt';
import type { EvaluationCase } from './evaluationCases';

const PROMINENCE_BY_KIND = { famous: 0.9, obscure: 0.3 };

const articleSchema = z.object({
  title: z.string(),
  language: languageSchema,
  text: z.string(),
  kind: z.enum(['famous', 'obscure']).default('obscure'),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
});

function createArticleCase({
  title,
  language,
  text,
  kind,
  lat,
  lng,
}: z.infer<typeof articleSchema>): EvaluationCase {
  const source = { title, language, url: '', license: '', text: selectExcerpt(text, MAX_SOURCE_TEXT_LENGTH) };
  return {
    kind,
    language,
    sight: {
      id: 'osm:n0',
      name: title,
      localName: null,
      lat: lat ?? 0,
      lng: lng ?? 0,
      category: 'landmark',
      address: null,
      prominence: PROMINENCE_BY_KIND[kind],
    },
    material: { facts: [], sources: [source] },
  };
}

/** Reads a JSON array of articles. Each is told in its own language, from the excerpt that the server would use. */
export async function readArticleCases(path: string): Promise<EvaluationCase[]> {
  const result = z.array(articleSchema).safeParse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  if (!result.success)
    throw new Error(`${path} is not a list of articles:\n${z.prettifyError(result.error)}`);
  return result.data.map(createArticleCase);
}
