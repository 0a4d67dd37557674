import type { PhotoCredit } from '@tour-guide/contracts';
import truncate from 'es-toolkit/compat/truncate';
import { compile } from 'html-to-text';
import { z } from 'zod';

const MAX_FIELD_LENGTH = 200;
const DEFAULT_AUTHOR = 'Wikimedia Commons';
const FREE_LICENSE =
  /^(CC0|CC[ -](BY|SA)|Public domain|PD|PDM|GFDL|FAL|OGL|KOGL Type 1|Attribution|No restrictions|Copyrighted free use)\b/i;
const RESTRICTED_LICENSE = /\b(NC|ND|NonCommercial|NoDeriv\w*)\b/i;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: ' ' } },
    { selector: 'td', format: 'block' },
    // Commons templates repeat their text in hidden elements.
    { selector: '[style*="display: none"]', format: 'skip' },
    { selector: '[style*="display:none"]', format: 'skip' },
  ],
});

const fieldSchema = z
  .object({ value: z.coerce.string() })
  .transform(({ value }) => convertHtmlToText(value).replace(/\s+/g, ' ').trim())
  .transform((text) => truncate(text, { length: MAX_FIELD_LENGTH, omission: '…' }))
  .default('');

/** Parses the HTML fields of `extmetadata` into plain text. An absent field is the empty string. */
export const imageMetadataSchema = z.object({
  Artist: fieldSchema,
  Attribution: fieldSchema,
  LicenseShortName: fieldSchema,
  NonFree: fieldSchema,
});

/** Returns null unless the license is known to be free. */
export function buildPhotoCredit(
  metadata: z.infer<typeof imageMetadataSchema>,
  pageUrl: string,
): PhotoCredit | null {
  const license = metadata.LicenseShortName;
  const isMarkedNonFree = !['', 'false'].includes(metadata.NonFree.toLowerCase());
  if (isMarkedNonFree || !FREE_LICENSE.test(license) || RESTRICTED_LICENSE.test(license)) return null;
  // Attribution is the credit line that the author requires, so it takes precedence.
  return { author: metadata.Attribution || metadata.Artist || DEFAULT_AUTHOR, license, pageUrl };
}
