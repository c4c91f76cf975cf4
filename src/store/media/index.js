export * from './slice';
export * from './thunks';
