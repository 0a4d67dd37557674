import fc from 'fast-check';
import { applyQueueEvent } from '../../../src/state/playback/applyQueueEvent';
import { EMPTY_QUEUE, isSpeaking } from '../../../src/state/playback/queueState';
import { createSpeechItem } from '../../../src/state/playback/speechItem';

/** An item's id is its key here. */
const REQUESTS = {
  narration: { kind: 'narration', tourId: 'museum' },
  slowNarration: { kind: 'narration', tourId: 'park', text: null },
  answer: { kind: 'answer', tourId: 'museum' },
  slowAnswer: { kind: 'answer', tourId: 'museum', text: null },
  gate: { kind: 'arrival', tourId: 'gate' },
  tower: { kind: 'arrival', tourId: 'tower' },
  turn: { kind: 'turn' },
  guidance: { kind: 'guidance' },
};

/** A step is an event type and, where it takes one, an item. */
function parseStep(step) {
  const [type, itemId] = step.split(' ');
  const item = createSpeechItem(itemId, {
    title: itemId,
    text: 'Text.',
    language: 'en',
    ...REQUESTS[itemId],
  });
  return { type, itemId, item, text: 'Text.', outcome: 'finished' };
}

function applySteps(steps) {
  let state = EMPTY_QUEUE;
  const ends = [];
  for (const step of steps) {
    const result = applyQueueEvent(state, parseStep(step));
    state = result.state;
    ends.push(...result.ends.map(({ item, outcome }) => `${item.id} ${outcome}`));
  }
  return { spokenId: isSpeaking(state) ? state.current.id : null, ends };
}

// prettier-ignore
const RULES = {
  'the user plays something': [
    ['add gate, add narration', 'narration', ['gate cancelled']],
    ['add gate, add answer', 'answer', ['gate cancelled']],
    ['add narration, add slowNarration', null, ['narration cancelled']],
    ['add slowNarration, add narration', 'narration', ['slowNarration cancelled']],
    ['add slowNarration, textReady slowNarration', 'slowNarration', []],
    ['add gate, systemPause, add narration', 'narration', ['gate cancelled']],
    ['add narration, sentenceStart, add answer, play narration', 'narration', ['answer cancelled']],
  ],
  'an answer arrives': [
    ['add narration, add slowAnswer', 'narration', []],
    ['add narration, add slowAnswer, textReady slowAnswer', 'slowAnswer', []],
    ['add narration, add answer, end answer', null, ['answer finished']],
    ['add narration, add answer, end answer, resume', 'narration', ['answer finished']],
    ['walkStart, add narration, add answer, end answer', 'narration', ['answer finished']],
    ['walkStart, add narration, pause, add answer, end answer', null, ['answer finished']],
    ['add gate, add slowAnswer, textReady slowAnswer', 'gate', []],
    ['add narration, sentenceStart, add turn, sentenceStart, add answer, end turn', 'answer', ['turn finished']],
  ],
  'a turn comes up': [
    ['add gate, add turn', 'gate', []],
    ['add gate, add turn, sentenceStart', 'turn', []],
    ['add gate, add turn, sentenceStart, end turn', 'gate', ['turn finished']],
    ['add gate, add tower, add turn, end gate', 'turn', ['gate finished']],
    ['add gate, add turn, expire turn, sentenceStart', 'gate', ['turn cancelled']],
    ['add turn, sentenceStart, expire turn', 'turn', []],
    ['add turn, sentenceStart, systemPause, expire turn, systemResume', null, ['turn cancelled']],
    ['add gate, pause, add turn', 'turn', []],
    ['add gate, pause, add turn, end turn', null, ['turn finished']],
  ],
  'an arrival': [
    ['add narration, add gate', 'narration', []],
    ['add narration, add gate, end narration', 'gate', ['narration finished']],
    ['add narration, pause, add gate', 'gate', ['narration cancelled']],
    ['add narration, pause, add answer, add gate, end answer', 'gate', ['answer finished', 'narration cancelled']],
    ['add narration, add gate, expire gate', 'narration', ['gate cancelled']],
    ['add gate, sentenceStart, expire gate', 'gate', []],
    ['add slowNarration, add gate, textReady slowNarration', 'gate', []],
    ['add slowNarration, add gate, textReady slowNarration, end gate', 'slowNarration', ['gate finished']],
  ],
  'the user pauses or stops': [
    ['add narration, add slowAnswer, pause, textReady slowAnswer', null, ['slowAnswer cancelled']],
    ['add narration, add gate, pause', null, []],
    ['add gate, sentenceStart, add turn, sentenceStart, pause', null, ['turn cancelled']],
    ['add narration, add gate, stop', null, ['narration cancelled', 'gate cancelled']],
  ],
  'a pause from outside the app': [
    ['add narration, systemPause, add gate, add turn', null, []],
    ['add narration, systemPause, add gate, systemResume', 'narration', []],
    ['add slowAnswer, systemPause, textReady slowAnswer', null, []],
    ['add narration, add slowAnswer, systemPause, textReady slowAnswer, systemResume', 'slowAnswer', []],
    ['add narration, pause, add slowAnswer, systemPause, systemResume', null, []],
    ['add narration, systemPause, add answer', 'answer', []],
    ['walkStart, add guidance, systemPause, expire guidance, add gate', null, ['guidance cancelled']],
    ['add gate, sentenceStart, systemPause, expire gate, systemResume', 'gate', []],
    ['add gate, sentenceStart, systemPause, expire gate, add tower, systemResume', 'tower', ['gate cancelled']],
  ],
  'the speech engine fails': [
    ['add gate, speechError', null, []],
    ['add gate, speechError, resume', 'gate', []],
    ['add gate, speechError, add tower', 'tower', ['gate failed']],
    ['add gate, add tower, speechError', 'tower', ['gate failed']],
    ['add gate, sentenceStart, add turn, speechError', 'turn', []],
    ['add guidance, add gate, speechError', 'gate', ['guidance failed']],
  ],
};

describe.each(Object.entries(RULES))('%s', (_rule, cases) => {
  test.each(cases)('%s: speaks %s', (steps, expectedSpokenId, expectedEnds) => {
    expect(applySteps(steps.split(', '))).toEqual({ spokenId: expectedSpokenId, ends: expectedEnds });
  });
});

test('reports the end of each item exactly once, whatever the order of events', () => {
  const itemIds = Object.keys(REQUESTS);
  const steps = [
    ...['add', 'textReady', 'play', 'expire', 'end'].flatMap((type) => itemIds.map((id) => `${type} ${id}`)),
    ...['pause', 'resume', 'systemPause', 'systemResume', 'sentenceStart', 'speechError', 'walkStart'],
  ];

  fc.assert(
    fc.property(fc.shuffledSubarray(steps, { minLength: steps.length }), (shuffledSteps) => {
      const { ends } = applySteps([...shuffledSteps, 'stop']);

      expect(ends.map((end) => end.split(' ')[0]).sort()).toEqual([...itemIds].sort());
    }),
    { seed: 1 },
  );
});
