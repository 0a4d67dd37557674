import { type Language, languageSchema } from '@tour-guide/contracts';

/** Returns the first supported language among BCP 47 tags such as `pt-BR` or `zh-Hant-TW`, or else English. */
export function selectDefaultLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
    const result = languageSchema.safeParse(primarySubtag);
    if (result.success) return result.data;
  }
  return 'en';
}
