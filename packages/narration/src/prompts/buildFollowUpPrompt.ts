import type { GenerateRequest, Language, Place } from '@tour-guide/contracts';
import { formatSurroundings, type Surroundings } from './formatSurroundings';
import {
  DATA_RULE,
  FORMAT_RULE,
  formatElement,
  formatSightElements,
  type ReferenceMaterial,
} from './promptData';
import { formatClosingRequest, formatLanguageRule, formatLength } from './promptLanguage';

const MAX_EARLIER_FOLLOW_UPS = 6;
const MAX_ANSWER_WORD_COUNT = 120;

interface EarlierFollowUp {
  question: string;
  answer: string | null;
}

interface NarratedTour extends ReferenceMaterial {
  sight: Place;
  language: Language;
  narration: string;
  followUps: readonly EarlierFollowUp[];
}

interface QuestionInput {
  question: string;
  currentSentence: string | null;
}

function formatEarlierFollowUps(followUps: readonly EarlierFollowUp[]): string[] {
  return followUps
    .flatMap(({ question, answer }) => (answer === null ? [] : [{ question, answer }]))
    .slice(-MAX_EARLIER_FOLLOW_UPS)
    .flatMap(({ question, answer }) => [
      formatElement('earlier_question', question),
      formatElement('earlier_answer', answer),
    ]);
}

export function buildFollowUpPrompt(
  tour: NarratedTour,
  { question, currentSentence }: QuestionInput,
  surroundings: Surroundings = { visitorInformation: null, neighbors: [] },
): GenerateRequest {
  const rules = [
    "You are a warm, precise tour guide. A visitor at the sight has heard your narration. Answer the visitor's question directly.",
    formatLanguageRule(tour.language),
    `Length: at most ${formatLength(MAX_ANSWER_WORD_COUNT, tour.language)}.`,
    'Words such as "that part" refer to current_sentence, which the visitor was hearing when they asked.',
    'Take dates, names and numbers from the facts and sources. When the answer is neither there nor widely established, say that you do not know.',
    'Take opening hours, admission and access only from visitor_information, and mention that it comes from OpenStreetMap.',
    'Directions in nearby_sights are from this sight. You do not know which way the visitor faces.',
    'State uncertainty rather than invent facts. Call a legend a legend.',
    FORMAT_RULE,
    DATA_RULE,
  ];
  const elements = [
    ...formatSightElements(tour.sight, tour),
    ...formatSurroundings(surroundings),
    formatElement('narration', tour.narration),
    ...formatEarlierFollowUps(tour.followUps),
    ...(currentSentence === null ? [] : [formatElement('current_sentence', currentSentence)]),
    formatElement('question', question),
    formatClosingRequest('Now answer this question', tour.language),
  ];
  return { system: rules.join('\n'), user: elements.join('\n') };
}
