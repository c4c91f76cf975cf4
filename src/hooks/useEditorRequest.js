import { createContext, useContext } from 'react';

export const EditorRequestContext = createContext(null);

/**
 * Returns `runEditorRequest(request)`, which calls `request(headers)` with the
 * editor's token, asking for the passphrase if there is none or it has expired.
 * `request` may therefore run twice. It rejects with an `ApiError` of kind
 * "canceled" if the editor gives no passphrase, and "network" when offline.
 */
export const useEditorRequest = () => useContext(EditorRequestContext);
