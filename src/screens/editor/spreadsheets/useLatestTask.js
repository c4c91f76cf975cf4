import { useEffect, useRef, useState } from 'react';
import { useEditorRequest } from '../../../hooks/useEditorRequest';
import { useServices } from '../../../hooks/useServices';
import { isCanceled } from '../session/formatRequestError';

/**
 * `runTask(task)` calls `task(callApi)`, where `callApi(fetchData, body)` is an
 * editor request. A later task, `cancelTask` or leaving the screen aborts it.
 */
export const useLatestTask = () => {
  const services = useServices();
  const runEditorRequest = useEditorRequest();
  const controllerRef = useRef(null);
  const [state, setState] = useState({ isBusy: false, error: null });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelTask = () => {
    controllerRef.current?.abort();
    setState({ isBusy: false, error: null });
  };

  const runTask = async task => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const callApi = (fetchData, body) =>
      runEditorRequest(headers =>
        fetchData(services, { headers, signal }, body),
      );

    setState({ isBusy: true, error: null });
    const error = await task(callApi).then(
      () => null,
      cause => (isCanceled(cause) ? null : cause),
    );
    if (!signal.aborted) {
      setState({ isBusy: false, error });
    }
  };

  return { ...state, runTask, cancelTask };
};
