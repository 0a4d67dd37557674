/** Abbreviations, and former or informal names, by ISO 3166-1 code. */
const COUNTRY_ALIASES: Partial<Record<string, string>> = {
  AE: 'UAE, EAU, VAE',
  CD: 'DRC, RDC',
  CI: 'Ivory Coast',
  CN: 'PRC',
  CZ: 'Czech Republic, República Checa, République tchèque, Tschechische Republik, Repubblica Ceca',
  DE: 'BRD',
  GB: 'UK, Great Britain, Gran Bretaña, Grande-Bretagne, Großbritannien, Gran Bretagna, Grã-Bretanha, Groot-Brittannië, VK',
  KR: 'ROK, 한국',
  LI: 'FL',
  MM: 'Burma',
  NL: 'Holland, Holanda, Hollande, Olanda',
  SZ: 'Swaziland',
  TR: 'Turkey, Türkiye',
  US: 'USA, United States of America, Amerika, EEUU, EUA, VS, 米国',
  ZA: 'RSA',
};

/** Returns what people write for a country besides its official names. */
export function listCountryAliases(countryCode: string): string[] {
  return [countryCode, ...(COUNTRY_ALIASES[countryCode]?.split(', ') ?? [])];
}
