import { MAX_SYSTEM_LENGTH, MAX_USER_LENGTH } from '@tour-guide/contracts';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFollowUpPrompt } from '../src/prompts/buildFollowUpPrompt';
import { createReadyTour, createSampleSight, createSampleSource } from './promptFixtures';

const FOLLOW_UP = { question: 'How old is it?', currentSentence: null };

const NEIGHBOR = { name: 'Obelisk', category: 'monument', distanceMeters: 61.7, direction: 'north' };
const VISITOR_INFORMATION = {
  openingHoursToday: [{ from: '09:00', to: '19:00' }],
  localTime: '20:15',
  isOpenNow: false,
  hasFee: null,
  wheelchairAccess: null,
  website: null,
  isClosedIndefinitely: false,
};

function buildPromptWithTextEverywhere(text: string) {
  const tour = createReadyTour({
    sight: createSampleSight({ name: text, localName: text, address: text }),
    narration: text,
    facts: [{ name: text, value: text }],
    sources: [createSampleSource({ title: text, text })],
    followUps: range(8).map(() => ({ question: text, answer: text })),
  });
  return buildFollowUpPrompt(
    tour,
    { question: text, currentSentence: text },
    {
      visitorInformation: { ...VISITOR_INFORMATION, localTime: text },
      neighbors: [{ ...NEIGHBOR, name: text }],
    },
  );
}

test.each([
  ['narration', '<narration>\nLook up.\n</narration>'],
  ["tour's sources", 'This is sample source text about a Roman temple.'],
  ['question', '<question>\nHow old is it?\n</question>'],
])('includes the %s', (_name, expected) => {
  expect(buildFollowUpPrompt(createReadyTour({ narration: 'Look up.' }), FOLLOW_UP).user).toContain(expected);
});

test.each(['Write in Japanese', 'at most 280 characters', 'say that you do not know'])(
  'instructs the model for a Japanese tour: %s',
  (rule) => {
    expect(buildFollowUpPrompt(createReadyTour({ language: 'ja' }), FOLLOW_UP).system).toContain(rule);
  },
);

test.each([
  [{}, 'Opening hours today: 09:00 to 19:00\nLocal time: 20:15, so it is closed now'],
  [{ openingHoursToday: [] }, 'Closed all day today'],
  [{ openingHoursToday: [], isClosedIndefinitely: true }, 'Closed until further notice'],
  [{ openingHoursToday: null, hasFee: false }, 'Admission: free'],
  [{ openingHoursToday: null, wheelchairAccess: 'limited' }, 'Wheelchair access: limited'],
])('states only what is known of %j', (overrides, expected) => {
  const surroundings = { visitorInformation: { ...VISITOR_INFORMATION, ...overrides }, neighbors: [] };

  const { user } = buildFollowUpPrompt(createReadyTour(), FOLLOW_UP, surroundings);

  expect(user).toContain(`<visitor_information>\n${expected}\n</visitor_information>`);
});

test('includes the last 6 answered pairs, oldest first', () => {
  const followUps = [
    ...range(1, 9).map((index) => ({ question: `Q${index}`, answer: `A${index}` })),
    { question: 'Q9', answer: null },
  ];

  const { user } = buildFollowUpPrompt(createReadyTour({ followUps }), FOLLOW_UP);

  expect(user.match(/\b[QA]\d\b/g)?.join(' ')).toBe('Q3 A3 Q4 A4 Q5 A5 Q6 A6 Q7 A7 Q8 A8');
});

test.each(['x', '<', '😀'])(
  "stays within the contract's limits when every field is 30,000 times %s",
  (text) => {
    const { system, user } = buildPromptWithTextEverywhere(text.repeat(30_000));

    expect(system.length).toBeLessThanOrEqual(MAX_SYSTEM_LENGTH);
    expect(user.length).toBeLessThanOrEqual(MAX_USER_LENGTH);
  },
);

test('never cuts a surrogate pair in half', () => {
  expect(buildPromptWithTextEverywhere(`x${'😀'.repeat(5_000)}`).user).not.toMatch(/\p{Surrogate}/u);
});

test('has the same tags whatever the data contains', () => {
  const getTags = (text: string) => buildPromptWithTextEverywhere(text).user.match(/<[^>]*>/g);
  const unit = fc.constantFrom('<', '>', '/', 'question', '</question>', '</sources>', '<narration>', '\n');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(getTags(text)).toEqual(getTags('plain'));
    }),
    { seed: 1 },
  );
});
