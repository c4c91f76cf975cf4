import { getExcerpts } from '../../../src/domain/diff/excerpts';

test('shows the words around a difference in a long text', () => {
  expect(
    getExcerpts(
      'Scout the border rows every 7 days from petal fall until harvest.',
      'Scout the border rows every 3 days from petal fall until harvest.',
    ),
  ).toEqual({
    before: '…border rows every 7 days from petal…',
    after: '…border rows every 3 days from petal…',
  });
});

test('a blank text has no excerpt', () => {
  expect(getExcerpts(null, 'Remove mummies.')).toEqual({
    before: null,
    after: 'Remove mummies.',
  });
});
