// Half a frame, so that a tap or a keystroke never waits long for a slice.
const SLICE_DURATION_MS = 8;

/**
 * Advances the iterator `steps` in slices, starting after the current task, and
 * calls `onSlice(isComplete)` after each. Returns a function that stops it.
 */
export const runInSlices = (steps, onSlice) => {
  const runSlice = () => {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let isComplete;
    do {
      isComplete = steps.next().done;
    } while (!isComplete && Date.now() < deadline);
    if (!isComplete) {
      timer = setTimeout(runSlice, 0);
    }
    onSlice?.(isComplete);
  };

  let timer = setTimeout(runSlice, 0);
  return () => clearTimeout(timer);
};
