export function createWordSet(whitespaceSeparatedWords: string): ReadonlySet<string> {
  return new Set(whitespaceSeparatedWords.match(/\S+/g));
}
