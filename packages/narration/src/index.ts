export { cleanNarration } from './cleanNarration';
export { convertToPlainText } from './plain-text/convertToPlainText';
export { buildFollowUpPrompt } from './prompts/buildFollowUpPrompt';
export {
  buildNarrationPrompt,
  getTargetWordCount,
  type NarrationInput,
} from './prompts/buildNarrationPrompt';
export type { CurrentVisitorInformation, Surroundings } from './prompts/formatSurroundings';
export type { ReferenceMaterial } from './prompts/promptData';
export { type Sentence, splitSentences } from './sentences';
