import { createCatalog } from '../../../src/domain/catalog';
import { getExcerpt } from '../../../src/domain/search/pestText';
import { createBundle } from '../../fixtures/bundle';

const formatExcerpt = (overview, terms) => {
  const catalog = createCatalog(
    createBundle({ pestContents: [{ pestId: 'curculio', overview }] }),
  );
  return getExcerpt(catalog, 'curculio', terms)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
};

test('picks the sentence with the most terms and marks them', () => {
  expect(
    formatExcerpt('Gum appears. Trunks turn gummy. Prune.', ['gum', 'trunk']),
  ).toBe('[Trunks] turn [gummy].');
});

test('does not mark a term inside another word', () => {
  expect(formatExcerpt('Protect from rot.', ['rot'])).toBe(
    'Protect from [rot].',
  );
});

test('does not end a sentence at an abbreviation or a decimal', () => {
  expect(formatExcerpt('M. laxa grows 2.5 mm.', ['grows'])).toBe(
    'M. laxa [grows] 2.5 mm.',
  );
});

test('starts a long sentence shortly before its first match', () => {
  expect(formatExcerpt('One two three four five six seven gum.', ['gum'])).toBe(
    '…three four five six seven [gum].',
  );
});

test('is empty when the text lacks every term', () => {
  expect(formatExcerpt('Prune.', ['gum'])).toBe('');
});
