import { applyEdits } from '../../../src/domain/diff/edits';
import {
  addSeenRows,
  summarizeForReader,
} from '../../../src/domain/diff/readerSummary';
import { getRemovalEdits } from '../../../src/domain/draft/references';
import { createBundle } from '../../fixtures/bundle';
import { patchProduct, patchRow } from '../../fixtures/draftActions';

const seen = createBundle();
const withPhi = phiDays =>
  applyEdits(seen, [patchProduct(seen, 'phosmet-w', { phiDays })]);

const summarize = (...updates) =>
  summarizeForReader(
    updates.reduce(
      (rows, next, index) =>
        addSeenRows(rows, updates[index - 1] ?? seen, next),
      [],
    ),
    updates[updates.length - 1],
  );

test('lists longer waits, then removed products, then the rest, by crop', () => {
  const { sections, urgentCount } = summarize(
    applyEdits(withPhi(21), [
      patchRow(seen, 'pestContents', 'bitter-rot', { about: 'More.' }),
      patchRow(seen, 'pestContents', 'brown-rot', { about: 'More.' }),
      ...getRemovalEdits(seen, 'tradeProducts', 'captan-wdg'),
    ]),
  );
  expect(
    sections.map(({ cropName, changes }) => [
      cropName,
      changes.map(change => change.title[0]),
    ]),
  ).toEqual([
    ['Peach', ['Phosmet 70 W', 'Captan 80 WDG', 'Brown rot']],
    ['Apple', ['Bitter rot']],
  ]);
  expect(urgentCount).toBe(2);
});

test('a PHI that becomes unknown is urgent, and a shorter one is not', () => {
  expect(summarize(withPhi(null)).urgentCount).toBe(1);
  expect(summarize(withPhi(7)).urgentCount).toBe(0);
});

test('a product that becomes restricted use is urgent', () => {
  const update = applyEdits(seen, [
    patchProduct(seen, 'phosmet-w', { restrictedUse: true }),
  ]);
  expect(summarize(update).urgentCount).toBe(1);
});

test('several updates are compared with the version that the reader saw', () => {
  const [{ changes }] = summarize(withPhi(30), withPhi(21)).sections;
  expect(changes[0].details).toMatchObject([
    { before: { amount: 14 }, after: { amount: 21 } },
  ]);
});

test('a change that a later update reverts is not listed', () => {
  expect(summarize(withPhi(30), withPhi(14)).changeCount).toBe(0);
});

test('an update that was recorded but never stored shows no change', () => {
  const seenRows = addSeenRows([], seen, withPhi(21));
  expect(summarizeForReader(seenRows, seen).changeCount).toBe(0);
});

test("the editor's order is not news", () => {
  const next = applyEdits(seen, [
    patchRow(seen, 'crops', 'apple', { sortOrder: 5 }),
  ]);
  expect(summarize(next).changeCount).toBe(0);
});
