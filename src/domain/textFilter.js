import { foldText } from './sorting';

// An interval has a no-break space, which a typed space must match.
const foldForFilter = text => foldText(text).replace(/\s+/g, ' ');

/** Returns a function that tests whether a title and its detail contain `query`. */
export const createTextFilter = query => {
  const foldedQuery = foldForFilter(query.trim());
  return (title, detail) =>
    foldForFilter(`${title} ${detail ?? ''}`).includes(foldedQuery);
};
