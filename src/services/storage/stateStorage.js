import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import { createChunkedStorage } from './chunkedStorage';

/** The format version of each stored value. Raising one needs a migration. */
export const FORMAT_VERSIONS = {
  bundle: 1,
  cropList: 1,
  draft: 1,
  editorSession: 1,
  formBackups: 1,
  preferences: 1,
  sprayLog: 1,
  whatChanged: 1,
};

const removePersistField = ({ _persist, ...state }) => state;

/**
 * The storage engine for redux-persist. It stores `{ formatVersion, state }`,
 * skips unchanged state, never writes over a value that it failed to read, and
 * calls `onStatusChange(key, status)` with "ok", "readFailed" or "writeFailed".
 */
export const createStateStorage = (deviceStorage, onStatusChange) => {
  const chunkedStorage = createChunkedStorage(deviceStorage);
  const runInOrder = pLimit(1);
  const statuses = new Map();
  const storedStates = new Map();
  const requestedStates = new Map();

  const getStatus = key => statuses.get(key) ?? 'ok';

  const setStatus = (key, status) => {
    if (getStatus(key) !== status) {
      statuses.set(key, status);
      onStatusChange(key, status);
    }
  };

  const readState = async key => {
    const text = await chunkedStorage.readText(key);
    if (text === null) {
      return null;
    }
    const { formatVersion, state } = JSON.parse(text);
    if (formatVersion !== FORMAT_VERSIONS[key]) {
      throw new Error(`Stored ${key} has unknown format ${formatVersion}`);
    }
    // Frozen values stop Immer from walking every row on the next action.
    Object.values(state).forEach(Object.freeze);
    return state;
  };

  const writeState = async (key, state) => {
    const formatVersion = FORMAT_VERSIONS[key];
    await chunkedStorage.writeText(
      key,
      JSON.stringify({ formatVersion, state }),
    );
    storedStates.set(key, state);
    setStatus(key, 'ok');
  };

  /** Resolves with the stored state, or null if there is none or it is unreadable. */
  const getItem = async key => {
    try {
      const state = await readState(key);
      storedStates.set(key, state);
      requestedStates.delete(key);
      setStatus(key, 'ok');
      return state;
    } catch {
      setStatus(key, 'readFailed');
      return null;
    }
  };

  /** Writes the latest state given to `setItem`, and resolves with the status. */
  const flush = key =>
    runInOrder(async () => {
      const state = requestedStates.get(key);
      if (!state || getStatus(key) === 'readFailed') {
        return getStatus(key);
      }
      if (shallowEqual(state, storedStates.get(key))) {
        setStatus(key, 'ok');
      } else {
        await writeState(key, state).catch(() => setStatus(key, 'writeFailed'));
      }
      return getStatus(key);
    });

  const setItem = (key, state) => {
    requestedStates.set(key, removePersistField(state));
    return flush(key);
  };

  /**
   * Replaces a value that can be downloaded again, even after a failed read.
   * Rejects if the value was not stored.
   */
  const replaceItem = (key, state) => runInOrder(() => writeState(key, state));

  return { flush, getItem, replaceItem, setItem };
};
