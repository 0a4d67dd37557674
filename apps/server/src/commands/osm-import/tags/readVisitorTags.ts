import { WHEELCHAIR_ACCESS_VALUES } from '@tour-guide/contracts';
import type { VisitorTags } from '../../../catalog/catalogTypes';
import { cleanText, type Tags } from './tags';

const WEBSITE_KEYS = ['website', 'contact:website', 'url'];
/** A semicolon also occurs inside URLs. */
const URL_SEPARATOR = /\s*;(?:\s|(?=https?:|www\.))/i;
/** An article or a photo is not the sight's own website. */
const WIKIMEDIA_HOST = /\.wiki[pm]edia\.org$/;
/** `$3.50`, `5 €` or `7.00 EUR`. */
const PRICE = /^\p{Sc} ?[1-9]|^[1-9][\d.,]* ?(\p{Sc}|[A-Z]{3})/u;

/** The state is needed only with opening hours, whose holidays it selects. */
export function readVisitorTags(tags: Tags, findStateName: () => string | undefined): VisitorTags {
  const openingHours = cleanText(tags.get('opening_hours') ?? '') || undefined;
  return {
    openingHours,
    stateName: openingHours && findStateName(),
    hasFee: parseFee(tags.get('fee') ?? tags.get('charge') ?? ''),
    wheelchairAccess: WHEELCHAIR_ACCESS_VALUES.find((value) => value === tags.get('wheelchair')),
    website: WEBSITE_KEYS.map((key) => parseWebsite(tags.get(key))).find(Boolean),
  };
}

function parseFee(value: string): boolean | undefined {
  if (value === 'no') return false;
  return value === 'yes' || PRICE.test(value) ? true : undefined;
}

/** Mappers often omit the scheme. Any but http and https is dropped, because the phone opens the URL. */
function parseWebsite(value: string | undefined): string | undefined {
  if (!value) return undefined;
  const [address] = cleanText(value).split(URL_SEPARATOR);
  const url = URL.parse(/^https?:\/\//i.test(address) ? address : `http://${address}`);
  if (!url || WIKIMEDIA_HOST.test(url.hostname)) return undefined;
  return /\.[a-z][a-z\d-]+$/.test(url.hostname) && !url.username ? url.href : undefined;
}
