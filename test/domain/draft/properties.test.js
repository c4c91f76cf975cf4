import fc from 'fast-check';
import { groupChanges } from '../../../src/domain/diff/changeGroups';
import { findRow, getRowId } from '../../../src/domain/diff/edits';
import {
  diffBundles,
  getChangedFields,
  toEdit,
} from '../../../src/domain/diff/rowChanges';
import {
  applyHeldEdit,
  discardHeldEdit,
} from '../../../src/domain/draft/conflicts';
import { getDraftChanges } from '../../../src/domain/draft/draft';
import { applyEditsToDraft } from '../../../src/domain/draft/editDraft';
import { rebaseDraft } from '../../../src/domain/draft/rebase';
import { undoChanges, undoImport } from '../../../src/domain/draft/undo';
import { createBundle } from '../../fixtures/bundle';
import {
  actionsArbitrary,
  findDanglingRows,
  getBundle,
  runActions,
} from '../../fixtures/draftActions';

const published = createBundle();
const choicesArbitrary = fc.array(fc.nat(20), { minLength: 1 });

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 20270110, numRuns: 200 });

const getGroups = (draft, bundle) =>
  groupChanges(getDraftChanges(draft), bundle, getBundle(draft, bundle));

const runTwoEditors = (myActions, theirActions) => {
  const myDraft = runActions(published, myActions);
  const theirDraft = runActions(published, theirActions);
  const next = { ...getBundle(theirDraft, published), version: 2 };
  const restartedDraft = JSON.parse(JSON.stringify(myDraft));
  return { myDraft, next, draft: rebaseDraft(restartedDraft, next) };
};

const getDirections = ({ phiDays, reiHours }) => [phiDays, reiHours];

test('editor actions leave no conflict and no dangling reference', () => {
  assertProperty(actionsArbitrary, actions => {
    const draft = runActions(published, actions);
    expect(draft.conflicts).toEqual([]);
    expect(findDanglingRows(getBundle(draft, published))).toEqual([]);
  });
});

test('undoing every change, in any order, gives the published catalog', () => {
  assertProperty(actionsArbitrary, choicesArbitrary, (actions, choices) => {
    let draft = runActions(published, actions);
    let groups = getGroups(draft, published);
    for (let step = 0; step < 100 && groups.length > 0; step++) {
      const group = groups[choices[step % choices.length] % groups.length];
      draft = undoChanges(draft, published, group.rowChanges);
      expect(findDanglingRows(getBundle(draft, published))).toEqual([]);
      groups = getGroups(draft, published);
    }
    expect(getBundle(draft, published)).toEqual(published);
  });
});

test('undoing an import gives the draft from before it', () => {
  assertProperty(actionsArbitrary, actionsArbitrary, (actions, imported) => {
    const draft = runActions(published, actions);
    const bundle = getBundle(draft, published);
    const edits = diffBundles(
      bundle,
      getBundle(runActions(published, imported, draft), published),
    ).map(toEdit);
    fc.pre(edits.length > 0);
    const undone = undoImport(
      applyEditsToDraft(draft, published, edits, { importName: 'guide.csv' }),
      published,
    );
    expect(diffBundles(bundle, getBundle(undone, published))).toEqual([]);
  });
});

test('no reference dangles after a rebase or after any choice of sides', () => {
  assertProperty(
    actionsArbitrary,
    actionsArbitrary,
    choicesArbitrary,
    (myActions, theirActions, choices) => {
      let { draft, next } = runTwoEditors(myActions, theirActions);
      for (let step = 0; step < 50 && draft.conflicts.length > 0; step++) {
        expect(findDanglingRows(getBundle(draft, next))).toEqual([]);
        const [conflict] = draft.conflicts;
        const kept = applyHeldEdit(draft, next, conflict);
        draft =
          choices[step % choices.length] % 3 === 0 || kept === draft
            ? discardHeldEdit(draft, conflict)
            : kept;
      }
      expect(draft.conflicts).toEqual([]);
      expect(findDanglingRows(getBundle(draft, next))).toEqual([]);
    },
  );
});

test("a rebase never reverts or removes a colleague's directions", () => {
  assertProperty(actionsArbitrary, actionsArbitrary, (mine, theirs) => {
    const { draft, next } = runTwoEditors(mine, theirs);
    for (const { table, key, before, after } of diffBundles(published, next)) {
      const fields = getChangedFields(before, after);
      if (after && ['phiDays', 'reiHours'].some(id => fields.includes(id))) {
        const row = findRow(getBundle(draft, next), table, key);
        expect(getDirections(row)).toEqual(getDirections(after));
      }
    }
  });
});

test('after a rebase every edited value is in the draft or in a conflict', () => {
  assertProperty(actionsArbitrary, actionsArbitrary, (mine, theirs) => {
    const { myDraft, draft, next } = runTwoEditors(mine, theirs);
    const heldIds = draft.conflicts.flatMap(item => item.changes).map(getRowId);
    for (const change of getDraftChanges(myDraft)) {
      if (change.after && !heldIds.includes(getRowId(change))) {
        const row = findRow(getBundle(draft, next), change.table, change.key);
        // A deleted row has no order to keep.
        getChangedFields(change.before, change.after)
          .filter(
            field => field !== 'position' && (row || field !== 'sortOrder'),
          )
          .forEach(field => expect(row[field]).toEqual(change.after[field]));
      }
    }
  });
});
