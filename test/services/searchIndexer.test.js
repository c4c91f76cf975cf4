import { createCatalog } from '../../src/domain/catalog';
import { getSearchIndexer } from '../../src/services/searchIndexer';
import { createBundle } from '../fixtures/bundle';

const createIndexer = () => getSearchIndexer(createCatalog(createBundle()));

beforeEach(() => {
  jest.useFakeTimers();
  // Each reading of the clock takes 5 ms, so that a slice holds few steps.
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 5));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('does no work until after the call that subscribes', () => {
  const indexer = createIndexer();
  indexer.subscribe(jest.fn());
  expect(indexer.getSnapshot().index.entries.size).toBe(0);
});

test('yields between slices, and reports completion', () => {
  const indexer = createIndexer();
  const completions = [];
  indexer.subscribe(() => completions.push(indexer.getSnapshot().isComplete));
  jest.runOnlyPendingTimers();
  expect(indexer.getSnapshot().isComplete).toBe(false);
  jest.runAllTimers();
  expect(completions.filter(Boolean)).toEqual([true]);
});

test('pauses without a subscriber, and resumes with the next one', () => {
  const indexer = createIndexer();
  const unsubscribe = indexer.subscribe(jest.fn());
  jest.runOnlyPendingTimers();
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
  indexer.subscribe(jest.fn());
  jest.runAllTimers();
  expect(indexer.getSnapshot().isComplete).toBe(true);
});

test('keeps one index for each catalog', () => {
  const catalog = createCatalog(createBundle());
  expect(getSearchIndexer(catalog)).toBe(getSearchIndexer(catalog));
  expect(createIndexer()).not.toBe(getSearchIndexer(catalog));
});
