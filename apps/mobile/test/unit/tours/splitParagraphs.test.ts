import fc from 'fast-check';
import { splitParagraphs } from '../../../src/domain/splitParagraphs';

test('groups sentences into paragraphs, with offsets into the narration', () => {
  expect(splitParagraphs('Look up. It is old.\n\nWalk in.', 'en')).toEqual([
    {
      text: 'Look up. It is old.',
      startIndex: 0,
      sentences: [
        { text: 'Look up. ', startIndex: 0, endIndex: 9 },
        { text: 'It is old.', startIndex: 9, endIndex: 21 },
      ],
    },
    { text: 'Walk in.', startIndex: 21, sentences: [{ text: 'Walk in.', startIndex: 21, endIndex: 29 }] },
  ]);
});

test('returns each paragraph unchanged', () => {
  const fragment = fc.constantFrom(
    'Look up. ',
    'St. Paul ',
    'The dome ',
    '古い寺です。',
    '"Why?" ',
    'c. 1675. ',
  );
  const paragraph = fc.array(fragment, { minLength: 1 }).map((fragments) => fragments.join('').trim());

  fc.assert(
    fc.property(fc.array(paragraph), (paragraphs) => {
      expect(splitParagraphs(paragraphs.join('\n\n'), 'en').map(({ text }) => text)).toEqual(paragraphs);
    }),
    { seed: 1 },
  );
});
