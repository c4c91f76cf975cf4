export * from './selectors';
export { blockDeleted, logEntriesSaved, recordDeleted } from './slice';
export * from './thunks';
