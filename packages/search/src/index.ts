export { findSyllableRange } from './normalize/hangul';
export { normalizeQuery, type SearchQuery } from './normalize/normalizeQuery';
export { type Candidate, listSpellings, type SearchName } from './normalize/searchNames';
export { canHaveTypo, hasCjkCharacter } from './normalize/splitWords';
export { getMinCorrectionProminence } from './rank/getMinCorrectionProminence';
export { type Match, MAX_RESULT_COUNT, rankCandidates } from './rank/rankCandidates';
export { listCountryAliases } from './vocabulary/countryAliases';
export { findKind, isGenericWord, listNamedKinds } from './vocabulary/kinds';
export { isElidedWord, isStopWord, trimStopWords } from './vocabulary/stopWords';
