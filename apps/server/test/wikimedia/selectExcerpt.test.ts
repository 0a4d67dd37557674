import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectExcerpt } from '../../src/wikimedia/details/selectExcerpt';

test.each([
  'History',
  'Historia',
  'Histoire',
  'Baugeschichte',
  'Storia',
  'História',
  'Geschiedenis',
  '历史',
  '歴史',
  '역사',
])('puts the section %s directly after the lead', (heading) => {
  const extract = `Lead.\n\n\n== Transport ==\nBus.\n\n\n== ${heading} ==\n\n\n=== Origins ===\nBuilt.`;

  expect(selectExcerpt(extract, 6_000)).toBe('Lead.\n\nBuilt.\n\nBus.');
});

test.each([
  'Architecture',
  'Architektur',
  'Arquitectura',
  'Architettura',
  'Arquitetura',
  'Description',
  '建築',
])('puts the section %s before other sections', (heading) => {
  const extract = `Lead.\n== Transport ==\nBus.\n== ${heading} ==\nDome.`;

  expect(selectExcerpt(extract, 6_000)).toBe('Lead.\n\nDome.\n\nBus.');
});

test.each([
  'References',
  'External links',
  'Notes et références',
  'Einzelnachweise',
  '参考文献',
  '외부 링크',
])('drops the section %s with its subsections', (heading) => {
  expect(selectExcerpt(`Lead.\n== ${heading} ==\nA book.\n=== Web ===\nA link.`, 6_000)).toBe('Lead.');
});

test('keeps a section whose heading only contains the word of a reference section', () => {
  expect(selectExcerpt('Lead.\n== References in art ==\nPainted.', 6_000)).toBe('Lead.\n\nPainted.');
});

test.each([
  [15, 'First.\n\nSecond.'],
  [14, 'First.'],
])('cuts at the last paragraph end within %i characters', (maxLength, expectedText) => {
  expect(selectExcerpt('First.\nSecond.\nThird.', maxLength)).toBe(expectedText);
});

test('leaves room for the description after a long history', () => {
  const extract = `Lead.\n== History ==\n${'Built.\n'.repeat(100)}== Architecture ==\nIt has a dome.`;

  expect(selectExcerpt(extract, 100)).toMatch(/Built\.\n\nIt has a dome\.$/);
});

test.each([
  ['It is old. It is 43.3 m tall.', 22, 'It is old.'],
  ['古い寺です。有名な寺です。', 10, '古い寺です。'],
])('cuts the oversized first paragraph %s at a sentence end', (extract, maxLength, expectedText) => {
  expect(selectExcerpt(extract, maxLength)).toBe(expectedText);
});

test('never exceeds the limit, and returns only whole paragraphs', () => {
  const lineArbitrary = fc.oneof(
    fc.stringMatching(/^[a-z]{1,40}\.$/),
    fc.constantFrom('', '== History ==', '== Design ==', '== Other ==', '=== Part ===', '== Notes =='),
  );
  const linesArbitrary = fc.array(lineArbitrary, { minLength: 20, maxLength: 80 });

  fc.assert(
    fc.property(linesArbitrary, fc.integer({ min: 41, max: 400 }), (lines, maxLength) => {
      const excerpt = selectExcerpt(['Lead.', ...lines].join('\n'), maxLength);

      expect(excerpt.length).toBeLessThanOrEqual(maxLength);
      expect(excerpt).toMatch(/^Lead\.(\n\n[a-z]+\.)*$/);
    }),
    { seed: 1 },
  );
});
