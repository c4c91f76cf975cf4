import { useCallback, useEffect, useState } from 'react';
import { useEditorRequest } from '../../../hooks/useEditorRequest';
import { useServices } from '../../../hooks/useServices';

/**
 * Loads `fetchItems(services, headers)` as an editor request. `items` is null
 * until the first answer, and stays while `reload` runs.
 */
export const useServerList = fetchItems => {
  const services = useServices();
  const runEditorRequest = useEditorRequest();
  const [items, setItems] = useState(null);
  const [error, setError] = useState(null);

  const reload = useCallback(() => {
    setError(null);
    return runEditorRequest(headers => fetchItems(services, headers)).then(
      setItems,
      setError,
    );
  }, [fetchItems, runEditorRequest, services]);

  useEffect(() => {
    reload();
  }, [reload]);

  return { items, error, reload };
};
