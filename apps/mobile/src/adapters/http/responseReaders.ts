import { MAX_PHOTO_BYTES } from '@tour-guide/contracts';
import { fromByteArray } from 'base64-js';
import type { ZodType } from 'zod';
import type { EncodedImage } from '../../services/PlacesService';
import { ServiceError } from '../../services/ServiceError';

export async function readJson<Result>(response: Response, schema: ZodType<Result>): Promise<Result> {
  const text = await response.text();
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The body is outside the contract, as when a hotel's Wi-Fi answers with its login page.
    throw new ServiceError('failed');
  }
}

export async function readImage(response: Response): Promise<EncodedImage> {
  const mediaType = response.headers.get('Content-Type')?.split(';')[0];
  if (!mediaType?.startsWith('image/')) throw new ServiceError('failed');

  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length > MAX_PHOTO_BYTES) throw new ServiceError('failed');
  return { mediaType, base64: fromByteArray(bytes) };
}
