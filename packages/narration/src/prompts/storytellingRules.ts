import { sumBy } from 'es-toolkit/math/sumBy';

/** Given a choice, a model opens and ends every narration alike. The two list lengths are coprime. */
const OPENING_RULES = [
  'Open with one thing that the visitor can see from outside.',
  'Open with the most surprising fact.',
  'Open with a person from the episode, doing something.',
  'Open with a short question that the episode will answer.',
  'Open with a contrast between this place in the past and today.',
];
const ENDING_RULES = [
  'End by sending the visitor to find a detail that most people miss.',
  'End with a trace that the episode has left here.',
  'End with a fact that puts your opening in a new light.',
];

/** Returns the rules for a narration with enough material. Its opening and ending depend on `sightId`. */
export function getStorytellingRules(sightId: string): string[] {
  const checksum = sumBy(sightId.split(''), (character) => character.charCodeAt(0));
  return [
    OPENING_RULES[checksum % OPENING_RULES.length],
    'Name the sight within the first two sentences. Early on, say what it is and why it matters. Never leave out what it is best known for.',
    'Then give about half of the text to one episode about people: who set out to do what, what happened, and how it ended. Choose the one that a visitor would retell at dinner. Dates of planning and building are no episode. If there is none, guide the eye to the most remarkable features instead, and say what they mean. Recite no timeline, and no list of parts or measurements.',
    'Give the visitor something to look at in the first third, and tie the episode to something that is visible today. You do not know which way they face, so never say left or right.',
    `${ENDING_RULES[checksum % ENDING_RULES.length]} Save a concrete surprise for this. Do not announce the ending, sum up, draw a moral, greet or say goodbye.`,
    'The visitor hears the text once. Use short, complete sentences that lead into each other. Replace a technical term with everyday words, and define nothing that an adult knows.',
    'Mention at most four years and four people. Say in a few words who each person is, and leave out a name that you cannot explain.',
    'Write years in digits. Write centuries and the ordinals of rulers and popes as words, as they are spoken.',
  ];
}
