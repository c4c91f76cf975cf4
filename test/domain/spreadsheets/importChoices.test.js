import {
  getBulkAnswers,
  getEffectiveOptions,
  getMissingChoices,
} from '../../../src/domain/spreadsheets/importChoices';
import {
  createColumn,
  createLayout,
  createQuestion,
} from '../../fixtures/importReplies';

const createLayoutOf = (fields, suggestedKind = null) =>
  createLayout({
    columns: fields.map((field, index) => createColumn(index, field, field)),
    suggestedKind,
  });

test.each([
  [['product'], {}, null, ['crop', 'pest', 'kind']],
  [['product', 'pestRating'], {}, 'disease', ['crop']],
  [['product'], { crop: ' ', headingField: 'pest' }, 'insect', ['crop']],
  [['product', 'crop', 'pest', 'kind'], {}, null, []],
])(
  'columns %j with options %j and suggestion %s lack %j',
  (fields, options, suggestedKind, expected) => {
    const layout = createLayoutOf(fields, suggestedKind);
    expect(getMissingChoices(layout, options)).toEqual(expected);
  },
);

test('a chosen pest is dropped once the columns name the pests', () => {
  const options = { crop: 'Peach', pest: 'Scab', kind: 'disease' };
  expect(getEffectiveOptions(createLayoutOf(['pestRating']), options)).toEqual({
    ...options,
    pest: null,
  });
});

test('a bulk replacement skips a product with two stored rates', () => {
  const [replacement] = getBulkAnswers([
    createQuestion('q1', 'newRate', [{ id: 'a' }]),
    createQuestion('q2', 'newRate', [{ id: 'b' }]),
    createQuestion('q3', 'newRate', [{ id: 'c' }, { id: 'd' }]),
  ]);
  expect(replacement.answers).toEqual({ q1: 'a', q2: 'b' });
});

test('no bulk answer accepts a near match', () => {
  const bulkAnswers = getBulkAnswers([
    createQuestion('q1', 'nearMatch', [{ id: 'a' }]),
    createQuestion('q2', 'nearMatch', [{ id: 'b' }]),
  ]);
  expect(bulkAnswers.map(({ answers }) => answers)).toEqual([
    { q1: 'new', q2: 'new' },
  ]);
});
