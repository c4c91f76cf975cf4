import { getExcerpts, trimExcerpt } from '../../../src/domain/diff/excerpts';

test('shows every changed sentence, however far apart they are', () => {
  const filler = 'Remove the mummies. '.repeat(30);
  expect(
    getExcerpts(
      `Scout weekly. ${filler}Apply 0.5 lb.`,
      `Scout daily. ${filler}Apply 5 lb.`,
    ),
  ).toEqual({
    before: 'Scout weekly. … Apply 0.5 lb.',
    after: 'Scout daily. … Apply 5 lb.',
  });
});

test('shows reordered sentences whole', () => {
  expect(getExcerpts('Prune. Spray.', 'Spray. Prune.')).toEqual({
    before: 'Prune. Spray.',
    after: 'Spray. Prune.',
  });
});

test('a blank text has no excerpt', () => {
  expect(getExcerpts(null, 'Remove mummies.')).toEqual({
    before: null,
    after: 'Remove mummies.',
  });
});

test('trimming keeps only the marks between changed sentences', () => {
  expect(trimExcerpt('… Prune. … Scout. …')).toBe('Prune. … Scout.');
});
