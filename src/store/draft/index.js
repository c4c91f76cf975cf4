export * from './editing';
export * from './selectors';
