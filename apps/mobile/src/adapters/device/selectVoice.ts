import type { Language } from '@tour-guide/contracts';
import { orderBy } from 'es-toolkit/array/orderBy';
import { type Voice, VoiceQuality } from 'expo-speech';

interface VoiceLanguage {
  /** The ISO 639 codes under which speech engines list the language. */
  codes: string[];
  /** Used when the user's own language tags name no region that has a voice. */
  defaultRegion: string;
  excludedRegions?: string[];
}

const VOICE_LANGUAGES: Record<Language, VoiceLanguage> = {
  en: { codes: ['en'], defaultRegion: 'us' },
  es: { codes: ['es'], defaultRegion: 'es' },
  fr: { codes: ['fr'], defaultRegion: 'fr' },
  de: { codes: ['de'], defaultRegion: 'de' },
  it: { codes: ['it'], defaultRegion: 'it' },
  pt: { codes: ['pt'], defaultRegion: 'br' },
  nl: { codes: ['nl'], defaultRegion: 'nl' },
  // The voices of Hong Kong and Macao speak Cantonese.
  zh: { codes: ['zh', 'cmn'], defaultRegion: 'cn', excludedRegions: ['hk', 'mo'] },
  ja: { codes: ['ja'], defaultRegion: 'jp' },
  ko: { codes: ['ko'], defaultRegion: 'kr' },
};

/** Returns the best offline voice for `language`, preferring the regional accent of `userLanguageTags`. */
export function selectVoice(
  voices: readonly Voice[],
  language: Language,
  userLanguageTags: readonly string[],
): Voice | undefined {
  const userTag = userLanguageTags.find((tag) => matchesLanguage(tag, language));
  // Android's "-network" voices send the text to a server.
  const candidates = voices.filter(
    (voice) => matchesLanguage(voice.language, language) && !voice.identifier.endsWith('-network'),
  );

  return orderBy(
    candidates,
    [
      (voice) => voice.identifier.endsWith('-local'),
      (voice) => userTag !== undefined && parseTag(voice.language).region === parseTag(userTag).region,
      (voice) => parseTag(voice.language).region === VOICE_LANGUAGES[language].defaultRegion,
      (voice) => voice.quality === VoiceQuality.Enhanced,
      // Android lists voices in no fixed order, and the narrator should not change between launches.
      (voice) => voice.identifier,
    ],
    ['desc'],
  ).at(0);
}

function matchesLanguage(tag: string, language: Language): boolean {
  const { codes, excludedRegions = [] } = VOICE_LANGUAGES[language];
  const { code, region } = parseTag(tag);
  return codes.includes(code) && !excludedRegions.includes(region);
}

function parseTag(tag: string): { code: string; region: string } {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  return { code, region: subtags.find((subtag) => subtag.length === 2) ?? '' };
}
