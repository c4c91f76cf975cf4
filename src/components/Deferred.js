import { useDeferredValue } from 'react';

/**
 * Mounts `children` in a background render, so that they do not delay the
 * screen's first frame. They must not move other content when they appear.
 */
const Deferred = ({ children }) =>
  useDeferredValue(true, false) ? children : null;

export default Deferred;
